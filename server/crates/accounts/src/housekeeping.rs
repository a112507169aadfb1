//! Removes what has expired. Every step can be repeated, so every instance runs them.

use std::time::Duration;

use actix_web::web::Data;
use base::{ApiResult, Connection, Services, sql::now};
use diesel::{dsl::IntervalDsl, prelude::*};
use diesel_async::RunQueryDsl;

use crate::{
    apple,
    limits::SESSION_LIFETIME_DAYS,
    provider::Providers,
    schema::{deleted_sessions, sessions, sign_in_codes, spent_nonces},
};

const PAUSE: Duration = Duration::from_secs(10 * 60);

pub fn start(services: &Services, providers: Data<Providers>) {
    let database = services.database.clone();
    services.repeat("tidy accounts", PAUSE, async move || {
        database.run(prune).await?;
        if let Some(apple) = &providers.apple {
            apple::grants::revoke_leftovers(&database, apple).await?;
        }
        Ok(())
    });
}

async fn prune(connection: &mut Connection) -> ApiResult<()> {
    let codes = sign_in_codes::table.filter(sign_in_codes::created_at.lt(now() - 1.days()));
    diesel::delete(codes).execute(connection).await?;
    let nonces = spent_nonces::table.filter(spent_nonces::expires_at.lt(now()));
    diesel::delete(nonces).execute(connection).await?;
    let oldest = now() - (SESSION_LIFETIME_DAYS as i32).days();
    let expired = sessions::table.filter(sessions::created_at.lt(oldest));
    diesel::delete(expired).execute(connection).await?;
    let expired = deleted_sessions::table.filter(deleted_sessions::created_at.lt(oldest));
    diesel::delete(expired).execute(connection).await?;
    Ok(())
}
