//! What every request passes: the limit per address, security headers and metrics.
//!
//! These share one middleware because each further layer costs the quote route measurably.

use std::{cell::RefCell, collections::HashMap, num::NonZeroU32, rc::Rc, time::Instant};

use actix_web::{
    Error,
    body::{EitherBody, MessageBody},
    dev::{ServiceRequest, ServiceResponse},
    http::{
        StatusCode,
        header::{self, HeaderValue},
    },
    middleware::Next,
};
use base::{AddressLimit, ClientAddress, Services};
use governor::Quota;
use metrics::Histogram;

/// Seconds of its allowance that an address may spend at once.
const BURST_SECONDS: NonZeroU32 = NonZeroU32::new(5).unwrap();

#[derive(Clone)]
pub struct Gate {
    services: Services,
    limit: AddressLimit,
}

pub struct WorkerGate {
    gate: Gate,
    /// Looking a series up in the registry allocates, so each worker remembers its own.
    timings: RefCell<HashMap<String, Vec<(StatusCode, Histogram)>>>,
}

impl Gate {
    pub fn new(services: &Services, per_second: NonZeroU32) -> Self {
        let quota =
            Quota::per_second(per_second).allow_burst(per_second.saturating_mul(BURST_SECONDS));
        Self { services: services.clone(), limit: AddressLimit::new(services, quota) }
    }

    pub fn for_worker(&self) -> Rc<WorkerGate> {
        Rc::new(WorkerGate { gate: self.clone(), timings: RefCell::default() })
    }
}

impl WorkerGate {
    pub async fn pass<B: MessageBody>(
        self: Rc<Self>,
        request: ServiceRequest,
        next: Next<B>,
    ) -> Result<ServiceResponse<EitherBody<B>>, Error> {
        let started = Instant::now();
        let address = ClientAddress::of(request.request(), &self.gate.services);
        let mut response = match self.gate.limit.check(address) {
            Ok(()) => next.call(request).await?.map_into_left_body(),
            Err(refusal) => request.error_response(refusal).map_into_right_body(),
        };
        let headers = response.headers_mut();
        headers.insert(header::X_CONTENT_TYPE_OPTIONS, HeaderValue::from_static("nosniff"));
        if !headers.contains_key(header::CACHE_CONTROL) {
            headers.insert(header::CACHE_CONTROL, HeaderValue::from_static("no-store"));
        }
        if is_page(headers) {
            for (name, value) in PAGE_HEADERS {
                headers.insert(name, HeaderValue::from_static(value));
            }
        }
        let route = response.request().match_name().unwrap_or("other");
        self.record(route, response.status(), started);
        Ok(response)
    }

    fn record(&self, route: &str, status: StatusCode, started: Instant) {
        let mut timings = self.timings.borrow_mut();
        let known = timings.get(route).and_then(|all| all.iter().find(|(of, _)| *of == status));
        if let Some((_, timing)) = known {
            return timing.record(started.elapsed());
        }
        let labels = [("route", route.to_owned()), ("status", status.as_str().to_owned())];
        let timing = metrics::histogram!("http_request_seconds", &labels);
        timing.record(started.elapsed());
        timings.entry(route.to_owned()).or_default().push((status, timing));
    }
}

/// Only a document can be framed or run a script.
fn is_page(headers: &header::HeaderMap) -> bool {
    headers.get(header::CONTENT_TYPE).is_some_and(|kind| kind.as_bytes().starts_with(b"text/html"))
}

const PAGE_HEADERS: [(header::HeaderName, &str); 4] = [
    (
        header::CONTENT_SECURITY_POLICY,
        // React Native for Web writes inline styles, and the charts are WebAssembly.
        "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; \
         style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:; object-src 'none'; \
         base-uri 'none'; form-action 'self'; frame-ancestors 'none'",
    ),
    (header::STRICT_TRANSPORT_SECURITY, "max-age=31536000"),
    (header::REFERRER_POLICY, "no-referrer"),
    (header::X_FRAME_OPTIONS, "DENY"),
];
