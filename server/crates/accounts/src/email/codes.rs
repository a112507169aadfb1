//! One-time codes: stored as keyed digests, bound to their challenge, and hard to guess.

use aws_lc_rs::constant_time::verify_slices_are_equal;
use base::{Connection, sql};
use diesel::{
    dsl::{IntervalDsl, sum},
    prelude::*,
};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::sending_limits::Sending;
use crate::{
    errors::AccountErrorCode,
    identity::{Identity, SignInMethod},
    keys::Keys,
    limits::{
        CODE_DIGITS, CODE_LIFETIME_MINUTES, WRONG_GUESSES_PER_ADDRESS_PER_DAY,
        WRONG_GUESSES_PER_CODE,
    },
    schema::sign_in_codes as codes,
};

fn digest(keys: &Keys, challenge: Uuid, code: &str) -> Vec<u8> {
    keys.digest(&format!("{challenge} {code}"))
}

/// Gives the challenge and its code.
pub async fn issue(
    connection: &mut Connection,
    keys: &Keys,
    sending: &Sending<'_>,
) -> QueryResult<(Uuid, String)> {
    let challenge = Uuid::new_v4();
    let code = format!("{:0CODE_DIGITS$}", rand::random_range(0..10_u64.pow(CODE_DIGITS as u32)));
    diesel::insert_into(codes::table)
        .values((
            codes::challenge.eq(challenge),
            codes::email.eq(sending.address.as_str()),
            codes::inbox.eq(&sending.inbox_digest),
            codes::network.eq(&sending.network_digest),
            codes::code_digest.eq(digest(keys, challenge, &code)),
        ))
        .execute(connection)
        .await?;
    Ok((challenge, code))
}

/// Ends a code that was never delivered. It still counts against the network that asked for it.
pub async fn withdraw(connection: &mut Connection, challenge: Uuid) -> QueryResult<()> {
    diesel::update(codes::table.find(challenge))
        .set(codes::used.eq(true))
        .execute(connection)
        .await
        .map(drop)
}

/// Uses the code up and gives its address, or counts a wrong guess. Call it inside a transaction.
pub async fn redeem(
    connection: &mut Connection,
    keys: &Keys,
    challenge: Uuid,
    code: &str,
) -> QueryResult<Result<String, AccountErrorCode>> {
    let row = codes::table.find(challenge);
    let Some(email) = row.select(codes::email).first::<String>(connection).await.optional()? else {
        return Ok(Err(AccountErrorCode::CodeExpired));
    };
    // Guesses at one address take turns, so that racing them gains nothing.
    Identity { method: SignInMethod::Email, subject: &email }.lock_account(connection).await?;
    if wrong_guesses_today(connection, &email).await? >= WRONG_GUESSES_PER_ADDRESS_PER_DAY as i64 {
        return Ok(Err(AccountErrorCode::TooManyGuesses));
    }
    let live = row
        .filter(codes::used.eq(false))
        .filter(codes::wrong_guesses.lt(WRONG_GUESSES_PER_CODE as i32))
        .filter(codes::created_at.gt(sql::now() - (CODE_LIFETIME_MINUTES as i32).minutes()));
    let Some(expected) =
        live.select(codes::code_digest).first::<Vec<u8>>(connection).await.optional()?
    else {
        return Ok(Err(AccountErrorCode::CodeExpired));
    };
    if verify_slices_are_equal(&expected, &digest(keys, challenge, code)).is_err() {
        diesel::update(row)
            .set(codes::wrong_guesses.eq(codes::wrong_guesses + 1))
            .execute(connection)
            .await?;
        return Ok(Err(AccountErrorCode::WrongCode));
    }
    diesel::update(row).set(codes::used.eq(true)).execute(connection).await?;
    Ok(Ok(email))
}

async fn wrong_guesses_today(connection: &mut Connection, email: &str) -> QueryResult<i64> {
    let total: Option<i64> = codes::table
        .filter(codes::email.eq(email))
        .filter(codes::created_at.gt(sql::now() - 1.days()))
        .select(sum(codes::wrong_guesses))
        .first(connection)
        .await?;
    Ok(total.unwrap_or(0))
}
