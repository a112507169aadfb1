//! Sign in with Apple, and the duties that come with it: revoking tokens and hearing notifications.

mod client;
pub mod grants;
mod notifications;
mod settings;
mod sign_in;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::{client::Apple, settings::Settings};

pub fn routes(config: &mut ServiceConfig) {
    config
        .service(sign_in::sign_in_with_apple)
        .service(sign_in::return_to_android_app)
        .service(notifications::apple_notification);
}
