//! The binary: settings, middleware and the wiring of the features.

mod contract;
mod features;
mod http;
mod migrations;
mod serve;
mod settings;
mod telemetry;

use base::Services;
use clap::Parser;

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
    let Arguments { settings, command } = Arguments::parse();
    match command {
        None => serve::run(settings).await,
        Some(Command::Check) => settings.check(),
        Some(Command::Contract) => contract::print(),
        Some(Command::Chat(command)) => command.run(&Services::new(&settings.base)?).await,
    }
}
