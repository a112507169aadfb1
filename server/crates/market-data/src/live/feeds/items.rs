//! Reads an RSS feed. An item that lacks a title or a web link is left out.

use aws_lc_rs::digest::{SHA256, digest};
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use jiff::{Timestamp, fmt::rfc2822::DateTimeParser};
use rss::{Channel, Item};
use url::Url;

use super::plain_text::plain_text;
use crate::news::Headline;

const MAX_ITEMS: usize = 200;
const MAX_TITLE: usize = 300;
const MAX_SUMMARY: usize = 600;
const MAX_SOURCE: usize = 60;
const MAX_LINK: usize = 2000;

const PUBLISHERS: [(&str, &str); 3] =
    [("cnbc.com", "CNBC"), ("finance.yahoo.com", "Yahoo Finance"), ("nasdaq.com", "Nasdaq")];

pub fn read(xml: &[u8]) -> anyhow::Result<Vec<Headline>> {
    Ok(Channel::read_from(xml)?.items.iter().filter_map(headline).take(MAX_ITEMS).collect())
}

fn headline(item: &Item) -> Option<Headline> {
    let link = Url::parse(item.link()?.trim()).ok()?;
    if !matches!(link.scheme(), "http" | "https") || link.as_str().len() > MAX_LINK {
        return None;
    }
    let host = link.host_str()?.trim_start_matches("www.");
    let source = match item.source().and_then(|source| source.title()) {
        Some(named) => plain_text(named, MAX_SOURCE),
        None => PUBLISHERS.iter().find(|(known, _)| *known == host).map_or(host, |it| it.1).into(),
    };
    // Aggregators append the publisher to the title, and repeat both as the description.
    let title = plain_text(item.title()?, MAX_TITLE);
    let title = title.strip_suffix(&format!(" - {source}")).unwrap_or(&title).to_owned();
    let mut summary = plain_text(item.description().unwrap_or_default(), MAX_SUMMARY);
    if summary == title || summary == format!("{title} {source}") {
        summary.clear();
    }
    (!title.is_empty()).then(|| Headline {
        id: story_id(host, &link),
        title,
        summary,
        source,
        url: link.to_string(),
        tickers: tickers(item),
        published_at: item.pub_date().and_then(instant),
    })
}

/// Leaves out what feeds add to a link to count their readers.
fn story_id(host: &str, link: &Url) -> String {
    let is_tracking = |name: &str| name.starts_with("utm_") || [".tsrc", "oc"].contains(&name);
    let query = link.query_pairs().filter(|(name, _)| !is_tracking(name));
    let query: String = query.map(|(name, value)| format!("&{name}={value}")).collect();
    let address = format!("{host}{}{query}", link.path().trim_end_matches('/'));
    BASE64_URL_SAFE_NO_PAD.encode(&digest(&SHA256, address.as_bytes()).as_ref()[..15])
}

fn tickers(item: &Item) -> Vec<String> {
    let elements = item.extensions().get("nasdaq").and_then(|nasdaq| nasdaq.get("tickers"));
    let lists = elements.into_iter().flatten().filter_map(|element| element.value());
    lists.flat_map(|list| list.split(',')).map(|ticker| ticker.trim().to_owned()).collect()
}

fn instant(date: &str) -> Option<Timestamp> {
    let parser = DateTimeParser::new().relaxed_weekday(true);
    parser.parse_timestamp(date.trim()).or_else(|_| date.trim().parse()).ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn read_items(items: &[&str]) -> Vec<Headline> {
        let items: String = items.iter().map(|item| format!("<item>{item}</item>")).collect();
        let open = r#"<rss version="2.0" xmlns:nasdaq="urn:nasdaq"><channel><title>t</title>"#;
        read(format!("{open}{items}</channel></rss>").as_bytes()).unwrap()
    }

    #[test]
    fn decodes_entities_and_strips_tags() {
        let read = read_items(&["<title>AT&amp;T&amp;#39;s P/E &lt; 9</title>
            <link>https://www.cnbc.com/a</link>
            <description><![CDATA[<p>Up&nbsp;<b>5</b>%</p><script>alert('<b>')</script><p>today</p>]]></description>
            <nasdaq:tickers>T, VZ</nasdaq:tickers>"]);
        assert_eq!(read[0].title, "AT&T's P/E < 9");
        assert_eq!(read[0].summary, "Up 5% today");
        assert_eq!(read[0].source, "CNBC");
        assert_eq!(read[0].tickers, ["T", "VZ"]);
    }

    #[test]
    fn keeps_only_items_with_a_title_and_a_web_link() {
        let read = read_items(&[
            "<title>Script</title><link>javascript:alert(1)</link>",
            "<title>No link</title>",
            "<title> </title><link>https://news.example/untitled</link>",
            "<title>Kept</title><link>http://news.example/kept</link>",
        ]);
        assert_eq!(read.iter().map(|it| it.title.as_str()).collect::<Vec<_>>(), ["Kept"]);
        assert_eq!((read[0].summary.as_str(), read[0].source.as_str()), ("", "news.example"));
    }

    #[test]
    fn reads_odd_dates_or_goes_without() {
        let expected = "2026-03-08T22:16:00Z".parse().ok();
        for date in
            ["Sun, 08 Mar 2026 22:16 GMT", "Mon, 8 Mar 2026 17:16:00 EST", " 2026-03-08T22:16:00Z"]
        {
            assert_eq!(instant(date), expected, "{date}");
        }
        assert_eq!(instant("yesterday"), None);
    }

    #[test]
    fn a_tracking_parameter_makes_no_new_story() {
        let item = |link| format!("<title>t</title><link>{link}</link>");
        let read = read_items(&[
            &item("https://www.news.example/a/?.tsrc=rss&amp;utm_source=x"),
            &item("http://news.example/a"),
            &item("http://news.example/a?id=2"),
        ]);
        assert_eq!(read[0].id, read[1].id);
        assert_ne!(read[1].id, read[2].id);
    }

    #[test]
    fn cuts_a_long_summary_between_words() {
        assert_eq!(plain_text("one two three four", 12), "one two…");
    }

    #[test]
    fn a_web_page_is_a_failure() {
        assert!(read(b"<html><body>Back soon</body></html>").is_err());
    }
}
