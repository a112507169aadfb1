//! Keeps a user's watchlist and ledger the same on every device.

mod checkpoint;
mod conflict;
mod errors;
mod limits;
mod record;
mod routes;
mod schema;
mod storage;
mod writer;

pub use self::{limits::LIMITS, routes::routes};

/// Schemas that no route names.
#[derive(utoipa::OpenApi)]
#[openapi(components(schemas(errors::SyncErrorCode, record::EntryKind)))]
pub struct ApiDoc;
