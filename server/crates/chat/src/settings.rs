#[derive(Clone, clap::Args)]
#[group(id = "chat")]
pub struct Settings {
    /// Chat sockets that this instance takes.
    #[arg(long, env, default_value_t = 50_000)]
    pub(crate) chat_sockets: usize,

    /// Chat sockets that this instance takes from one address.
    #[arg(long, env, default_value_t = 2000)]
    pub(crate) chat_sockets_per_address: usize,
}
