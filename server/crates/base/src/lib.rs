//! What every feature stands on: errors, the database, the clock and outside calls.

mod client_address;
mod clock;
mod database;
mod error;
mod lease;
mod limits;
mod services;
mod settings;
mod upstream;
mod valid;

pub use actix_web::http::StatusCode;
pub use client_address::{AddressLimit, ClientAddress};
pub use clock::MarketClock;
pub use database::{Connection, Database, Signal, Subscription, notify};
pub use error::{ApiError, ApiResult, CommonErrorCode, ErrorBody, Refusal};
pub use lease::Lease;
pub use limits::Limits;
pub use services::Services;
pub use settings::{Mode, Settings};
pub use upstream::{Upstream, UpstreamError, fetch, read_body, send};
pub use valid::{MAX_BODY_BYTES, Valid, ValidQuery, no_nul};
