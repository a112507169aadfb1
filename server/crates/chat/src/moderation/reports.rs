use accounts::SignedIn;
use actix_web::{HttpResponse, post, web::Data};
use base::{ApiResult, Connection, Services, Valid, sql};
use diesel::{ExpressionMethods, QueryDsl, dsl::IntervalDsl};
use diesel_async::RunQueryDsl;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::verdict::{LockedMessage, State};
use crate::{
    errors::ChatErrorCode,
    limits::{OVERTURNED_REPORT_DAYS, OVERTURNED_REPORTS, REPORTS_PER_DAY, REPORTS_TO_HIDE},
    member::Member,
    schema::chat_reports,
};

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
struct NewReport {
    message_id: Uuid,
}

/// Reports a message. A repeat changes nothing.
#[utoipa::path(
    tag = "chat",
    security(("bearer" = [])),
    request_body = NewReport,
    responses((status = NO_CONTENT))
)]
#[post("/reports")]
pub async fn report_message(
    services: Data<Services>,
    user: SignedIn,
    Valid(report): Valid<NewReport>,
) -> ApiResult<HttpResponse> {
    let file = services.database.transaction(async |connection| {
        let reporter = Member::lock_user(connection, user.user_id).await?;
        let message = LockedMessage::lock(connection, report.message_id).await?;
        if message.author_id == Some(reporter.id) {
            return Err(ChatErrorCode::OwnMessage.into());
        }
        let of_message = chat_reports::message_id.eq(message.id);
        let row = (of_message, chat_reports::reporter_id.eq(reporter.id));
        let insert = diesel::insert_into(chat_reports::table).values(row);
        if insert.on_conflict_do_nothing().execute(connection).await? == 0 {
            return Ok(());
        }
        check_record(connection, &reporter).await?;

        let reports: i64 =
            chat_reports::table.filter(of_message).count().get_result(connection).await?;
        if message.state == State::Visible && reports >= REPORTS_TO_HIDE as i64 {
            message.move_to(connection, State::Pending, None).await?;
        }
        Ok(())
    });
    file.await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Three accounts can hide anything, so each one's reports are rationed. Counts the new report.
async fn check_record(connection: &mut Connection, reporter: &Member) -> ApiResult<()> {
    let within_days = |days: usize| {
        let since = sql::now() - (days as i32).days();
        let own = chat_reports::table.filter(chat_reports::reporter_id.eq(reporter.id));
        own.filter(chat_reports::created_at.gt(since)).count()
    };
    let overturned = within_days(OVERTURNED_REPORT_DAYS).filter(chat_reports::overturned);
    if overturned.get_result::<i64>(connection).await? >= OVERTURNED_REPORTS as i64 {
        return Err(ChatErrorCode::ReportingSuspended.into());
    }
    if within_days(1).get_result::<i64>(connection).await? > REPORTS_PER_DAY as i64 {
        return Err(ChatErrorCode::TooManyReports.into());
    }
    Ok(())
}
