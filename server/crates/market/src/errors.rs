base::refusals! {
    pub enum MarketErrorCode {
        UnknownSymbol = (NOT_FOUND, "unknown_symbol", "No such symbol is listed."),
        TooManySymbols = (BAD_REQUEST, "too_many_symbols", "The request names too many symbols."),
        Unavailable = (
            SERVICE_UNAVAILABLE,
            "market_data_unavailable",
            "The provider has not supplied this. Try again soon."
        ),
    }
}
