//! Puts the router's own refusals in the API's error shape.

use actix_web::{HttpResponse, web::PathConfig};
use base::{ApiError, ApiResult, CommonErrorCode};

pub fn path_config() -> PathConfig {
    PathConfig::default().error_handler(|error, _| ApiError::invalid(error).into())
}

pub async fn not_found() -> ApiResult<HttpResponse> {
    Err(CommonErrorCode::NotFound.into())
}
