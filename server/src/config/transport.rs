//! Where TLS ends: at this server, or at a trusted proxy.

use std::net::IpAddr;
use std::path::PathBuf;

use anyhow::{Context, bail};
use ipnet::IpNet;
use rustls::pki_types::pem::PemObject;
use rustls::pki_types::{CertificateDer, PrivateKeyDer};
use url::Url;

use super::Variables;

#[derive(Debug, Clone)]
pub struct Transport {
    pub tls_files: Option<TlsFiles>,
    pub trusted_proxies: Vec<IpNet>,
}

#[derive(Debug, Clone)]
pub struct TlsFiles {
    certificate: PathBuf,
    key: PathBuf,
}

impl Transport {
    pub(super) fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        let certificate = variables.get_optional("TLS_CERTIFICATE_FILE")?;
        let tls_files = match (certificate, variables.get_optional("TLS_KEY_FILE")?) {
            (Some(certificate), Some(key)) => Some(TlsFiles { certificate, key }),
            (None, None) => None,
            _ => bail!("TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set together"),
        };
        let networks: Vec<String> = variables.get_list("TRUSTED_PROXIES")?;
        let trusted_proxies = networks
            .iter()
            .map(|text| parse_network(text))
            .collect::<Result<_, _>>()?;
        Ok(Self {
            tls_files,
            trusted_proxies,
        })
    }

    pub fn is_encrypted(&self) -> bool {
        self.tls_files.is_some() || !self.trusted_proxies.is_empty()
    }

    pub fn is_trusted_proxy(&self, address: IpAddr) -> bool {
        self.trusted_proxies
            .iter()
            .any(|network| network.contains(&address.to_canonical()))
    }
}

impl TlsFiles {
    pub fn load_server_config(&self) -> anyhow::Result<rustls::ServerConfig> {
        let chain = CertificateDer::pem_file_iter(&self.certificate)
            .and_then(Iterator::collect)
            .context("TLS_CERTIFICATE_FILE is not a readable PEM certificate chain")?;
        let key = PrivateKeyDer::from_pem_file(&self.key)
            .context("TLS_KEY_FILE is not a readable PEM private key")?;
        rustls::ServerConfig::builder_with_provider(
            rustls::crypto::aws_lc_rs::default_provider().into(),
        )
        .with_safe_default_protocol_versions()?
        .with_no_client_auth()
        .with_single_cert(chain, key)
        .context("TLS_KEY_FILE does not match TLS_CERTIFICATE_FILE")
    }
}

pub fn is_loopback_url(url: &Url) -> bool {
    let host = url.host_str().unwrap_or_default().trim_matches(['[', ']']);
    host == "localhost"
        || host
            .parse()
            .is_ok_and(|address: IpAddr| address.is_loopback())
}

fn parse_network(text: &str) -> anyhow::Result<IpNet> {
    text.parse()
        .or_else(|_| text.parse::<IpAddr>().map(IpNet::from))
        .with_context(|| {
            format!("TRUSTED_PROXIES is invalid: {text} is not an IP address or CIDR range")
        })
}
