//! Sign in with Apple, and the duties that come with it: revoking tokens and hearing notifications.

mod client;
pub mod grants;
mod notifications;
mod sign_in;

use utoipa_actix_web::service_config::ServiceConfig;

pub use client::Apple;

#[derive(Clone, clap::Args)]
#[group(id = "apple")]
pub struct Settings {
    /// The iOS app's bundle id. Turns Sign in with Apple on for iOS.
    #[arg(long, env)]
    pub apple_bundle_id: Option<String>,

    /// The Services ID. Turns Sign in with Apple on for Android and the web.
    #[arg(long, env)]
    pub apple_services_id: Option<String>,

    /// The Apple developer team.
    #[arg(long, env)]
    apple_team_id: Option<String>,

    /// The id of the Sign in with Apple key.
    #[arg(long, env)]
    apple_key_id: Option<String>,

    /// The contents of that key's .p8 file.
    #[arg(long, env, hide_env_values = true)]
    apple_private_key: Option<String>,
}

pub fn routes(config: &mut ServiceConfig) {
    config
        .service(sign_in::sign_in_with_apple)
        .service(sign_in::return_to_android_app)
        .service(notifications::apple_notification);
}
