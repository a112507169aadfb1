//! Sign-in through an identity provider.

pub mod google;
mod issuer;
mod key_set;
mod routes;

use std::{num::NonZeroU32, sync::Arc};

use base::{AddressLimit, Services};
use garde::Validate;
use governor::Quota;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub use self::{issuer::Issuer, key_set::KeySet, routes::routes};
use crate::{Settings, apple::Apple, keys::Keys, limits::PROVIDER_SIGN_INS_PER_NETWORK_PER_MINUTE};

pub struct Providers {
    pub apple: Option<Apple>,
    google: Option<Issuer>,
    pub attempts: AddressLimit,
    offered: SignInProviders,
}

/// The client ids that the app signs in with. A platform without one shows no button.
#[derive(Clone, Serialize, ToSchema)]
struct SignInProviders {
    apple: AppleClients,
    google: google::Settings,
}

#[derive(Clone, Serialize, ToSchema)]
struct AppleClients {
    bundle_id: Option<String>,
    services_id: Option<String>,
}

impl Providers {
    pub fn new(services: &Services, settings: &Settings, keys: &Arc<Keys>) -> anyhow::Result<Self> {
        let per_minute = NonZeroU32::try_from(PROVIDER_SIGN_INS_PER_NETWORK_PER_MINUTE as u32)?;
        Ok(Self {
            apple: Apple::new(&settings.apple, &services.upstream, keys)?,
            google: settings.google.issuer(&services.upstream),
            attempts: AddressLimit::new(services, Quota::per_minute(per_minute)),
            offered: SignInProviders {
                apple: AppleClients {
                    bundle_id: settings.apple.apple_bundle_id.clone(),
                    services_id: settings.apple.apple_services_id.clone(),
                },
                google: settings.google.clone(),
            },
        })
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct IdentityProof {
    pub identity_token: String,
    /// A random value. The provider was given its SHA-256, in hexadecimal.
    pub nonce: String,
}
