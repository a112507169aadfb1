//! Logs, and metrics on a port of their own.

use std::{
    io::{IsTerminal, stdout},
    net::SocketAddr,
    time::Duration,
};

use actix_web::{App, HttpServer, web};
use anyhow::Context;
use base::{Mode, Services};
use metrics_exporter_prometheus::PrometheusBuilder;
use tracing_subscriber::EnvFilter;

use crate::settings::{LogFormat, Settings};

/// Libraries that write URLs, queries or mail into their debug lines, or chatter at start-up.
const QUIET_LIBRARIES: &str = "actix_server=warn,refinery_core=warn,tokio_postgres=warn,\
                               reqwest=warn,hyper_util=warn,lettre=warn,actix_http=warn";
const SECONDS_BUCKETS: [f64; 8] = [0.001, 0.005, 0.025, 0.1, 0.25, 1.0, 2.5, 5.0];

pub fn start_logging(settings: &Settings) -> anyhow::Result<()> {
    let filter = EnvFilter::try_new(format!("{},{QUIET_LIBRARIES}", settings.log_level));
    let logger = tracing_subscriber::fmt().with_env_filter(filter.context("LOG_LEVEL")?);
    match (settings.log_format, settings.base.mode) {
        (Some(LogFormat::Json), _) | (None, Mode::Production) => {
            logger.json().flatten_event(true).init()
        }
        _ => logger.with_ansi(stdout().is_terminal()).with_target(false).init(),
    }
    Ok(())
}

pub fn serve_metrics(services: &Services, address: SocketAddr) -> anyhow::Result<()> {
    let recorder = PrometheusBuilder::new().set_buckets(&SECONDS_BUCKETS)?.install_recorder()?;
    let (sampled, database) = (recorder.clone(), services.database.clone());
    services.repeat("sample metrics", Duration::from_secs(1), async move || {
        let (open, waiting) = database.load();
        metrics::gauge!("database_connections").set(open as f64);
        metrics::gauge!("database_waiting_requests").set(waiting as f64);
        sampled.run_upkeep();
        Ok(())
    });
    let server = HttpServer::new(move || {
        let recorder = recorder.clone();
        App::new().route("/metrics", web::get().to(move || std::future::ready(recorder.render())))
    });
    let server = server.workers(1).disable_signals().bind(address);
    actix_web::rt::spawn(server.context("METRICS_ADDRESS cannot be listened on")?.run());
    Ok(())
}
