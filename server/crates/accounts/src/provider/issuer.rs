//! Checks the tokens that Apple and Google sign.

use aws_lc_rs::digest::{SHA256, digest};
use base::{ApiResult, Connection};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};
use jiff_diesel::ToDiesel;
use jsonwebtoken::{Algorithm, Validation};
use serde::{Deserialize, de::DeserializeOwned};

use super::key_set::KeySet;
use crate::{errors::AccountErrorCode::IdentityRejected, schema::spent_nonces};

/// Longer than the leeway that a token gets for clock differences.
const NONCE_KEPT_PAST_EXPIRY: SignedDuration = SignedDuration::from_mins(10);

pub struct Issuer {
    keys: KeySet,
    rules: Validation,
}

#[derive(Deserialize)]
pub struct IdentityClaims {
    pub sub: String,
    pub aud: String,
    nonce: String,
    #[serde(with = "jiff::fmt::serde::timestamp::second::required")]
    exp: Timestamp,
}

impl Issuer {
    pub fn new(keys: KeySet, names: &[&str], audiences: &[&String]) -> Self {
        let mut rules = Validation::new(Algorithm::RS256);
        rules.set_issuer(names);
        rules.set_audience(audiences);
        // `exp` is checked wherever it is present. Identity tokens need it; Apple's notifications may lack it.
        rules.set_required_spec_claims(&["iss", "aud"]);
        rules.validate_nbf = true;
        Self { keys, rules }
    }

    /// Checks the algorithm, signature, issuer, audience and time.
    pub async fn verify<Claims: DeserializeOwned>(&self, token: &str) -> ApiResult<Claims> {
        let key_id = jsonwebtoken::decode_header(token)
            .ok()
            .and_then(|header| header.kid)
            .ok_or(IdentityRejected)?;
        let key = self.keys.key(&key_id).await?;
        Ok(jsonwebtoken::decode(token, &key, &self.rules).map_err(|_| IdentityRejected)?.claims)
    }

    /// The token holds only the nonce's hash, so a token that leaks is useless by itself.
    pub async fn identify(&self, token: &str, nonce: &str) -> ApiResult<IdentityClaims> {
        let claims: IdentityClaims = self.verify(token).await?;
        if claims.nonce != hex::encode(digest(&SHA256, nonce.as_bytes())) {
            return Err(IdentityRejected.into());
        }
        Ok(claims)
    }
}

impl IdentityClaims {
    /// Refuses a token that has signed in before.
    pub async fn spend(&self, connection: &mut Connection) -> ApiResult<()> {
        let expires_at =
            self.exp.checked_add(NONCE_KEPT_PAST_EXPIRY).map_err(|_| IdentityRejected)?;
        let first_use = diesel::insert_into(spent_nonces::table)
            .values((
                spent_nonces::digest.eq(&self.nonce),
                spent_nonces::expires_at.eq(expires_at.to_diesel()),
            ))
            .on_conflict_do_nothing()
            .execute(connection)
            .await?;
        if first_use == 1 { Ok(()) } else { Err(IdentityRejected.into()) }
    }
}
