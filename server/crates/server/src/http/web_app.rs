//! Serves the exported web app under `/app/`.

use std::path::{Path, PathBuf};

use actix_files::{Files, NamedFile};
use actix_web::{
    HttpRequest,
    http::header::CACHE_CONTROL,
    middleware::DefaultHeaders,
    web::{self, ServiceConfig},
};
use base::{ApiResult, CommonErrorCode};

/// Folders whose file names hold a hash of their content.
const HASHED_FOLDERS: [&str; 2] = ["_expo", "assets"];

pub fn directory(setting: Option<PathBuf>) -> std::io::Result<PathBuf> {
    setting.map_or_else(|| Ok(std::env::current_exe()?.with_file_name("web")), Ok)
}

pub fn routes(config: &mut ServiceConfig, directory: &Path) {
    if !directory.is_dir() {
        return;
    }
    config.service(web::redirect("/", "/app/")).service(web::redirect("/app", "/app/"));
    for folder in HASHED_FOLDERS.into_iter().filter(|folder| directory.join(folder).is_dir()) {
        let cached = caching("public, max-age=31536000, immutable");
        let files = Files::new("", directory.join(folder)).try_compressed();
        config.service(web::scope(&format!("/app/{folder}")).wrap(cached).service(files));
    }
    // Any other path is a screen's address, which the app resolves.
    let index = directory.join("index.html");
    let screen = web::to(move |_: HttpRequest| std::future::ready(open(&index)));
    let files = Files::new("", directory).try_compressed().default_handler(screen);
    config.service(
        web::scope("/app").wrap(caching("no-cache")).service(files.index_file("index.html")),
    );
}

fn open(file: &Path) -> ApiResult<NamedFile> {
    NamedFile::open(file).map_err(|_| CommonErrorCode::NotFound.into())
}

fn caching(policy: &'static str) -> DefaultHeaders {
    DefaultHeaders::new().add((CACHE_CONTROL, policy))
}
