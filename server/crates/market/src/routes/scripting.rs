//! Lets tests direct the sample market. Production never has one, so there these answer 404.

use actix_web::{HttpResponse, delete, put, web::Data};
use base::{ApiResult, CommonErrorCode, Valid, ensure};
use garde::Validate;
use market_data::{ExtendedSession, Pin, Script};
use rust_decimal::{Decimal, dec};
use serde::Deserialize;
use utoipa::ToSchema;

use crate::{Market, errors::MarketErrorCode};

#[derive(Deserialize, Validate, ToSchema)]
struct PinnedPrices {
    #[garde(dive)]
    prices: Vec<PinnedPrice>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
struct PinnedPrice {
    symbol: String,
    /// Null leaves the symbol without a price.
    #[garde(inner(custom(is_price)))]
    #[schema(required)]
    price: Option<Decimal>,
    #[garde(inner(custom(is_price)))]
    prev_close: Option<Decimal>,
    /// Shown at any hour.
    #[garde(inner(custom(is_price)))]
    ext_price: Option<Decimal>,
    /// `POST` by default.
    ext_session: Option<ExtendedSession>,
}

#[derive(Deserialize, Validate, ToSchema)]
struct Outage {
    #[garde(skip)]
    failing: bool,
}

fn is_price(price: &Decimal, (): &()) -> garde::Result {
    let within = (dec!(0.0001)..=dec!(1_000_000_000)).contains(price);
    ensure(within, "is not between 0.0001 and a billion")
}

/// The change is in effect when the answer is sent.
async fn rewrite(market: &Market, change: impl Fn(&mut Script)) -> ApiResult<HttpResponse> {
    market.sample.as_ref().ok_or(CommonErrorCode::NotFound)?.rewrite_script(change);
    market.poller.poll_all().await;
    Ok(HttpResponse::NoContent().finish())
}

/// Fix sample prices
#[utoipa::path(tag = "development", request_body = PinnedPrices, responses((status = NO_CONTENT)))]
#[put("/dev/prices")]
pub async fn pin_prices(
    market: Data<Market>,
    Valid(body): Valid<PinnedPrices>,
) -> ApiResult<HttpResponse> {
    let catalogue = market.catalogue();
    if body.prices.iter().any(|pinned| catalogue.get(&pinned.symbol).is_none()) {
        return Err(MarketErrorCode::UnknownSymbol.into());
    }
    let pins = body.prices.iter().map(|pinned| {
        let session = pinned.ext_session.unwrap_or(ExtendedSession::Post);
        let extended = pinned.ext_price.map(|price| (session, price));
        let pin = pinned.price.map(|price| Pin { price, prev_close: pinned.prev_close, extended });
        (pinned.symbol.clone(), pin)
    });
    rewrite(&market, |script| script.pins.extend(pins.clone())).await
}

/// Let all sample prices move again
#[utoipa::path(tag = "development", responses((status = NO_CONTENT)))]
#[delete("/dev/prices")]
pub async fn unpin_prices(market: Data<Market>) -> ApiResult<HttpResponse> {
    rewrite(&market, |script| script.pins.clear()).await
}

/// Make polls of the sample market fail, or work again
#[utoipa::path(tag = "development", request_body = Outage, responses((status = NO_CONTENT)))]
#[put("/dev/outage")]
pub async fn set_outage(
    market: Data<Market>,
    Valid(body): Valid<Outage>,
) -> ApiResult<HttpResponse> {
    rewrite(&market, |script| script.failing = body.failing).await
}
