base::refusals! {
    pub enum SyncErrorCode {
        HistoryChanged = (CONFLICT, "history_changed", "The server does not know this checkpoint."),
        StaleWatchlist = (CONFLICT, "stale_watchlist", "The watchlist has changed since base_rev."),
        InvalidRecord = (BAD_REQUEST, "invalid_record", "The record is not valid."),
        WatchlistFull = (BAD_REQUEST, "watchlist_full", "The watchlist is full."),
        LedgerFull = (BAD_REQUEST, "ledger_full", "The ledger is full."),
        DocumentsFull = (BAD_REQUEST, "documents_full", "There is no room for more documents."),
    }
}
