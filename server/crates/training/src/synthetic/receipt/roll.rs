//! The paper roll of a till, with one font.

use crate::synthetic::block::{Alignment, Block, Font, Frame};
use crate::synthetic::text::Text;
use crate::synthetic::writer::Writer;

const FONT_SIZE: f32 = 10.0;

pub struct Roll {
    pub font: Font,
    pub frame: Frame,
    is_uppercase: bool,
    /// Empty when the till prints no separator lines.
    rule: Text,
}

impl Roll {
    pub fn choose(writer: &Writer) -> Self {
        let random = &writer.random;
        let font = Font {
            size: FONT_SIZE,
            line_spacing: random.draw(1.05..1.5),
            is_bold: false,
            is_monospace: random.draw_bool(0.7),
        };
        let left = random.choose(&[random.draw(5.0..25.0), random.draw(5.0..120.0)]);
        let width = font.measure_character('0') * random.draw(34.0..50.0);
        Self {
            font,
            frame: Frame {
                left,
                right: left + width,
                alignment: Alignment::Left,
            },
            is_uppercase: random.draw_bool(0.45),
            rule: writer.write_optional("rule", 0.35),
        }
    }

    pub fn print(&self, text: &Text, frame: Frame, scale: f32) -> Block {
        let text = if self.is_uppercase {
            text.to_uppercase()
        } else {
            text.clone()
        };
        Block::create_paragraph(&text, frame, self.font.scale(scale))
    }

    pub fn print_centered(&self, text: &Text, scale: f32) -> Block {
        self.print(text, self.frame.align(Alignment::Center), scale)
    }

    /// Prints `left` and `right` at the two ends of `frame`.
    pub fn print_pair(&self, left: &Text, right: &Text, frame: Frame) -> Block {
        let left_frame = Frame {
            right: frame.right - self.font.measure_text(right) - FONT_SIZE,
            ..frame
        };
        Block::overlay([
            self.print(left, left_frame, 1.0),
            Block::create_line(right, frame.align(Alignment::Right), self.font),
        ])
    }

    pub fn print_separator(&self, writer: &Writer) -> Block {
        if self.rule.is_empty() {
            return Block::create_gap(FONT_SIZE * writer.random.draw(0.0..1.8));
        }
        let count = self.frame.width() / self.font.measure_text(&self.rule);
        Block::create_line(
            &self.rule.to_string().repeat(count as usize).into(),
            self.frame,
            self.font,
        )
    }
}
