//! Extractors that parse a request and run its `garde` rules.

use std::{
    future::{Ready, ready},
    time::Duration,
};

use actix_web::{
    FromRequest, HttpRequest,
    dev::Payload,
    error::{JsonPayloadError, QueryPayloadError},
    web::{JsonBody, Query},
};
use futures_util::future::LocalBoxFuture;
use garde::Validate;
use serde::{
    Deserialize, Deserializer,
    de::{self, DeserializeOwned},
};

use crate::{ApiError, ApiResult, CommonErrorCode};

/// The largest body of a route that states no limit of its own.
pub const MAX_BODY_BYTES: usize = 32 * 1024;

/// A body that trickles in would hold its buffer for ever. The answer invites a retry.
const BODY_DEADLINE: Duration = Duration::from_secs(60);

/// A JSON body of at most `LIMIT` bytes that passed its rules.
pub struct Valid<T, const LIMIT: usize = MAX_BODY_BYTES>(pub T);

/// A query string that passed its rules.
pub struct ValidQuery<T>(pub T);

/// Reads a `T`. Unlike serde's own, an error names the field that it is about.
pub struct Located<T>(pub T);

impl<'de, T: Deserialize<'de>> Deserialize<'de> for Located<T> {
    fn deserialize<D: Deserializer<'de>>(input: D) -> Result<Self, D::Error> {
        serde_path_to_error::deserialize(input).map(Self).map_err(de::Error::custom)
    }
}

impl From<garde::Report> for ApiError {
    fn from(report: garde::Report) -> Self {
        Self::invalid(report.to_string().trim_end())
    }
}

fn checked<T: Validate<Context = ()>>(value: T) -> ApiResult<T> {
    value.validate()?;
    Ok(value)
}

impl<T, const LIMIT: usize> FromRequest for Valid<T, LIMIT>
where
    T: DeserializeOwned + Validate<Context = ()> + 'static,
{
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let body = JsonBody::<Located<T>>::new(request, payload, None, false).limit(LIMIT);
        Box::pin(async move {
            let timed = tokio::time::timeout(BODY_DEADLINE, body).await;
            match timed.map_err(|_| CommonErrorCode::Unavailable)? {
                Ok(Located(value)) => checked(value).map(Self),
                Err(JsonPayloadError::Deserialize(error)) => Err(ApiError::invalid(error)),
                Err(
                    JsonPayloadError::Overflow { .. }
                    | JsonPayloadError::OverflowKnownLength { .. },
                ) => Err(ApiError::from(CommonErrorCode::TooLarge)
                    .saying(format!("The body may hold at most {LIMIT} bytes."))),
                Err(error) => Err(ApiError::invalid(error)),
            }
        })
    }
}

impl<T: DeserializeOwned + Validate<Context = ()>> FromRequest for ValidQuery<T> {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(match Query::<Located<T>>::from_query(request.query_string()) {
            Ok(Query(Located(value))) => checked(value).map(Self),
            Err(QueryPayloadError::Deserialize(error)) => Err(ApiError::invalid(error)),
            Err(error) => Err(ApiError::invalid(error)),
        })
    }
}

/// The body of a `garde` rule.
pub fn ensure(holds: bool, fault: &'static str) -> garde::Result {
    if holds { Ok(()) } else { Err(garde::Error::new(fault)) }
}

/// A `garde` rule for text that reaches Postgres, which refuses NUL.
pub fn no_nul<Context>(text: &str, _: &Context) -> garde::Result {
    ensure(!text.contains('\0'), "holds a NUL character")
}
