//! The terms, privacy and account-deletion pages that the app stores ask for.

use actix_web::get;
use actix_web::web::{Data, Html, Path};
use base::ValidQuery;
use garde::Validate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

#[derive(Clone, clap::Args)]
#[group(id = "operator")]
pub struct Operator {
    /// Who runs this service, as named in the terms and privacy pages.
    #[arg(long, env)]
    operator_name: Option<String>,

    /// Where users write about their data or about abuse.
    #[arg(long, env)]
    operator_email: Option<lettre::Address>,

    /// The hosting and mail companies that the privacy page names, with their countries.
    #[arg(long, env)]
    data_processors: Option<String>,
}

impl Operator {
    pub fn email(&self) -> Option<&str> {
        self.operator_email.as_ref().map(AsRef::as_ref)
    }

    pub(crate) fn is_named(&self) -> bool {
        self.operator_name.is_some() && self.operator_email.is_some()
    }
}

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
    use {LegalPage::*, PageLanguage::*};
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
    responses((status = 200, content_type = "text/html", body = String))
)]
#[get("/legal/{page}")]
pub async fn legal_page(
    page: Path<LegalPage>,
    ValidQuery(query): ValidQuery<PageQuery>,
    operator: Data<Operator>,
) -> Html {
    let language = query.lang.unwrap_or_default();
    let (title, content) = title_and_content(*page, language);
    let (tag, unset) = match language {
        PageLanguage::Ko => ("ko", "(설정되지 않음)"),
        PageLanguage::En => ("en", "(not set)"),
    };
    let values = [
        ("{{language}}", Some(tag)),
        ("{{title}}", Some(title)),
        ("{{operator}}", operator.operator_name.as_deref()),
        ("{{contact}}", operator.email()),
        ("{{processors}}", operator.data_processors.as_deref()),
    ];
    let template = include_str!("../pages/layout.html").replace("{{content}}", content);
    Html::new(values.into_iter().fold(template, |html, (slot, value)| {
        html.replace(slot, &v_htmlescape::escape_fmt(value.unwrap_or(unset)).to_string())
    }))
}
