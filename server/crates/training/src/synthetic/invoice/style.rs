//! The typography that one invoice uses throughout.

use crate::synthetic::block::{Alignment, Block, Font, Frame};
use crate::synthetic::random::Random;
use crate::synthetic::sheets::Sheets;
use crate::synthetic::text::Text;

const PAGE_SIZES: [(f32, f32); 3] = [(595.0, 842.0), (595.0, 842.0), (612.0, 792.0)];
const LANDSCAPE_SIZE: (f32, f32) = (842.0, 595.0);

pub struct Style {
    pub font: Font,
    /// The area between the side margins.
    pub frame: Frame,
    page_size: (f32, f32),
    label_suffix: &'static str,
    has_uppercase_labels: bool,
    pub has_bold_labels: bool,
}

impl Style {
    pub fn choose(random: &Random) -> Self {
        let is_landscape = random.draw_bool(0.03);
        let page_size = if is_landscape {
            LANDSCAPE_SIZE
        } else {
            random.choose(&PAGE_SIZES)
        };
        let is_monospace = random.draw_bool(0.06);
        Self {
            font: Font {
                size: random.draw(7.5..if is_monospace { 9.0 } else { 11.0 }),
                line_spacing: random.draw(1.12..1.6),
                is_bold: false,
                is_monospace,
            },
            frame: Frame {
                left: random.draw(22.0..75.0),
                right: page_size.0 - random.draw(22.0..65.0),
                alignment: Alignment::Left,
            },
            page_size,
            label_suffix: random.choose(&["", "", "", ":", ":", ":", " :"]),
            has_uppercase_labels: random.draw_bool(0.17),
            has_bold_labels: random.draw_bool(0.55),
        }
    }

    pub fn create_sheets(&self, random: &Random) -> Sheets {
        Sheets {
            width: self.page_size.0,
            height: self.page_size.1,
            top_margin: random.draw(22.0..75.0),
            bottom_margin: random.choose(&[100.0, 100.0, 120.0, 220.0]),
            pages: Vec::new(),
        }
    }

    pub fn get_label_font(&self) -> Font {
        self.font.with_bold(self.has_bold_labels)
    }

    pub fn format_heading(&self, text: Text) -> Text {
        if self.has_uppercase_labels {
            text.to_uppercase()
        } else {
            text
        }
    }

    pub fn format_label(&self, text: Text) -> Text {
        if text.is_empty() {
            return text;
        }
        self.format_heading(text).append(self.label_suffix)
    }

    pub fn lay_out_text(&self, text: &Text) -> Block {
        Block::create_paragraph(text, self.frame, self.font)
    }

    pub fn create_gap(&self, random: &Random) -> Block {
        Block::create_gap(self.font.size * random.draw(0.6..3.2))
    }
}
