//! Calls to Apple's token service.

use std::sync::Arc;

use anyhow::Context;
use base::{ApiError, ApiResult, Upstream, read_body, send};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use reqwest::Response;
use serde::Deserialize;
use serde_json::json;

use super::Settings;
use crate::{
    errors::AccountErrorCode::IdentityRejected,
    keys::Keys,
    provider::{Issuer, KeySet},
};

const ORIGIN: &str = "https://appleid.apple.com";
const KEYS_URL: &str = "https://appleid.apple.com/auth/keys";
const CLIENT_SECRET_LIFETIME_SECONDS: u64 = 300;
const MAX_ANSWER_BYTES: usize = 64 * 1024;

pub struct Apple {
    pub(super) issuer: Issuer,
    upstream: Upstream,
    keys: Arc<Keys>,
    team_id: String,
    key_id: String,
    private_key: EncodingKey,
}

#[derive(Deserialize)]
#[serde(untagged)]
enum TokenAnswer {
    Granted { refresh_token: String, id_token: String },
    Refused { error: String },
}

#[derive(Deserialize)]
struct Subject {
    sub: String,
}

impl Apple {
    /// None where no client is configured.
    pub fn new(
        settings: &Settings,
        upstream: &Upstream,
        keys: &Arc<Keys>,
    ) -> anyhow::Result<Option<Self>> {
        let clients: Vec<_> = [&settings.apple_bundle_id, &settings.apple_services_id]
            .into_iter()
            .flatten()
            .collect();
        if clients.is_empty() {
            return Ok(None);
        }
        let pem = settings.apple_private_key.as_ref().context("APPLE_PRIVATE_KEY is not set")?;
        Ok(Some(Self {
            issuer: Issuer::new(KeySet::new(upstream.clone(), KEYS_URL), &[ORIGIN], &clients),
            upstream: upstream.clone(),
            keys: Arc::clone(keys),
            team_id: settings.apple_team_id.clone().context("APPLE_TEAM_ID is not set")?,
            key_id: settings.apple_key_id.clone().context("APPLE_KEY_ID is not set")?,
            private_key: EncodingKey::from_ec_pem(pem.as_bytes())
                .context("APPLE_PRIVATE_KEY is not a .p8 key")?,
        }))
    }

    /// Trades `subject`'s one-time code for the refresh token that deletion revokes, and seals it.
    pub(super) async fn exchange(
        &self,
        client_id: &str,
        subject: &str,
        code: &str,
        redirect_uri: Option<&str>,
    ) -> ApiResult<Vec<u8>> {
        let mut form = vec![("grant_type", "authorization_code"), ("code", code)];
        form.extend(redirect_uri.map(|uri| ("redirect_uri", uri)));
        let answer = async {
            let response = self.post("token", client_id, &form).await?;
            anyhow::Ok(serde_json::from_slice(&read_body(response, MAX_ANSWER_BYTES).await?)?)
        };
        match answer.await.map_err(ApiError::unavailable)? {
            TokenAnswer::Granted { refresh_token, id_token } => {
                if self.issuer.verify::<Subject>(&id_token).await?.sub != subject {
                    return Err(IdentityRejected.into());
                }
                self.keys.seal(&refresh_token).map_err(ApiError::internal)
            }
            TokenAnswer::Refused { error } if error == "invalid_grant" => {
                Err(IdentityRejected.into())
            }
            TokenAnswer::Refused { error } => {
                Err(ApiError::unavailable(format!("Apple answered {error}")))
            }
        }
    }

    pub(super) async fn revoke(&self, client_id: &str, sealed_token: &[u8]) -> anyhow::Result<()> {
        let Ok(token) = self.keys.unseal(sealed_token) else {
            // No retry can open it, so the row may go.
            tracing::error!(
                "an Apple token was sealed with an earlier SECRET_KEY and cannot be revoked"
            );
            return Ok(());
        };
        let form = [("token", token.as_str()), ("token_type_hint", "refresh_token")];
        self.post("revoke", client_id, &form).await?.error_for_status()?;
        Ok(())
    }

    async fn post(
        &self,
        endpoint: &str,
        client_id: &str,
        fields: &[(&str, &str)],
    ) -> anyhow::Result<Response> {
        let secret = self.client_secret(client_id)?;
        let form = [&[("client_id", client_id), ("client_secret", &secret)], fields].concat();
        Ok(send(self.upstream.post(&format!("{ORIGIN}/auth/{endpoint}")).form(&form)).await?)
    }

    fn client_secret(&self, client_id: &str) -> jsonwebtoken::errors::Result<String> {
        let mut header = Header::new(Algorithm::ES256);
        header.kid = Some(self.key_id.clone());
        let now = jsonwebtoken::get_current_timestamp();
        let claims = json!({
            "iss": self.team_id,
            "sub": client_id,
            "aud": ORIGIN,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME_SECONDS,
        });
        jsonwebtoken::encode(&header, &claims, &self.private_key)
    }
}
