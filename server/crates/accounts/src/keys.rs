//! One key for each purpose, all derived from `SECRET_KEY`.

use anyhow::Context;
use aws_lc_rs::{aead, hmac};
use jsonwebtoken::{DecodingKey, EncodingKey};

pub struct Keys {
    pub token_signing: EncodingKey,
    pub token_checking: DecodingKey,
    digesting: hmac::Key,
    sealing: aead::RandomizedNonceKey,
}

impl Keys {
    pub fn derive(secret: &str) -> anyhow::Result<Self> {
        let root = hmac::Key::new(hmac::HMAC_SHA256, secret.as_bytes());
        let key_for = |purpose: &str| hmac::sign(&root, purpose.as_bytes());
        let tokens = key_for("session tokens");
        Ok(Self {
            token_signing: EncodingKey::from_secret(tokens.as_ref())?,
            token_checking: DecodingKey::from_secret(tokens.as_ref())?,
            digesting: hmac::Key::new(hmac::HMAC_SHA256, key_for("digests").as_ref()),
            sealing: aead::RandomizedNonceKey::new(&aead::AES_256_GCM, key_for("seals").as_ref())?,
        })
    }

    /// A digest that a copy of the database is not enough to reverse, however few the possible inputs.
    pub fn digest(&self, text: &str) -> Vec<u8> {
        hmac::sign(&self.digesting, text.as_bytes()).as_ref().to_vec()
    }

    /// Encrypts `text`; the nonce follows the ciphertext.
    pub fn seal(&self, text: &str) -> anyhow::Result<Vec<u8>> {
        let mut sealed = text.as_bytes().to_vec();
        let nonce = self.sealing.seal_in_place_append_tag(aead::Aad::empty(), &mut sealed)?;
        sealed.extend_from_slice(nonce.as_ref());
        Ok(sealed)
    }

    pub fn unseal(&self, sealed: &[u8]) -> anyhow::Result<String> {
        let (ciphertext, nonce) = sealed
            .split_last_chunk::<{ aead::NONCE_LEN }>()
            .context("the sealed value is too short")?;
        let mut buffer = ciphertext.to_vec();
        let text = self
            .sealing
            .open_in_place(aead::Nonce::from(nonce), aead::Aad::empty(), &mut buffer)
            .context("the value was sealed with another SECRET_KEY")?;
        Ok(String::from_utf8(text.to_vec())?)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_sealed_value_opens_only_with_the_same_secret() {
        let keys = Keys::derive("one").unwrap();
        let sealed = keys.seal("refresh token").unwrap();
        assert_eq!(keys.unseal(&sealed).unwrap(), "refresh token");
        assert!(Keys::derive("two").unwrap().unseal(&sealed).is_err());
        assert!(keys.unseal(&sealed[..5]).is_err());
    }
}
