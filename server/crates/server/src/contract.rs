//! Everything that the TypeScript side is generated from.

use std::collections::BTreeMap;

use actix_web::App;
use base::{CommonErrorCode, ErrorBody};
use serde_json::json;
use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};
use utoipa_actix_web::AppExt;

use crate::{features, http::health};

#[derive(OpenApi)]
#[openapi(
    info(title = "Seohak API", description = "Decimals are strings and instants are RFC 3339."),
    components(schemas(ErrorBody, CommonErrorCode))
)]
struct ApiDoc;

pub fn print() -> anyhow::Result<()> {
    let limits: BTreeMap<_, _> = features::LIMITS.concat().into_iter().collect();
    let contract = json!({
        "openapi": document(),
        "limits": limits,
        "calendar": market::calendar_json()?,
        "symbols": market::symbols_json()?,
    });
    println!("{contract}");
    Ok(())
}

fn document() -> openapi::OpenApi {
    let app = App::new().into_utoipa_app().openapi(ApiDoc::openapi());
    let (_, mut document) =
        app.configure(features::routes).configure(health::routes).split_for_parts();
    features::schemas().into_iter().for_each(|schemas| document.merge(schemas));
    document.info.license = None;
    let bearer = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document.components.get_or_insert_default().add_security_scheme("bearer", bearer);
    add_error_responses(&mut document);
    document
}

/// Any route can fail, always in the same shape, so no handler has to say so.
fn add_error_responses(document: &mut openapi::OpenApi) {
    let body = Content::new(Some(Ref::from_schema_name("ErrorBody")));
    let error = ResponseBuilder::new().description("An error").content("application/json", body);
    let error = error.build();
    for path in document.paths.paths.values_mut() {
        let operations =
            [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete];
        for operation in operations.into_iter().flatten() {
            operation.responses.responses.insert("default".into(), error.clone().into());
        }
    }
}
