#[derive(Clone, clap::Args)]
#[group(id = "operator")]
pub struct Operator {
    /// Who runs this service, as named in the terms and privacy pages.
    #[arg(long, env)]
    pub(crate) operator_name: Option<String>,

    /// Where users write about their data or about abuse.
    #[arg(long, env)]
    operator_email: Option<lettre::Address>,

    /// The hosting and mail companies that the privacy page names, with their countries.
    #[arg(long, env)]
    pub(crate) data_processors: Option<String>,
}

impl Operator {
    pub fn email(&self) -> Option<&str> {
        self.operator_email.as_ref().map(AsRef::as_ref)
    }

    pub(crate) fn is_named(&self) -> bool {
        self.operator_name.is_some() && self.operator_email.is_some()
    }
}
