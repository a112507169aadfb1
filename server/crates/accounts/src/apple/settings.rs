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
    pub apple_team_id: Option<String>,

    /// The id of the Sign in with Apple key.
    #[arg(long, env)]
    pub apple_key_id: Option<String>,

    /// The contents of that key's .p8 file.
    #[arg(long, env, hide_env_values = true)]
    pub apple_private_key: Option<String>,
}
