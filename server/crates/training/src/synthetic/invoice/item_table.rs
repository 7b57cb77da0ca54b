//! The item table: rows, details, sections and page breaks.

use rust_decimal::Decimal;

use super::columns::Column;
use super::grid::Grid;
use super::style::Style;
use crate::synthetic::Role;
use crate::synthetic::bill::Bill;
use crate::synthetic::block::{Alignment, Block, Font, Frame};
use crate::synthetic::items::compute_share;
use crate::synthetic::sheets::Sheets;
use crate::synthetic::text::Text;
use crate::synthetic::writer::Writer;

/// Where an item's numbers are, relative to its description.
#[derive(Clone, Copy, PartialEq)]
enum RowShape {
    /// Beside it, at this fraction of its height.
    Beside(f32),
    Below,
    Above,
}

pub struct ItemTable<'a> {
    writer: &'a Writer,
    style: &'a Style,
    bill: &'a Bill,
    pub grid: Grid,
    shape: RowShape,
    row_gap: f32,
    detail_probability: f64,
    detail_font: Font,
    has_bold_descriptions: bool,
    /// Whether each item is followed by the parts of its amount, which are not items.
    has_breakdowns: bool,
}

impl<'a> ItemTable<'a> {
    pub fn choose(writer: &'a Writer, style: &'a Style, bill: &'a Bill) -> Self {
        let random = &writer.random;
        Self {
            writer,
            style,
            bill,
            grid: Grid::choose(writer, style, bill),
            shape: match random.draw(0..100) {
                0..70 => RowShape::Beside(0.0),
                70..84 => RowShape::Beside(0.5),
                84..90 => RowShape::Beside(1.0),
                90..95 => RowShape::Below,
                _ => RowShape::Above,
            },
            row_gap: style.font.size * random.choose(&[0.0, 0.3, 0.6, 1.0, random.draw(0.2..2.2)]),
            detail_probability: random.choose(&[0.0, 0.0, 0.3, 0.7, 1.0]),
            detail_font: style.font.scale(random.choose(&[1.0, 1.0, 0.9, 0.8])),
            has_bold_descriptions: random.draw_bool(0.2),
            has_breakdowns: random.draw_bool(0.04),
        }
    }

    pub fn add_to(&self, sheets: &mut Sheets) {
        let (writer, items) = (self.writer, &self.bill.items);
        let random = &writer.random;
        let header = self.lay_out_header();
        let carried_label = writer.write_optional("carried_label", 0.5);
        let section_size = if random.draw_bool(0.13) {
            random.draw(1..=4)
        } else {
            usize::MAX
        };
        let has_sections = section_size < items.len();
        let has_section_sums = random.draw_bool(0.6);
        let mut running_sum = Decimal::ZERO;
        sheets.add_block(header.clone());
        for (section_index, section) in items.chunks(section_size).enumerate() {
            let section_sum = section.iter().map(|item| item.amount).sum();
            if has_sections {
                let heading_sum =
                    (!has_section_sums && random.draw_bool(0.4)).then_some(section_sum);
                sheets.add_block(self.lay_out_sum_row(&writer.write("section"), heading_sum));
            }
            for (offset, item) in section.iter().enumerate() {
                let row = self.lay_out_item(section_index * section_size + offset);
                if !sheets.has_room(row.height + self.style.font.size * 5.0) {
                    self.break_page(sheets, &header, &carried_label, running_sum);
                }
                sheets.add_block(row);
                running_sum += item.amount;
            }
            if has_sections && has_section_sums {
                sheets.add_block(
                    self.lay_out_sum_row(&writer.write("section_sum_label"), Some(section_sum)),
                );
            }
        }
        if random.draw_bool(0.04) {
            sheets.add_block(self.lay_out_unused_rows());
        }
    }

    fn break_page(&self, sheets: &mut Sheets, header: &Block, carried_label: &Text, sum: Decimal) {
        let random = &self.writer.random;
        let carried =
            self.lay_out_sum_row(carried_label, (!carried_label.is_empty()).then_some(sum));
        if sheets.has_room(carried.height) {
            sheets.add_block(carried.clone());
        }
        sheets.start_page();
        if random.draw_bool(0.6) {
            sheets.add_block(
                self.style
                    .lay_out_text(&self.writer.expand("{vendor}\n{dated_title}")),
            );
            sheets.add_block(self.style.create_gap(random));
        }
        if random.draw_bool(0.75) {
            sheets.add_block(header.clone());
        }
        sheets.add_block(carried);
    }

    fn lay_out_header(&self) -> Block {
        let random = &self.writer.random;
        if random.draw_bool(if self.grid.columns.len() <= 3 {
            0.2
        } else {
            0.03
        }) {
            return Block::default();
        }
        let alignment = random.choose(&[
            None,
            None,
            None,
            None,
            Some(Alignment::Center),
            Some(Alignment::Left),
        ]);
        let cells = self.grid.columns.iter().map(|column| {
            let frame = column
                .frame
                .align(alignment.unwrap_or(column.frame.alignment));
            Block::create_paragraph(&column.header, frame, self.style.get_label_font())
        });
        let gap = Block::create_gap(self.style.font.size * random.draw(0.1..1.4));
        Block::stack([
            Block::overlay_at(cells, random.choose(&[0.0, 0.5, 1.0])),
            gap,
        ])
    }

