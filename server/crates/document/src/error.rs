use crate::{MAX_PAGE_COUNT, OcrError};

/// Why a file could not be read.
#[derive(Debug, thiserror::Error)]
pub enum ReadError {
    #[error("the file is not a PDF, JPEG or PNG")]
    UnsupportedType,
    #[error("the PDF needs a user password")]
    PasswordProtected,
    #[error("the file is truncated or malformed")]
    Damaged,
    #[error("the PDF has more than {MAX_PAGE_COUNT} pages")]
    TooManyPages,
    #[error("the file exceeds a limit on pixels, characters or text lines")]
    TooComplex,
    #[error("page index {0} is out of range")]
    PageOutOfRange(usize),
    #[error("{page_count} pages need OCR, and no engine was passed")]
    OcrRequired { page_count: usize },
    #[error(transparent)]
    Ocr(#[from] OcrError),
}

impl From<image::ImageError> for ReadError {
    fn from(error: image::ImageError) -> Self {
        match error {
            image::ImageError::Limits(_) => Self::TooComplex,
            _ => Self::Damaged,
        }
    }
}
