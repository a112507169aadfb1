//! What surrounds the features' routes.

pub mod cors;
pub mod failures;
pub mod gate;
pub mod health;
pub mod web_app;
