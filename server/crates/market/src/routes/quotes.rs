//! The busiest route. An answer is a copy of bytes that the last poll prepared.

use std::borrow::Cow;

use actix_web::{
    HttpRequest, HttpResponse, get,
    http::header::{self, HeaderValue},
    web::Data,
};
use base::{ApiError, ApiResult, StatusCode};
use market_data::Provider;
use utoipa::{IntoParams, ToSchema};

use super::symbol_list::listings;
use crate::{
    Market,
    limits::MAX_QUOTE_SYMBOLS,
    prices::{Board, Quote, Slot},
};

const USUAL_SYMBOLS: usize = 64;
const ENVELOPE_BYTES: usize = 128;

#[derive(IntoParams)]
#[into_params(parameter_in = Query)]
struct QuotesQuery<'a> {
    /// Separated by commas. A symbol that is not listed or has no price is left out.
    #[param(value_type = String, example = "AAPL,BRK.B")]
    symbols: Cow<'a, str>,
    /// The `revision` of an earlier answer for the same symbols. Only what changed since is sent.
    since: Option<i64>,
}

#[derive(ToSchema)]
#[expect(dead_code, reason = "it describes the JSON that `answer` writes")]
struct QuoteList {
    quotes: Vec<Quote>,
    /// Listed symbols that have no price, or have lost theirs.
    unpriced: Vec<String>,
    /// The last poll failed for one of the symbols, or polls have stopped.
    stale: bool,
    provider: Provider,
    revision: i64,
}

impl<'a> QuotesQuery<'a> {
    fn parse(query: &'a str) -> ApiResult<Self> {
        let (mut symbols, mut since) = (None, None);
        for (name, value) in url::form_urlencoded::parse(query.as_bytes()) {
            match &*name {
                "symbols" => symbols = Some(value),
                "since" => {
                    since = Some(
                        value.parse().map_err(|_| ApiError::invalid("since: not a revision"))?,
                    )
                }
                _ => {}
            }
        }
        Ok(Self { symbols: symbols.ok_or_else(|| ApiError::invalid("symbols: missing"))?, since })
    }
}

/// Current prices
///
/// The first request for a symbol waits up to 1.8 s for its price.
#[utoipa::path(tag = "market", params(QuotesQuery), responses((status = OK, body = QuoteList)))]
#[get("/quotes")]
pub async fn list_quotes(request: HttpRequest, market: Data<Market>) -> ApiResult<HttpResponse> {
    let QuotesQuery { symbols, since } = QuotesQuery::parse(request.query_string())?;
    let board = market.prices.board();
    if let Some(slots) = polled_slots(&board, &symbols) {
        return Ok(answer(&market, &board, &slots, since));
    }
    drop(board);
    // Boxed so that the usual request's future stays small.
    Box::pin(answer_after_looking_up(&market, &symbols, since)).await
}

/// Nothing, unless all symbols are already polled under these very spellings.
fn polled_slots<'a>(board: &'a Board, list: &'a str) -> Option<Vec<(&'a str, Option<&'a Slot>)>> {
    let mut slots = Vec::with_capacity(USUAL_SYMBOLS);
    for symbol in list.split([',']).take(MAX_QUOTE_SYMBOLS + 1) {
        slots.push((symbol, Some(board.ask(symbol)?)));
    }
    (slots.len() <= MAX_QUOTE_SYMBOLS).then_some(slots)
}

async fn answer_after_looking_up(
    market: &Market,
    list: &str,
    since: Option<i64>,
) -> ApiResult<HttpResponse> {
    let catalogue = market.catalogue();
    let listings = listings(&catalogue, list, MAX_QUOTE_SYMBOLS)?;
    let symbols: Vec<_> = listings.iter().map(|listing| listing.symbol.as_str()).collect();
    let board = market.prices.board_with(&symbols).await;
    let slots: Vec<_> = symbols.iter().map(|&symbol| (symbol, board.slots.get(symbol))).collect();
    Ok(answer(market, &board, &slots, since))
}

/// Symbols come from the catalogue, so they need no escaping.
fn answer(
    market: &Market,
    board: &Board,
    slots: &[(&str, Option<&Slot>)],
    since: Option<i64>,
) -> HttpResponse {
    let changed = slots.iter().filter_map(|(_, slot)| {
        slot.filter(|slot| since.is_none_or(|since| slot.entry.revision > since))?.json.as_deref()
    });
    let size: usize = changed.clone().map(|quote| quote.len() + 1).sum();
    let mut body = Vec::with_capacity(size + ENVELOPE_BYTES);
    body.extend_from_slice(br#"{"quotes":["#);
    for quote in changed {
        body.extend_from_slice(quote);
        body.push(b',');
    }
    body.pop_if(|last| *last == b',');

    body.extend_from_slice(br#"],"unpriced":["#);
    let mut stale = market.prices.is_outdated(board);
    for (symbol, slot) in slots {
        stale |= slot.is_none_or(Slot::is_stale);
        if slot.is_none_or(|slot| slot.json.is_none()) {
            body.extend_from_slice(format!(r#""{symbol}","#).as_bytes());
        }
    }
    body.pop_if(|last| *last == b',');

    let mut digits = itoa::Buffer::new();
    for part in [
        if stale { r#"],"stale":true"# } else { r#"],"stale":false"# },
        r#","provider":""#,
        market.provider.name().as_str(),
        r#"","revision":"#,
        digits.format(board.revision),
        "}",
    ] {
        body.extend_from_slice(part.as_bytes());
    }
    let mut response = HttpResponse::with_body(StatusCode::OK, body).map_into_boxed_body();
    response
        .headers_mut()
        .insert(header::CONTENT_TYPE, HeaderValue::from_static("application/json"));
    response
}
