//! An instance's life: start, serve, and stop without dropping a request.

use std::{net::SocketAddr, time::Duration};

use actix_web::{
    App, HttpServer,
    middleware::{Compress, from_fn},
    web::{self, Data},
};
use anyhow::Context;
use base::Services;
use tokio::signal::unix::{SignalKind, signal};
use utoipa_actix_web::AppExt;

use crate::{
    features::{self, Features},
    http::{cors, failures, gate, health, web_app},
    migrations,
    settings::Settings,
    telemetry,
};

/// Longer than any request may wait for the database.
const SHUTDOWN_SECONDS: u64 = 10;
/// Longer than a load balancer keeps an idle connection, so that it is the one to close it.
const KEEP_ALIVE: Duration = Duration::from_secs(75);
const CONNECTIONS_PER_WORKER: usize = 100_000;

/// Finds every fault in the settings that shows without reaching another service.
pub fn prepare(settings: &Settings) -> anyhow::Result<Services> {
    settings.check_for_production()?;
    telemetry::start_logging(settings)?;
    let services = Services::new(&settings.base)?;
    settings.accounts.check(&services)?;
    settings.news.check(&services)?;
    Ok(services)
}

pub async fn run(settings: Settings) -> anyhow::Result<()> {
    let services = prepare(&settings)?;
    if let Some(address) = settings.metrics_address {
        telemetry::serve_metrics(&services, address)?;
    }
    migrations::run(&services.database).await?;
    let features = Features::start(&services, &settings).await?;
    services.spawn(services.database.clone().listen());

    let shared = Data::new(services.clone());
    let gate = gate::Gate::new(&services, settings.requests_per_address);
    let web_dir = web_app::directory(settings.web_dir)?;
    let origins = settings.allowed_origins;
    let mut server = HttpServer::new(move || {
        let gate = gate.for_worker();
        App::new()
            .app_data(shared.clone())
            .app_data(failures::path_config())
            .into_utoipa_app()
            .configure(|config| features.share(config))
            .configure(features::routes)
            .configure(health::routes)
            .into_app()
            .configure(|config| web_app::routes(config, &web_dir))
            .default_service(web::to(failures::not_found))
            .wrap(Compress::default())
            .wrap(from_fn(move |request, next| gate.clone().pass(request, next)))
            .wrap(cors::policy(&origins))
    });
    if let Some(workers) = settings.workers {
        server = server.workers(workers.get());
    }
    let address = (settings.bind_address, settings.port);
    let server = server
        .max_connections(CONNECTIONS_PER_WORKER)
        .backlog(4096)
        .h1_write_buffer_size(chat::FLUSH_BYTES)
        .on_connect(chat::limit_unsent_data)
        .keep_alive(KEEP_ALIVE)
        .shutdown_timeout(SHUTDOWN_SECONDS)
        .shutdown_signal(services.shutdown.clone().cancelled_owned())
        .bind(address)
        .with_context(|| format!("PORT {} cannot be listened on", settings.port))?;

    stop_on_signal(&services)?;
    tracing::info!(port = server.addrs().first().map(SocketAddr::port), "listening");
    server.run().await?;
    services.farewells.close();
    services.farewells.wait().await;
    Ok(())
}

fn stop_on_signal(services: &Services) -> anyhow::Result<()> {
    for kind in [SignalKind::interrupt(), SignalKind::terminate()] {
        let (mut signals, shutdown) = (signal(kind)?, services.shutdown.clone());
        services.spawn(async move {
            signals.recv().await;
            tracing::info!("stopping");
            shutdown.cancel();
        });
    }
    Ok(())
}
