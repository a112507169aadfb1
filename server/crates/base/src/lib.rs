//! What every feature stands on: errors, the database, the clock and outside calls.

mod address_limit;
mod client_address;
mod clock;
mod database;
mod error;
mod lease;
mod limits;
mod page;
mod services;
mod settings;
pub mod sql;
mod upstream;
mod valid;

pub use actix_web::http::StatusCode;

pub use self::{
    address_limit::AddressLimit,
    client_address::ClientAddress,
    clock::{MarketClock, korean_date},
    database::{Connection, Database, Signal, Subscription, notify},
    error::{ApiError, ApiResult, CommonErrorCode, ErrorBody, Refusal},
    lease::Lease,
    limits::Limits,
    page::cut_to_page,
    services::Services,
    settings::{Mode, Settings},
    upstream::{Upstream, UpstreamError, fetch, read_body, send},
    valid::{Located, Valid, ValidQuery, ensure, no_nul},
};
