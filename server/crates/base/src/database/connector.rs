//! Opens connections, over verified TLS wherever they leave the machine.

use std::net::IpAddr;

use anyhow::Context;
use diesel::{ConnectionError, ConnectionResult};
use rustls::{
    ClientConfig, RootCertStore,
    crypto::aws_lc_rs,
    pki_types::{CertificateDer, pem::PemObject},
};
use tokio_postgres::{
    Client, Config, Socket,
    config::{Host, SslMode},
    tls::MakeTlsConnect,
};
use tokio_postgres_rustls::MakeRustlsConnect;

use super::{Connection, DEADLINE};
use crate::Settings;

type Link =
    tokio_postgres::Connection<Socket, <MakeRustlsConnect as MakeTlsConnect<Socket>>::Stream>;

#[derive(Clone)]
pub struct Connector {
    config: Config,
    tls: MakeRustlsConnect,
}

impl Connector {
    pub fn new(settings: &Settings) -> anyhow::Result<Self> {
        let url = settings.database_url.as_deref().context("DATABASE_URL is not set")?;
        let mut roots = RootCertStore::empty();
        roots.add_parsable_certificates(rustls_native_certs::load_native_certs().certs);
        if let Some(file) = &settings.database_ca_file {
            let unreadable = "DATABASE_CA_FILE cannot be read";
            for certificate in CertificateDer::pem_file_iter(file).context(unreadable)? {
                roots.add(certificate.context(unreadable)?).context(unreadable)?;
            }
        }
        let tls = ClientConfig::builder_with_provider(aws_lc_rs::default_provider().into())
            .with_safe_default_protocol_versions()?
            .with_root_certificates(roots)
            .with_no_client_auth();
        Ok(Self { config: parse(url)?, tls: MakeRustlsConnect::new(tls) })
    }

    pub async fn connect(&self) -> Result<(Client, Link), tokio_postgres::Error> {
        self.config.connect(self.tls.clone()).await
    }

    pub async fn connect_for_pool(self) -> ConnectionResult<Connection> {
        let failed = |error| ConnectionError::BadConnection(format!("{error}"));
        let (client, link) = self.connect().await.map_err(failed)?;
        tokio::spawn(link);
        // The database enforces the deadline too, in case this process freezes holding a lock.
        let ms = DEADLINE.as_millis();
        let timeouts =
            format!("SET statement_timeout = {ms}; SET idle_in_transaction_session_timeout = {ms}");
        client.batch_execute(&timeouts).await.map_err(failed)?;
        Connection::try_from(client).await
    }
}

fn parse(url: &str) -> anyhow::Result<Config> {
    // The driver has no name for libpq's strictest mode, and our `require` verifies as much.
    let url = url.replace("sslmode=verify-full", "sslmode=require");
    let mut config: Config = url.parse().context("DATABASE_URL is not a Postgres URL")?;
    if config.get_ssl_mode() == SslMode::Prefer {
        let local = config.get_hosts().iter().all(is_local);
        config.ssl_mode(if local { SslMode::Disable } else { SslMode::Require });
    }
    config.application_name("seohak").connect_timeout(DEADLINE);
    Ok(config)
}

fn is_local(host: &Host) -> bool {
    let Host::Tcp(name) = host else { return true };
    name == "localhost" || name.parse::<IpAddr>().is_ok_and(|ip| ip.is_loopback())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn requires_tls_off_the_machine_unless_told_not_to() {
        let mode = |url| parse(url).unwrap().get_ssl_mode();
        assert_eq!(mode("postgres://db.example/app"), SslMode::Require);
        assert_eq!(mode("postgres://db.example/app?sslmode=disable"), SslMode::Disable);
        assert_eq!(mode("postgres://127.0.0.1/app"), SslMode::Disable);
        assert_eq!(mode("postgres://localhost/app?sslmode=verify-full"), SslMode::Require);
    }
}
