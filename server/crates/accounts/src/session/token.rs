//! The server's own JWT. It names a session, whose row decides whether it still works.

use std::sync::LazyLock;

use jsonwebtoken::{Algorithm, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::{keys::Keys, limits::SESSION_LIFETIME_DAYS};

static RULES: LazyLock<Validation> = LazyLock::new(|| Validation::new(Algorithm::HS256));

#[derive(Serialize, Deserialize)]
pub struct Claims {
    /// The user.
    pub sub: Uuid,
    /// The session.
    pub sid: Uuid,
    exp: u64,
}

pub fn issue(keys: &Keys, user_id: Uuid, session_id: Uuid) -> jsonwebtoken::errors::Result<String> {
    let exp = jsonwebtoken::get_current_timestamp() + SESSION_LIFETIME_DAYS as u64 * 24 * 60 * 60;
    let claims = Claims { sub: user_id, sid: session_id, exp };
    jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &keys.token_signing)
}

pub fn read(keys: &Keys, token: &str) -> Option<Claims> {
    jsonwebtoken::decode(token, &keys.token_checking, &RULES).ok().map(|token| token.claims)
}
