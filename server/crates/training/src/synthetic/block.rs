//! Words laid out in a strip of a page. Horizontal positions are final; vertical ones are relative
//! to the block's top.

use tallyfold_document::Rect;

use super::Role;
use super::text::Text;

#[derive(Clone, Copy)]
pub struct Font {
    pub size: f32,
    /// The distance between baselines, in multiples of `size`.
    pub line_spacing: f32,
    pub is_bold: bool,
    pub is_monospace: bool,
}

impl Font {
    pub fn scale(self, factor: f32) -> Self {
        Self {
            size: self.size * factor,
            ..self
        }
    }

    pub fn with_bold(self, is_bold: bool) -> Self {
        Self { is_bold, ..self }
    }

    pub fn measure_text(&self, text: &Text) -> f32 {
        text.list_characters()
            .map(|character| self.measure_character(character))
            .sum()
    }

    pub fn measure_character(&self, character: char) -> f32 {
        let em_width = match character {
            _ if self.is_monospace => 0.6,
            ' ' | '.' | ',' | ':' | '\'' | 'i' | 'l' | 'j' | 'I' | '/' => 0.27,
            'f' | 't' | 'r' | '-' | '(' | ')' => 0.33,
            'm' | 'w' | 'M' | 'W' | '%' | '@' => 0.83,
            _ if character.is_uppercase() => 0.66,
            _ => 0.54,
        };
        em_width * self.size
    }
}

#[derive(Clone, Copy, PartialEq)]
pub enum Alignment {
    Left,
    Center,
    Right,
}

/// A horizontal range that text is aligned in and wrapped to.
#[derive(Clone, Copy)]
pub struct Frame {
    pub left: f32,
    pub right: f32,
    pub alignment: Alignment,
}

impl Frame {
    pub fn width(&self) -> f32 {
        self.right - self.left
    }

    pub fn align(self, alignment: Alignment) -> Self {
        Self { alignment, ..self }
    }

    /// Returns the part between two fractions of the width.
    pub fn slice(self, start: f32, end: f32) -> Self {
        Self {
            left: self.left + start * self.width(),
            right: self.left + end * self.width(),
            ..self
        }
    }

    /// Returns the column `index` of `count` equal columns, without a narrow gutter.
    pub fn divide(self, index: usize, count: usize) -> Self {
        self.slice(
            index as f32 / count as f32,
            (index as f32 + 0.94) / count as f32,
        )
    }
}

#[derive(Clone)]
pub struct PlacedWord {
    pub text: String,
    pub bounds: Rect,
    pub is_bold: bool,
    pub role: Option<Role>,
}

#[derive(Clone, Default)]
pub struct Block {
    pub words: Vec<PlacedWord>,
    pub height: f32,
}

impl Block {
    pub fn create_gap(height: f32) -> Self {
        Self {
            words: Vec::new(),
            height,
        }
    }

    /// Lays out `text`, starting a new line at `\n` and at the frame's width.
    pub fn create_paragraph(text: &Text, frame: Frame, font: Font) -> Self {
        let lines = text
            .split('\n')
            .into_iter()
            .flat_map(|line| wrap_line(&line, frame, font));
        Self::stack(lines.map(|line| Self::create_line(&line, frame, font)))
    }

    /// Lays out `text` without wrapping.
    pub fn create_line(text: &Text, frame: Frame, font: Font) -> Self {
        if text.is_empty() {
            return Self::default();
        }
        let free_width = frame.width() - font.measure_text(text);
        let mut left = match frame.alignment {
            Alignment::Left => frame.left,
            Alignment::Center => frame.left + free_width / 2.0,
            Alignment::Right => frame.left + free_width,
        };
        let mut block = Self::create_gap(font.size * font.line_spacing);
        for word in text.split(' ') {
            let right = left + font.measure_text(&word);
            block.words.push(PlacedWord {
                text: word.to_string(),
                bounds: Rect {
                    left,
                    top: 0.0,
                    right,
                    bottom: font.size,
                },
                is_bold: font.is_bold,
                role: word.find_role(),
            });
            left = right + font.measure_character(' ');
        }
        block
    }

    /// Puts each block below the previous one.
    pub fn stack(blocks: impl IntoIterator<Item = Block>) -> Self {
        let mut stacked = Self::default();
        for block in blocks {
            let moved = block.move_down(stacked.height);
            stacked.height = moved.height;
            stacked.words.extend(moved.words);
        }
        stacked
    }

    /// Puts blocks side by side, aligned at their tops.
    pub fn overlay(blocks: impl IntoIterator<Item = Block>) -> Self {
        Self::overlay_at(blocks, 0.0)
    }

    /// Puts blocks side by side. `anchor` is 0 to align tops, 0.5 for centers and 1 for bottoms.
    pub fn overlay_at(blocks: impl IntoIterator<Item = Block>, anchor: f32) -> Self {
        let blocks: Vec<Block> = blocks.into_iter().collect();
        let height = blocks.iter().map(|block| block.height).fold(0.0, f32::max);
        let words = blocks.into_iter().flat_map(|block| {
            let offset = (height - block.height) * anchor;
            block.move_down(offset).words
        });
        Self {
            words: words.collect(),
            height,
        }
    }

    pub fn move_down(mut self, offset: f32) -> Self {
        for word in &mut self.words {
            word.bounds.top += offset;
            word.bounds.bottom += offset;
        }
        self.height += offset;
        self
    }
}

fn wrap_line(line: &Text, frame: Frame, font: Font) -> Vec<Text> {
    let mut lines: Vec<Text> = Vec::new();
    for word in line.split(' ') {
        let added_width = font.measure_character(' ') + font.measure_text(&word);
        match lines.pop_if(|last| font.measure_text(last) + added_width <= frame.width() + 0.01) {
            Some(last) => lines.push(last.append(" ").append(word)),
            None => lines.push(word),
        }
    }
    lines
}