    fn lay_out_item(&self, index: usize) -> Block {
        let font = self.style.font;
        let random = &self.writer.random;
        // Fees and discounts often have only an amount.
        let is_lump_sum = self.bill.items[index].quantity == Decimal::ONE && random.draw_bool(0.07);
        let (mut leading_cells, mut cells) = (Vec::new(), Vec::new());
        let mut description = Block::default();
        for column in &self.grid.columns {
            let cell = Block::create_line(&column.cells[index], column.frame, font);
            match column.kind {
                Column::Description => {
                    description = self.lay_out_description(index, &column.cells[index])
                }
                Column::Quantity | Column::Unit | Column::UnitPrice if is_lump_sum => {}
                Column::Position => leading_cells.push(cell),
                _ => cells.push(cell),
            }
        }
        let (leading, numbers) = (Block::overlay(leading_cells), Block::overlay(cells));
        let row = match self.shape {
            RowShape::Beside(anchor) => Block::overlay_at([leading, description, numbers], anchor),
            RowShape::Below => Block::stack([Block::overlay([leading, description]), numbers]),
            RowShape::Above => Block::stack([Block::overlay([leading, numbers]), description]),
        };
        let minimum_gap = if self.shape == RowShape::Beside(0.0) {
            0.0
        } else {
            font.size * 0.4
        };
        Block::stack([
            row,
            self.lay_out_breakdown(index),
            Block::create_gap(self.row_gap.max(minimum_gap)),
        ])
    }

    fn lay_out_description(&self, index: usize, title: &Text) -> Block {
        let writer = self.writer;
        let mut frame = self.grid.get_frame(Column::Description);
        if !matches!(self.shape, RowShape::Beside(_)) {
            frame.right = frame.right.max(self.style.frame.slice(0.0, 0.8).right);
        }
        let detail_count = usize::from(writer.random.draw_bool(self.detail_probability));
        let details = writer.write_distinct(
            "item_detail",
            detail_count,
            detail_count * writer.random.draw(1..=4),
        );
        let details = Text::join(details, "\n").with_role(Role::ItemDescription(index));
        Block::stack([
            Block::create_paragraph(
                title,
                frame,
                self.style.font.with_bold(self.has_bold_descriptions),
            ),
            Block::create_paragraph(&details, frame, self.detail_font),
        ])
    }

    fn lay_out_breakdown(&self, index: usize) -> Block {
        if !self.has_breakdowns {
            return Block::default();
        }
        let amount = self.bill.items[index].amount;
        let first_part = compute_share(
            amount,
            self.writer.random.choose(&[100, 100, 80, 35]).into(),
        );
        let labels = self.writer.write_distinct("breakdown_label", 2, 2);
        let label_frame = self.grid.get_frame(Column::Description).slice(0.08, 1.0);
        Block::stack(
            labels
                .iter()
                .zip([first_part, amount - first_part])
                .map(|(label, part)| {
                    Block::overlay([
                        Block::create_line(label, label_frame, self.detail_font),
                        self.lay_out_amount(part, self.detail_font),
                    ])
                }),
        )
    }

    fn lay_out_amount(&self, amount: Decimal, font: Font) -> Block {
        let text = self
            .writer
            .formats
            .format_amount(amount, self.grid.format.has_currency);
        Block::create_line(&text.into(), self.grid.get_frame(Column::Amount), font)
    }

    /// Lays out a section heading, a section sum or a carried-forward row.
    fn lay_out_sum_row(&self, label: &Text, amount: Option<Decimal>) -> Block {
        let font = self.style.get_label_font();
        let right = self.grid.get_frame(Column::Amount).left - font.size;
        let is_right_aligned = amount.is_some() && self.writer.random.draw_bool(0.3);
        let alignment = if is_right_aligned {
            Alignment::Right
        } else {
            Alignment::Left
        };
        let frame = Frame {
            right,
            alignment,
            ..self.grid.get_frame(Column::Description)
        };
        let amount = amount
            .map(|amount| self.lay_out_amount(amount, font))
            .unwrap_or_default();
        let row = Block::overlay([Block::create_line(label, frame, font), amount]);
        Block::stack([row, Block::create_gap(self.row_gap)])
    }

    /// Lays out the rows of a spreadsheet template that hold only a zero.
    fn lay_out_unused_rows(&self) -> Block {
        let row = Block::stack([
            self.lay_out_amount(Decimal::ZERO, self.style.font),
            Block::create_gap(self.row_gap),
        ]);
        Block::stack(vec![row; self.writer.random.draw(1..7)])
    }
}
