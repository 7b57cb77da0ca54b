//! Blocks distributed over pages.

use super::block::Block;

pub struct Sheets {
    pub width: f32,
    pub height: f32,
    pub top_margin: f32,
    pub bottom_margin: f32,
    /// Each block starts at the top edge of its page.
    pub pages: Vec<Block>,
}

impl Sheets {
    /// Creates sheets that are as tall as the tallest of `pages`.
    pub fn fit_pages(width: f32, pages: Vec<Block>) -> Self {
        Self {
            width,
            height: pages.iter().map(|page| page.height).fold(0.0, f32::max),
            top_margin: 0.0,
            bottom_margin: 0.0,
            pages,
        }
    }

    pub fn start_page(&mut self) {
        self.pages.push(Block::create_gap(self.top_margin));
    }

    pub fn has_room(&self, height: f32) -> bool {
        let limit = self.height - self.bottom_margin;
        self.pages
            .last()
            .is_some_and(|page| page.height + height <= limit)
    }

    /// Adds `block` to the last page, or to a new page if it does not fit.
    pub fn add_block(&mut self, block: Block) {
        if !self.has_room(block.height) {
            self.start_page();
        }
        if let Some(page) = self.pages.last_mut() {
            *page = Block::stack([std::mem::take(page), block]);
        }
    }
}
