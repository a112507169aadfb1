use std::{net::IpAddr, sync::Arc, time::Duration};

use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};

use crate::{ApiResult, ClientAddress, CommonErrorCode, Services};

/// A coarse rate limit per address, counted in this instance's memory.
#[derive(Clone)]
pub struct AddressLimit(Arc<DefaultKeyedRateLimiter<IpAddr>>);

impl AddressLimit {
    pub fn new(services: &Services, quota: Quota) -> Self {
        let limiter = Arc::new(RateLimiter::keyed(quota));
        let swept = Arc::clone(&limiter);
        services.repeat("forget addresses", Duration::from_secs(60), async move || {
            swept.retain_recent();
            swept.shrink_to_fit();
            Ok(())
        });
        Self(limiter)
    }

    pub fn check(&self, address: ClientAddress) -> ApiResult<()> {
        if self.0.check_key(&address.ip).is_ok() || address.exempt {
            Ok(())
        } else {
            Err(CommonErrorCode::RateLimited.into())
        }
    }
}
