use std::any::Any;

use actix_web::dev::Extensions;

/// For `HttpServer::on_connect`. actix-web has no write timeout and stops polling a body whose
/// peer does not read, so the kernel has to bound that peer's backlog and end its connection.
#[cfg(target_os = "linux")]
pub fn limit_unsent_data(connection: &dyn Any, _: &mut Extensions) {
    const SEND_TIMEOUT: std::time::Duration = std::time::Duration::from_secs(60);
    const UNSENT_BYTES: u32 = 128 * 1024;

    if let Some(stream) = connection.downcast_ref::<actix_web::rt::net::TcpStream>() {
        let socket = socket2::SockRef::from(stream);
        let timed = socket.set_tcp_user_timeout(Some(SEND_TIMEOUT));
        if let Err(error) = timed.and(socket.set_tcp_notsent_lowat(UNSENT_BYTES)) {
            tracing::warn!(%error, "a connection has no send limit");
        }
    }
}

/// Only Linux has these socket options.
#[cfg(not(target_os = "linux"))]
pub fn limit_unsent_data(_: &dyn Any, _: &mut Extensions) {}
