use actix_web::{
    get, post,
    web::{Data, Json, Redirect},
};
use base::{ApiResult, ClientAddress, Services, Valid};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::grants;
use crate::{
    errors::AccountErrorCode::ProviderNotConfigured,
    identity::{Identity, SignInMethod},
    keys::Keys,
    provider::{IdentityProof, Providers},
    session::{self, NewSession},
};

const APP_RETURN_URL: &str = "seohak://oauthredirect";

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct AppleProof {
    #[serde(flatten)]
    identity: IdentityProof,
    authorization_code: String,
    /// Where Apple's web page sent the user back to. The iOS sheet has none.
    redirect_uri: Option<String>,
}

/// Trades Apple's identity token and one-time code for a session.
#[utoipa::path(tag = "accounts", request_body = AppleProof, responses((status = OK, body = NewSession)))]
#[post("/auth/apple")]
pub async fn sign_in_with_apple(
    caller: ClientAddress,
    services: Data<Services>,
    keys: Data<Keys>,
    providers: Data<Providers>,
    Valid(proof): Valid<AppleProof>,
) -> ApiResult<Json<NewSession>> {
    providers.attempts.check(caller)?;
    let apple = providers.apple.as_ref().ok_or(ProviderNotConfigured)?;
    let claims =
        apple.issuer.identify(&proof.identity.identity_token, &proof.identity.nonce).await?;
    let sealed_token = apple
        .exchange(
            &claims.aud,
            &claims.sub,
            &proof.authorization_code,
            proof.redirect_uri.as_deref(),
        )
        .await?;
    let sign_in = services.database.transaction(async |connection| {
        claims.spend(connection).await?;
        let session = session::open(
            connection,
            &keys,
            Identity { method: SignInMethod::Apple, subject: &claims.sub },
        )
        .await?;
        grants::keep(connection, session.profile.id, &claims.aud, &sealed_token).await?;
        Ok(session)
    });
    sign_in.await.map(Json)
}

/// Apple returns only to an https address. This leads on to the Android app; the browser carries the fragment along.
#[utoipa::path(tag = "accounts", responses((status = TEMPORARY_REDIRECT)))]
#[get("/auth/apple/return")]
pub async fn return_to_android_app() -> Redirect {
    Redirect::to(APP_RETURN_URL)
}
