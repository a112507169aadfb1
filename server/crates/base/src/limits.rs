/// A feature's stated limits by name. They are exported to the app as constants.
pub type Limits = &'static [(&'static str, usize)];
