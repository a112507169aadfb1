//! Providers' recorded answers. They may not be redistributed, so they live beside the checkout.

use std::path::Path;

use serde_json::Value;

pub fn bytes(name: &str) -> Vec<u8> {
    let folder = Path::new(env!("CARGO_MANIFEST_DIR")).join("../../../../shared/data/market");
    std::fs::read(folder.join(name)).unwrap()
}

pub fn text(name: &str) -> String {
    String::from_utf8(bytes(name)).unwrap()
}

/// Some recordings wrap the answer together with its request.
pub fn json(name: &str) -> Value {
    let recording: Value = serde_json::from_slice(&bytes(name)).unwrap();
    let response = &recording["response"];
    match (&response["bodyJson"], &response["body"]) {
        (Value::Object(_), _) => response["bodyJson"].clone(),
        (_, Value::String(body)) => serde_json::from_str(body).unwrap(),
        _ => recording,
    }
}
