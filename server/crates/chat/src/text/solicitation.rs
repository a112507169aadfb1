//! Paid tip rooms (리딩방) recruit with a way to reach them, so that is what is refused.
//! The word itself passes: people use it to warn each other.

use std::sync::LazyLock;

use regex::RegexSet;
use unicode_normalization::UnicodeNormalization;

use super::is_invisible;

/// A shortened link hides where it leads. Links cannot be tapped, so honest posts lose little.
const SHORTENERS: &str = "bit.ly bitly.com buly.kr c11.kr cutt.ly goo.gl han.gl is.gd kko.kr kko.to \
    linktr.ee litt.ly lrl.kr m.site.naver.com me2.do me2.kr naver.me ow.ly rb.gy rebrand.ly \
    shorturl.at t.co t.ly tiny.cc tinyurl.com url.kr vo.la zrr.kr";

static CONTACTS: LazyLock<RegexSet> = LazyLock::new(|| {
    let dot = r"\s*(?:\.|。|점|닷|\(\.\)|\[\.\])\s*";
    let gap = r"[\s.,_~/)·‐-―−\x{1173}-]{0,3}";
    let start = r"(?:^|[^0-9.,$]|[^0-9][.,])";
    let shorteners = SHORTENERS.replace(' ', "|").replace('.', dot);
    RegexSet::new([
        format!(r"(?:open|pf|qr|invite)(?:{dot}|\s+)kakao"),
        format!(r"(?:^|[^a-z0-9$])(?:t|telegram|line|wa){dot}me\s*/"),
        format!(r"(?:band{dot}us|discord{dot}gg|discord{dot}com\s*/\s*invite)\s*/"),
        format!(r"chat{dot}whatsapp"),
        format!(r"(?:^|[^a-z0-9$])(?:{shorteners})\s*/\s*[a-z0-9가-힣]"),
        // A messenger's name followed by a handle.
        r"(?:카톡|카카오톡|텔레그램|텔레|telegram)\s*(?:(?:아이디|id)\s*[:@]?|:?\s*@)\s*[a-z0-9_]{4,}"
            .to_owned(),
        // Mobile and internet numbers, however their digits are spaced.
        format!(r"{start}(?:0|\+\s?82{gap}0?) ?(?:1 ?0|7 ?0)(?:{gap}[0-9]){{8}}(?:$|[^0-9])"),
        // Any other Korean number, in its usual three groups. 050x numbers forward to a mobile.
        format!(r"{start}0(?:50[0-9]|[1-6][0-9]?)[-) ]\s?[0-9]{{3,4}}[- ][0-9]{{4}}(?:$|[^0-9])"),
    ])
    .expect("the patterns are valid")
});

pub fn invites_elsewhere(body: &str) -> bool {
    let plain: String = body
        .nfkc()
        .filter(|&c| !is_invisible(c) && c != KEYCAP)
        .flat_map(char::to_lowercase)
        .collect();
    CONTACTS.is_match(&plain) || CONTACTS.is_match(&plain.chars().map(as_digit).collect::<String>())
}

const KEYCAP: char = '\u{20E3}';

/// Digits as they are spelled to get past filters: 공일공, O1O.
fn as_digit(c: char) -> char {
    match c {
        '공' | '영' | 'o' => '0',
        '일' | 'l' => '1',
        '이' => '2',
        '삼' => '3',
        '사' => '4',
        '오' => '5',
        '육' => '6',
        '칠' => '7',
        '팔' => '8',
        '구' => '9',
        other => other,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn refuses_open_chat_and_shortened_links_handles_and_phone_numbers() {
        for body in [
            "무료 리딩 https://open.kakao.com/o/gAbCdEf",
            "open . kakao . com/o/abc",
            "OPEN점KAKAO점COM",
            "op\u{200B}en.kakao.com/o/abc",
            "ｏｐｅｎ．ｋａｋａｏ．ｃｏｍ",
            "입장 t.me/stockking",
            "band.us/n/abc",
            "카톡 아이디 stock77",
            "텔레그램 @stock_king",
            "010-0000-5678",
            "문의01000005678로",
            "문의주세요.010.0000.5678",
            "0 1 0 0 0 0 0 5 6 7 8",
            "+82 10-0000-5678",
            "０１０－００００－５６７８",
            "공일공 공공공공 오육칠팔",
            "O1O-0000-5678",
            "010ㅡ0000ㅡ5678",
            "0️⃣1️⃣0️⃣ 0000 5678",
            "02-000-5678",
            "031)0000-5678",
            "0507-0000-5678",
            "무료 입장 https://bit.ly/3abcDEF",
            "han점gl/abc",
            "여기로naver.me/xAbC",
            "vo . la / 급등주",
        ] {
            assert!(invites_elsewhere(body), "{body}");
        }
    }

    #[test]
    fn lets_market_talk_through() {
        for body in [
            "리딩방 조심하세요",
            "카카오 주가는 오늘도 open 하자마자 밀리네요",
            "카톡으로 알림 왔어요",
            "평가금액 1,010,123,456원",
            "시총 3010000056789",
            "EPS 0.10 0.12 0.15 0.18 0.21",
            "2027-01-06 22:30 CPI",
            "01-06 2230 발표",
            "005930 삼성전자, 010130 고려아연",
            "$T.me too",
            "https://www.sec.gov/Archives/edgar/data/1318605/000162828024002390",
            "https://about.me/profile",
            "https://www.microsoft.com/investor https://rabbit.ly/a",
            "bit.ly 링크는 누르지 마세요",
        ] {
            assert!(!invites_elsewhere(body), "{body}");
        }
    }
}
