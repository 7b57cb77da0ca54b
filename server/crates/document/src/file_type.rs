//! Detects a file's type from its content.

use image::ImageFormat;

const PDF_SIGNATURE: &[u8] = b"%PDF-";

/// PDF viewers accept the signature anywhere in this many leading bytes.
const PDF_SIGNATURE_SEARCH_LENGTH: usize = 1024;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum FileType {
    Pdf,
    Jpeg,
    Png,
}

/// Returns the type that the magic bytes of `file` name, or `None` for an unsupported type.
pub fn detect_file_type(file: &[u8]) -> Option<FileType> {
    let header = &file[..file.len().min(PDF_SIGNATURE_SEARCH_LENGTH)];
    match image::guess_format(file) {
        Ok(ImageFormat::Jpeg) => Some(FileType::Jpeg),
        Ok(ImageFormat::Png) => Some(FileType::Png),
        _ => memchr::memmem::find(header, PDF_SIGNATURE).map(|_| FileType::Pdf),
    }
}
