//! Reports, and what moderators do about them.

mod audit;
mod command;
mod mutes;
mod reports;
mod review;
mod verdict;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::command::Command;

pub fn routes(config: &mut ServiceConfig) {
    config
        .service(reports::report_message)
        .service(review::list_review_queue)
        .service(review::hide_message)
        .service(review::restore_message)
        .service(mutes::list_mutes)
        .service(mutes::mute_author)
        .service(mutes::unmute_author)
        .service(audit::list_audit_log);
}
