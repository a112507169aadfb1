use actix_web::{
    post,
    web::{Data, Json},
};
use base::{ApiResult, ClientAddress, Services, Valid};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{EmailSignIn, address::EmailAddress, codes, sending_limits::Sending};
use crate::{
    errors::AccountErrorCode,
    identity::{Identity, SignInMethod},
    keys::Keys,
    session::{self, NewSession},
};

pub fn routes(config: &mut ServiceConfig) {
    config.service(send_code).service(verify_code);
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
struct CodeRequest {
    email: String,
}

#[derive(Serialize, ToSchema)]
struct CodeSent {
    /// The code works only together with this.
    challenge: Uuid,
}

/// Mails a code. The answer is the same whether or not the address has an account.
#[utoipa::path(tag = "accounts", request_body = CodeRequest, responses((status = OK, body = CodeSent)))]
#[post("/auth/code")]
async fn send_code(
    caller: ClientAddress,
    services: Data<Services>,
    keys: Data<Keys>,
    email: Data<EmailSignIn>,
    Valid(request): Valid<CodeRequest>,
) -> ApiResult<Json<CodeSent>> {
    let address = EmailAddress::parse(&request.email)?;
    let sending = Sending::new(&keys, &address, caller);
    let issue = services.database.transaction(async |connection| {
        sending.check(connection, email.unused_codes_per_hour).await?;
        Ok(codes::issue(connection, &keys, &sending).await?)
    });
    let (challenge, code) = issue.await?;
    if let Err(error) = email.mailer.send_code(&address, &code).await {
        tracing::warn!(error = format!("{error:#}"), "a sign-in code could not be sent");
        // Our failure must not start the user's cooldown.
        services
            .database
            .run(async |connection| Ok(codes::withdraw(connection, challenge).await?))
            .await?;
        return Err(AccountErrorCode::MailFailed.into());
    }
    Ok(Json(CodeSent { challenge }))
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
struct CodeAnswer {
    challenge: Uuid,
    code: String,
}

/// Trades a code for a session, creating the account at the first sign-in.
#[utoipa::path(tag = "accounts", request_body = CodeAnswer, responses((status = OK, body = NewSession)))]
#[post("/auth/verify")]
async fn verify_code(
    services: Data<Services>,
    keys: Data<Keys>,
    Valid(answer): Valid<CodeAnswer>,
) -> ApiResult<Json<NewSession>> {
    // A refusal is the transaction's value, not its error, so that a wrong guess is committed.
    let attempt = services.database.transaction(async |connection| {
        Ok(match codes::redeem(connection, &keys, answer.challenge, answer.code.trim()).await? {
            Ok(email) => {
                let identity = Identity { method: SignInMethod::Email, subject: &email };
                Ok(session::open(connection, &keys, identity).await?)
            }
            Err(refusal) => Err(refusal),
        })
    });
    Ok(Json(attempt.await??))
}
