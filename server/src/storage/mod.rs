//! File storage on a local directory or an S3-compatible bucket.
//!
//! All files of one invoice share the prefix `invoices/{invoice_id}/`.

pub mod deletions;
mod signed_url;

use std::io::ErrorKind;
use std::path::PathBuf;
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow, bail, ensure};
use bytes::Bytes;
use futures_util::stream::BoxStream;
use futures_util::{StreamExt, TryStreamExt};
use object_store::aws::{AmazonS3, AmazonS3Builder, AmazonS3ConfigKey};
use object_store::local::LocalFileSystem;
use object_store::path::Path;
use object_store::{Attribute, Attributes, ObjectStore, ObjectStoreExt, RetryConfig};
use uuid::Uuid;

use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::invoices::MimeType;

pub use signed_url::{SignedUrl, configure, sign_url};

const S3_MAX_RETRY_COUNT: usize = 2;
const S3_RETRY_TIMEOUT: Duration = Duration::from_secs(30);

pub struct Storage {
    store: Arc<dyn ObjectStore>,
    backend: Backend,
}

enum Backend {
    Local { root_directory: PathBuf },
    S3(Arc<AmazonS3>),
}

pub fn build_original_key(invoice_id: Uuid, mime_type: MimeType) -> String {
    format!(
        "{}/original.{}",
        build_prefix(invoice_id),
        mime_type.get_extension()
    )
}

pub fn build_page_key(invoice_id: Uuid, page_index: usize) -> String {
    format!(
        "{}/page-{page_index}.{}",
        build_prefix(invoice_id),
        MimeType::Jpeg.get_extension()
    )
}

fn build_prefix(invoice_id: Uuid) -> String {
    format!("invoices/{invoice_id}")
}

impl Storage {
    pub fn open(config: &Config) -> anyhow::Result<Self> {
        let storage = match config.storage_url.scheme() {
            "file" => Self::open_directory(config),
            "s3" => Self::open_bucket(config),
            _ => bail!("STORAGE_URL must start with file:// or s3://"),
        };
        storage.context("cannot open the store at STORAGE_URL")
    }

    fn open_directory(config: &Config) -> anyhow::Result<Self> {
        let root_directory = config
            .storage_url
            .to_file_path()
            .map_err(|()| anyhow!("the path must be absolute"))?;
        std::fs::create_dir_all(&root_directory)?;
        let store = LocalFileSystem::new_with_prefix(&root_directory)?.with_fsync(true);
        Ok(Self {
            store: Arc::new(store),
            backend: Backend::Local { root_directory },
        })
    }

    fn open_bucket(config: &Config) -> anyhow::Result<Self> {
        ensure!(
            config.storage_url.path().len() <= 1,
            "it must name a bucket without a path"
        );
        // Without a key the client would ask the cloud's metadata service for one.
        for name in ["AWS_ACCESS_KEY_ID", "AWS_SECRET_ACCESS_KEY"] {
            ensure!(
                config.storage_options.iter().any(|(key, _)| key == name),
                "{name} is not set"
            );
        }
        let retry = RetryConfig {
            max_retries: S3_MAX_RETRY_COUNT,
            retry_timeout: S3_RETRY_TIMEOUT,
            ..RetryConfig::default()
        };
        let mut builder = AmazonS3Builder::new()
            .with_url(config.storage_url.as_str())
            .with_retry(retry);
        for (name, value) in &config.storage_options {
            if let Ok(key) = name.to_ascii_lowercase().parse::<AmazonS3ConfigKey>() {
                builder = builder.with_config(key, value);
            }
        }
        let bucket = Arc::new(builder.build()?);
        Ok(Self {
            store: bucket.clone(),
            backend: Backend::S3(bucket),
        })
    }

    pub async fn write(&self, key: &str, content: Bytes, mime_type: MimeType) -> ApiResult<()> {
        let attributes = match self.backend {
            Backend::Local { .. } => Attributes::new(),
            Backend::S3(_) => Attributes::from_iter([(Attribute::ContentType, mime_type.as_str())]),
        };
        self.store
            .put_opts(&Path::from(key), content.into(), attributes.into())
            .await?;
        Ok(())
    }

    pub async fn read(&self, key: &str) -> ApiResult<Bytes> {
        Ok(self.store.get(&Path::from(key)).await?.bytes().await?)
    }

    pub async fn stream(
        &self,
        key: &str,
    ) -> ApiResult<BoxStream<'static, object_store::Result<Bytes>>> {
        Ok(self.store.get(&Path::from(key)).await?.into_stream())
    }

    /// Returns the file's size in bytes, or `None` if it does not exist.
    pub async fn find_size(&self, key: &str) -> ApiResult<Option<u64>> {
        match self.store.head(&Path::from(key)).await {
            Ok(metadata) => Ok(Some(metadata.size)),
            Err(object_store::Error::NotFound { .. }) => Ok(None),
            Err(error) => Err(error.into()),
        }
    }

    pub async fn delete_invoice_files(&self, invoice_id: Uuid) -> ApiResult<()> {
        let prefix = build_prefix(invoice_id);
        match &self.backend {
            // A listing would miss the temporary file of an interrupted write.
            Backend::Local { root_directory } => {
                match tokio::fs::remove_dir_all(root_directory.join(prefix)).await {
                    Err(error) if error.kind() != ErrorKind::NotFound => {
                        Err(ApiError::unavailable(error))
                    }
                    _ => Ok(()),
                }
            }
            Backend::S3(bucket) => {
                let paths = bucket
                    .list(Some(&Path::from(prefix)))
                    .map_ok(|metadata| metadata.location);
                bucket
                    .delete_stream(paths.boxed())
                    .try_collect::<Vec<_>>()
                    .await?;
                Ok(())
            }
        }
    }
}
