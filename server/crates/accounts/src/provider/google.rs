use actix_web::{
    post,
    web::{Data, Json},
};
use base::{ApiResult, ClientAddress, Services, Upstream, Valid};
use serde::Serialize;
use utoipa::ToSchema;

use super::{IdentityProof, Issuer, KeySet, Providers};
use crate::{
    errors::AccountErrorCode::ProviderNotConfigured,
    identity::{Identity, SignInMethod},
    keys::Keys,
    session::{self, NewSession},
};

const KEYS_URL: &str = "https://www.googleapis.com/oauth2/v3/certs";
const ISSUER_NAMES: [&str; 2] = ["https://accounts.google.com", "accounts.google.com"];

/// The OAuth client of each platform. Client ids are public.
#[derive(Clone, clap::Args, Serialize, ToSchema)]
#[group(id = "google")]
#[schema(as = GoogleClients)]
pub struct Settings {
    /// Google's OAuth client for the iOS app.
    #[arg(id = "google-ios-client-id", long, env = "GOOGLE_IOS_CLIENT_ID")]
    ios: Option<String>,

    /// Google's OAuth client for the Android app.
    #[arg(id = "google-android-client-id", long, env = "GOOGLE_ANDROID_CLIENT_ID")]
    android: Option<String>,

    /// Google's OAuth client for the web app.
    #[arg(id = "google-web-client-id", long, env = "GOOGLE_WEB_CLIENT_ID")]
    web: Option<String>,
}

impl Settings {
    pub fn issuer(&self, upstream: &Upstream) -> Option<Issuer> {
        let clients: Vec<_> = [&self.ios, &self.android, &self.web].into_iter().flatten().collect();
        (!clients.is_empty())
            .then(|| Issuer::new(KeySet::new(upstream.clone(), KEYS_URL), &ISSUER_NAMES, &clients))
    }
}

/// Trades Google's identity token for a session.
#[utoipa::path(tag = "accounts", request_body = IdentityProof, responses((status = OK, body = NewSession)))]
#[post("/auth/google")]
pub async fn sign_in_with_google(
    caller: ClientAddress,
    services: Data<Services>,
    keys: Data<Keys>,
    providers: Data<Providers>,
    Valid(proof): Valid<IdentityProof>,
) -> ApiResult<Json<NewSession>> {
    providers.attempts.check(caller)?;
    let google = providers.google.as_ref().ok_or(ProviderNotConfigured)?;
    let claims = google.identify(&proof.identity_token, &proof.nonce).await?;
    let sign_in = services.database.transaction(async |connection| {
        claims.spend(connection).await?;
        session::open(
            connection,
            &keys,
            Identity { method: SignInMethod::Google, subject: &claims.sub },
        )
        .await
    });
    sign_in.await.map(Json)
}
