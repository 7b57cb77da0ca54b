//! The accepted file types.

use serde::Serialize;
use tallyfold_parser::{FileType, detect_file_type};
use utoipa::ToSchema;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "text")]
pub enum MimeType {
    #[serde(rename = "application/pdf")]
    #[sqlx(rename = "application/pdf")]
    Pdf,
    #[serde(rename = "image/jpeg")]
    #[sqlx(rename = "image/jpeg")]
    Jpeg,
    #[serde(rename = "image/png")]
    #[sqlx(rename = "image/png")]
    Png,
}

impl MimeType {
    /// Detects the type from the magic bytes, without opening the file.
    pub fn detect(content: &[u8]) -> Option<Self> {
        detect_file_type(content).map(|file_type| match file_type {
            FileType::Pdf => Self::Pdf,
            FileType::Jpeg => Self::Jpeg,
            FileType::Png => Self::Png,
        })
    }

    /// Returns the type of the stored file at `key`.
    pub fn from_key(key: &str) -> Option<Self> {
        [Self::Pdf, Self::Jpeg, Self::Png]
            .into_iter()
            .find(|mime_type| key.ends_with(mime_type.get_extension()))
    }

    pub fn as_str(self) -> &'static str {
        match self {
            Self::Pdf => "application/pdf",
            Self::Jpeg => "image/jpeg",
            Self::Png => "image/png",
        }
    }

    pub fn get_extension(self) -> &'static str {
        match self {
            Self::Pdf => "pdf",
            Self::Jpeg => "jpg",
            Self::Png => "png",
        }
    }
}
