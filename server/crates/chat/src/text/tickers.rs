use std::sync::LazyLock;

use regex::Regex;

/// A whole run of Latin letters and digits, so that `$TSLA는` ends at the particle and `$abc123`
/// is not read as `$abc`. `US$` and `R$` are currencies.
static CASHTAG: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?-u:\B)\$([A-Za-z][A-Za-z0-9]*)(?:[./-]([A-Za-z])(?-u:\b))?")
        .expect("the pattern is valid")
});

/// The symbols that the text may mean, likeliest first: `$brk.b` gives `BRK.B`, then `BRK`.
pub fn cashtags(body: &str) -> impl Iterator<Item = String> {
    CASHTAG.captures_iter(body).flat_map(|found| {
        let root = found[1].to_ascii_uppercase();
        let with_class =
            found.get(2).map(|class| format!("{root}.{}", class.as_str().to_ascii_uppercase()));
        with_class.into_iter().chain([root])
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn finds_symbols_and_never_amounts() {
        let cases: [(&str, &[&str]); 10] = [
            ("hello $TSLA", &["TSLA"]),
            ("$TSLA는 강하네요", &["TSLA"]),
            ("오늘은$nvda.", &["NVDA"]),
            ("$brk.b가 최고", &["BRK.B", "BRK"]),
            ("$BRK-B", &["BRK.B", "BRK"]),
            ("$AAPL.Then $MSFT", &["AAPL", "MSFT"]),
            ("$100 넘으면 $F", &["F"]),
            ("$100 $1.5B $ TSLA", &[]),
            ("US$A", &[]),
            ("TSLA", &[]),
        ];
        for (body, expected) in cases {
            assert_eq!(cashtags(body).collect::<Vec<_>>(), expected, "{body}");
        }
    }
}
