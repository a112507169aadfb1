//! The terms, privacy and account-deletion pages that the app stores ask for.

use actix_web::{
    get,
    web::{Data, Html, Path},
};
use base::ValidQuery;
use garde::Validate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use crate::Operator;

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "kebab-case")]
pub enum LegalPage {
    Terms,
    Privacy,
    AccountDeletion,
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum PageLanguage {
    #[default]
    Ko,
    En,
}

#[derive(Deserialize, Validate, IntoParams)]
#[garde(allow_unvalidated)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// Korean unless given.
    lang: Option<PageLanguage>,
}

fn title_and_content(page: LegalPage, language: PageLanguage) -> (&'static str, &'static str) {
    use LegalPage::*;
    use PageLanguage::*;
    match (page, language) {
        (Terms, Ko) => ("서학 이용약관", include_str!("../pages/ko/terms.html")),
        (Terms, En) => ("Seohak terms of use", include_str!("../pages/en/terms.html")),
        (Privacy, Ko) => ("서학 개인정보 처리방침", include_str!("../pages/ko/privacy.html")),
        (Privacy, En) => ("Seohak privacy policy", include_str!("../pages/en/privacy.html")),
        (AccountDeletion, Ko) => {
            ("서학 계정 삭제", include_str!("../pages/ko/account-deletion.html"))
        }
        (AccountDeletion, En) => {
            ("Deleting your Seohak account", include_str!("../pages/en/account-deletion.html"))
        }
    }
}

/// A page for people to read.
#[utoipa::path(
    tag = "accounts",
    params(("page" = LegalPage, Path), PageQuery),
    responses((status = OK, content_type = "text/html", body = String))
)]
#[get("/legal/{page}")]
pub async fn legal_page(
    page: Path<LegalPage>,
    ValidQuery(query): ValidQuery<PageQuery>,
    operator: Data<Operator>,
) -> Html {
    let language = query.lang.unwrap_or_default();
    let (title, content) = title_and_content(*page, language);
    let (tag, [no_name, no_contact, no_processors]) = match language {
        PageLanguage::Ko => ("ko", ["[운영자 이름]", "[문의 이메일]", "[수탁 업체]"]),
        PageLanguage::En => ("en", ["[operator]", "[contact address]", "[processors]"]),
    };
    let values = [
        ("{{language}}", tag),
        ("{{title}}", title),
        ("{{operator}}", operator.operator_name.as_deref().unwrap_or(no_name)),
        ("{{contact}}", operator.email().unwrap_or(no_contact)),
        ("{{processors}}", operator.data_processors.as_deref().unwrap_or(no_processors)),
    ];
    let template = include_str!("../pages/layout.html").replace("{{content}}", content);
    Html::new(values.into_iter().fold(template, |html, (slot, value)| {
        html.replace(slot, &v_htmlescape::escape_fmt(value).to_string())
    }))
}
