//! The one error shape of the API: `{"code", "message"}` and a fitting status.

use actix_web::{HttpResponse, ResponseError, http::StatusCode};
use diesel::result::{DatabaseErrorKind, Error as QueryError};
use serde::Serialize;
use serde_json::{Map, Value};
use utoipa::ToSchema;

/// A reason to refuse a request. Declare these with [`refusals!`](crate::refusals).
pub trait Refusal {
    /// The status, the stable code, and an English message for scripts.
    fn parts(&self) -> (StatusCode, &'static str, &'static str);
}

/// Declares a feature's error codes: `Variant = (STATUS, "code", "Message")`.
#[macro_export]
macro_rules! refusals {
    ($(#[$meta:meta])* $visibility:vis enum $name:ident {
        $($variant:ident = ($status:ident, $code:tt, $message:literal)),+ $(,)?
    }) => {
        $(#[$meta])*
        #[derive(Debug, Clone, Copy, PartialEq, Eq, serde::Serialize, utoipa::ToSchema)]
        $visibility enum $name {
            $(#[serde(rename = $code)] $variant),+
        }

        impl $crate::Refusal for $name {
            fn parts(&self) -> ($crate::StatusCode, &'static str, &'static str) {
                match self {
                    $(Self::$variant => ($crate::StatusCode::$status, $code, $message)),+
                }
            }
        }
    };
}

refusals! {
    /// Errors that any route can give.
    pub enum CommonErrorCode {
        InvalidRequest = (BAD_REQUEST, "invalid_request", "The request is not valid."),
        Unauthorized = (UNAUTHORIZED, "unauthorized", "Sign in first."),
        Forbidden = (FORBIDDEN, "forbidden", "This account may not do that."),
        NotFound = (NOT_FOUND, "not_found", "Nothing is here."),
        TooLarge = (PAYLOAD_TOO_LARGE, "too_large", "The request is too large."),
        RateLimited = (TOO_MANY_REQUESTS, "rate_limited", "Too many requests. Try again soon."),
        Internal = (INTERNAL_SERVER_ERROR, "internal", "The server failed."),
        Unavailable = (SERVICE_UNAVAILABLE, "unavailable", "The server is busy. Try again soon."),
    }
}

/// Every error's body. Some codes add fields of their own.
#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    code: &'static str,
    message: String,
    #[serde(flatten)]
    #[schema(ignore)]
    details: Map<String, Value>,
}

#[derive(Debug, thiserror::Error)]
#[error("{}", body.message)]
pub struct ApiError {
    status: StatusCode,
    body: ErrorBody,
}

pub type ApiResult<T> = Result<T, ApiError>;

impl ApiError {
    /// A failure of ours. The cause is logged and never sent.
    pub fn internal(cause: impl std::fmt::Display) -> Self {
        tracing::error!(%cause, "request failed");
        CommonErrorCode::Internal.into()
    }

    /// A failure that a retry may get past. The cause is logged and never sent.
    pub fn unavailable(cause: impl std::fmt::Display) -> Self {
        tracing::warn!(%cause, "a dependency is unavailable");
        CommonErrorCode::Unavailable.into()
    }

    pub fn invalid(message: impl std::fmt::Display) -> Self {
        Self::from(CommonErrorCode::InvalidRequest).saying(message)
    }

    /// Replaces the code's general message.
    pub fn saying(mut self, message: impl std::fmt::Display) -> Self {
        self.body.message = message.to_string();
        self
    }

    /// Adds the fields of `details` beside `code` and `message`.
    pub fn with(mut self, details: impl Serialize) -> Self {
        if let Ok(Value::Object(fields)) = serde_json::to_value(details) {
            self.body.details.extend(fields);
        }
        self
    }

    pub fn is(&self, refusal: impl Refusal) -> bool {
        self.body.code == refusal.parts().1
    }
}

impl<R: Refusal> From<R> for ApiError {
    fn from(refusal: R) -> Self {
        let (status, code, message) = refusal.parts();
        let body = ErrorBody { code, message: message.to_owned(), details: Map::new() };
        Self { status, body }
    }
}

/// Never a 4xx: a device gives up on an edit that the server calls wrong.
impl From<QueryError> for ApiError {
    fn from(error: QueryError) -> Self {
        use DatabaseErrorKind::{CheckViolation, NotNullViolation, UniqueViolation};
        match error {
            QueryError::DatabaseError(CheckViolation | NotNullViolation | UniqueViolation, _) => {
                Self::internal(error)
            }
            QueryError::DatabaseError(..)
            | QueryError::BrokenTransactionManager
            | QueryError::RollbackErrorOnCommit { .. } => Self::unavailable(error),
            _ => Self::internal(error),
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.status
    }

    fn error_response(&self) -> HttpResponse {
        HttpResponse::build(self.status).json(&self.body)
    }
}
