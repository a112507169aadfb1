//! Keeps anyone from flooding an inbox through us. Counted in Postgres, so over all instances.
//!
//! A code that was used was wanted, so it counts only against the network that asked for it.

use base::{ApiResult, ClientAddress, Connection, sql};
use diesel::{dsl::IntervalDsl, prelude::*};
use diesel_async::RunQueryDsl;

use super::address::EmailAddress;
use crate::{
    errors::AccountErrorCode,
    keys::Keys,
    limits::{
        CODE_COOLDOWN_SECONDS, CODES_PER_NETWORK_PER_HOUR, UNUSED_CODES_PER_ADDRESS_PER_DAY,
        UNUSED_CODES_PER_INBOX_PER_DAY,
    },
    schema::sign_in_codes::dsl::{created_at, email, inbox, network, sign_in_codes, used},
};

/// A code about to be sent: to whom, and who asked.
pub struct Sending<'a> {
    pub address: &'a EmailAddress,
    pub inbox_digest: Vec<u8>,
    /// None where no limit per network applies.
    pub network_digest: Option<Vec<u8>>,
}

impl<'a> Sending<'a> {
    pub fn new(keys: &Keys, address: &'a EmailAddress, caller: ClientAddress) -> Self {
        Self {
            address,
            inbox_digest: keys.digest(&address.inbox()),
            network_digest: (!caller.exempt).then(|| keys.digest(&caller.ip.to_string())),
        }
    }

    /// Other sendings to the inbox wait until the calling transaction ends.
    pub async fn check(
        &self,
        connection: &mut Connection,
        unused_codes_per_hour: usize,
    ) -> ApiResult<()> {
        sql::lock(connection, &format!("inbox {}", self.address.inbox())).await?;
        self.check_inbox(connection).await?;
        let this_hour = sign_in_codes.filter(created_at.gt(sql::now() - 1.hours()));
        if let Some(digest) = &self.network_digest {
            let from_network: i64 =
                this_hour.filter(network.eq(digest)).count().get_result(connection).await?;
            stay_under(from_network as usize, CODES_PER_NETWORK_PER_HOUR)?;
        }
        let overall: i64 =
            this_hour.filter(diesel::dsl::not(used)).count().get_result(connection).await?;
        stay_under(overall as usize, unused_codes_per_hour)
    }

    async fn check_inbox(&self, connection: &mut Connection) -> ApiResult<()> {
        let just_sent = created_at.gt(sql::now() - (CODE_COOLDOWN_SECONDS as i32).seconds());
        let unused_today: Vec<(bool, bool)> = sign_in_codes
            .filter(inbox.eq(&self.inbox_digest).and(diesel::dsl::not(used)))
            .filter(created_at.gt(sql::now() - 1.days()))
            .select((email.eq(self.address.as_str()), just_sent))
            .load(connection)
            .await?;
        let to_address = unused_today.iter().filter(|(same_address, _)| *same_address);
        if to_address.clone().any(|(_, just_sent)| *just_sent) {
            return Err(AccountErrorCode::CodeJustSent.into());
        }
        stay_under(to_address.count(), UNUSED_CODES_PER_ADDRESS_PER_DAY)?;
        stay_under(unused_today.len(), UNUSED_CODES_PER_INBOX_PER_DAY)
    }
}

fn stay_under(sent: usize, limit: usize) -> ApiResult<()> {
    if sent < limit { Ok(()) } else { Err(AccountErrorCode::TooManyCodes.into()) }
}
