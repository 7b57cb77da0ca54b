//! A file in a multipart form.

use std::io;

use actix_multipart::form::{FieldReader, Limits};
use actix_multipart::{Field, MultipartError};
use actix_web::HttpRequest;
use actix_web::error::ErrorServiceUnavailable;
use bytes::Bytes;
use futures_util::TryStreamExt;
use futures_util::future::LocalBoxFuture;
use tokio::fs::File;
use tokio::io::{AsyncReadExt, AsyncSeekExt, AsyncWriteExt};

/// Received into a temporary file, so that slow uploads hold no memory. Unlike actix's `TempFile`,
/// that file has no name, so a crash leaves no invoice behind outside of the store.
pub struct FilePart {
    pub file_name: String,
    pub size: usize,
    file: File,
}

impl FilePart {
    pub async fn read_content(&mut self) -> io::Result<Bytes> {
        let mut content = Vec::with_capacity(self.size);
        self.file.flush().await?;
        self.file.rewind().await?;
        self.file.read_to_end(&mut content).await?;
        Ok(content.into())
    }
}

impl<'t> FieldReader<'t> for FilePart {
    type Future = LocalBoxFuture<'t, Result<Self, MultipartError>>;

    fn read_field(_: &'t HttpRequest, mut field: Field, limits: &'t mut Limits) -> Self::Future {
        Box::pin(async move {
            let file_name = field
                .content_disposition()
                .and_then(|header| header.get_filename());
            let mut part = Self {
                file_name: file_name.unwrap_or_default().to_owned(),
                size: 0,
                file: tempfile::tempfile().map_err(convert_io_error)?.into(),
            };
            while let Some(chunk) = field.try_next().await? {
                limits.try_consume_limits(chunk.len(), false)?;
                part.size += chunk.len();
                part.file
                    .write_all(&chunk)
                    .await
                    .map_err(convert_io_error)?;
            }
            Ok(part)
        })
    }
}

fn convert_io_error(error: io::Error) -> MultipartError {
    MultipartError::Field {
        name: "file".to_owned(),
        source: ErrorServiceUnavailable(error),
    }
}
