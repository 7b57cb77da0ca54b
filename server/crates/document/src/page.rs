//! The output of reading: pages of positioned words.

use serde::{Deserialize, Serialize};

/// An axis-aligned rectangle. The origin is the top-left corner and `y` grows downward.
#[derive(Debug, Clone, Copy, Default, PartialEq, Serialize, Deserialize)]
pub struct Rect {
    pub left: f32,
    pub top: f32,
    pub right: f32,
    pub bottom: f32,
}

impl Rect {
    pub fn width(&self) -> f32 {
        self.right - self.left
    }

    pub fn height(&self) -> f32 {
        self.bottom - self.top
    }

    pub fn center_x(&self) -> f32 {
        (self.left + self.right) / 2.0
    }

    pub fn center_y(&self) -> f32 {
        (self.top + self.bottom) / 2.0
    }

    /// Returns the smallest rectangle that contains `self` and `other`.
    pub fn union(&self, other: &Rect) -> Rect {
        Rect {
            left: self.left.min(other.left),
            top: self.top.min(other.top),
            right: self.right.max(other.right),
            bottom: self.bottom.max(other.bottom),
        }
    }
}

/// A run of characters without whitespace.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
pub struct Word {
    pub text: String,
    /// Position in page units, with rotation, skew and perspective removed, so that the words of
    /// one printed row share a vertical position. The height approximates the font size.
    pub bounds: Rect,
    /// Position on the rendered page image, as fractions of its width and height.
    pub image_bounds: Rect,
    /// Always `false` for words that OCR read.
    pub is_bold: bool,
    /// Recognition confidence from 0 to 1; 1 for a text layer.
    pub confidence: f32,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
pub enum TextSource {
    TextLayer,
    Ocr,
}

/// One upright page. Units are points for a PDF text layer and pixels for OCR.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
pub struct Page {
    pub width: f32,
    pub height: f32,
    pub source: TextSource,
    /// In no particular order.
    pub words: Vec<Word>,
}

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize)]
pub struct Document {
    pub pages: Vec<Page>,
    /// The XML attachments of a PDF, which can hold a Factur-X, ZUGFeRD or XRechnung invoice.
    pub embedded_xml: Vec<String>,
}
