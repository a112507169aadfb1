//! The binary: settings, middleware and the wiring of the features.

mod contract;
mod features;
mod http;
mod migrations;
mod serve;
mod settings;
mod telemetry;

use base::Services;
use clap::{Arg, CommandFactory, FromArgMatches, Parser};

use crate::settings::Settings;

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// The Seohak server. With no command it migrates the database and serves.
#[derive(Parser)]
#[command(name = "seohak", version)]
struct Arguments {
    #[command(flatten)]
    settings: Settings,
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(clap::Subcommand)]
enum Command {
    /// Checks the settings as a start would, without starting.
    Check,
    /// Prints the OpenAPI document, limits, calendar and bundled symbols as JSON.
    Contract,
    #[command(flatten)]
    Chat(chat::Command),
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    let matches = Arguments::command().mut_args(unset_if_blank).get_matches();
    let Arguments { settings, command } = Arguments::from_arg_matches(&matches)?;
    match command {
        None => serve::run(settings).await,
        Some(Command::Check) => serve::prepare(&settings).map(drop),
        Some(Command::Contract) => contract::print(),
        Some(Command::Chat(command)) => command.run(&Services::new(&settings.base)?).await,
    }
}

/// A file of settings holds `NAME=` for one that was not filled in.
fn unset_if_blank(setting: Arg) -> Arg {
    let is_blank = setting.get_env().and_then(std::env::var_os).is_some_and(|it| it.is_empty());
    if is_blank { setting.env(None) } else { setting }
}
