//! The rows of one item: its cells, its description and the lines below it.

use rust_decimal::Decimal;

use super::columns::Column;
use super::grid::Grid;
use super::style::Style;
use crate::synthetic::Role;
use crate::synthetic::block::{Block, Font};
use crate::synthetic::items::{Item, compute_share};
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

/// Lines below an item that have numbers and are not items.
#[derive(Clone, Copy, PartialEq)]
enum Supplement {
    Absent,
    /// Labelled parts that sum to the amount.
    Breakdown,
    /// The tax or a discount of this item.
    Remark,
    /// The contents of a bundle, with a quantity and no amount.
    Component,
}

pub struct ItemRows<'a> {
    pub writer: &'a Writer,
    pub style: &'a Style,
    pub grid: Grid,
    pub row_gap: f32,
    shape: RowShape,
    supplement: Supplement,
    detail_probability: f64,
    detail_font: Font,
    has_bold_descriptions: bool,
    has_labelled_factors: bool,
    /// The template of a line above each description, such as its period. Empty for none.
    preface_template: &'static str,
    /// An article code that shares the description's column. Empty for none.
    code_template: &'static str,
}

impl<'a> ItemRows<'a> {
    pub fn choose(writer: &'a Writer, style: &'a Style, grid: Grid) -> Self {
        let random = &writer.random;
        Self {
            writer,
            style,
            has_labelled_factors: [Column::Quantity, Column::UnitPrice]
                .iter()
                .all(|&column| grid.find_frame(column).is_none())
                && random.draw_bool(0.15),
            grid,
            row_gap: style.font.size * random.choose(&[0.0, 0.3, 0.6, 1.0, random.draw(0.2..2.2)]),
            shape: match random.draw(0..100) {
                0..64 => RowShape::Beside(0.0),
                64..82 => RowShape::Beside(0.5),
                82..89 => RowShape::Beside(1.0),
                89..94 => RowShape::Below,
                _ => RowShape::Above,
            },
            supplement: match random.draw(0..100) {
                0..5 => Supplement::Breakdown,
                5..12 => Supplement::Remark,
                12..17 => Supplement::Component,
                _ => Supplement::Absent,
            },
            detail_probability: random.choose(&[0.0, 0.0, 0.3, 0.7, 1.0]),
            detail_font: style.font.scale(random.choose(&[1.0, 1.0, 0.9, 0.8])),
            has_bold_descriptions: random.draw_bool(0.2),
            code_template: if random.draw_bool(0.1) {
                random.choose(&["{sku}\n", "{A1}{d3}{A3} {size}\n", "[{sku}] "])
            } else {
                ""
            },
            preface_template: if random.draw_bool(0.07) {
                random.choose(&["{period}", "{sku_header}: {sku}", "{order_label} {id}"])
            } else {
                ""
            },
        }
    }

    pub fn lay_out_item(&self, index: usize, item: &Item) -> Block {
        let font = self.style.font;
        // Fees and discounts often have only an amount.
        let is_lump_sum = item.quantity == Decimal::ONE && self.writer.random.draw_bool(0.07);
        let (mut leading_cells, mut cells) = (Vec::new(), Vec::new());
        for column in &self.grid.columns {
            let lines = column.cells[index].split('\n');
            let cell = Block::stack(
                lines
                    .iter()
                    .map(|line| Block::create_line(line, column.frame, font)),
            );
            match column.kind {
                Column::Description => {}
                Column::Quantity | Column::Unit | Column::UnitPrice if is_lump_sum => {}
                Column::Position => leading_cells.push(cell),
                _ => cells.push(cell),
            }
        }
        let (leading, description) = (
            Block::overlay(leading_cells),
            self.lay_out_description(index, item),
        );
        let row = match self.shape {
            RowShape::Beside(anchor) => {
                Block::overlay_at(cells.into_iter().chain([leading, description]), anchor)
            }
            RowShape::Below => Block::stack([
                Block::overlay([leading, description]),
                Block::overlay(cells),
            ]),
            RowShape::Above => Block::stack([
                Block::overlay(cells.into_iter().chain([leading])),
                description,
            ]),
        };
        let preface = Block::create_line(
            &self.writer.expand(self.preface_template),
            self.grid.get_frame(Column::Description),
            self.detail_font,
        );
        let minimum_gap = if self.shape == RowShape::Beside(0.0) {
            0.0
        } else {
            font.size * 0.4
        };
        Block::stack([
            preface,
            row,
            self.lay_out_supplement(item),
            Block::create_gap(self.row_gap.max(minimum_gap)),
        ])
    }

    fn lay_out_description(&self, index: usize, item: &Item) -> Block {
        let writer = self.writer;
        let mut frame = self.grid.get_frame(Column::Description);
        if !matches!(self.shape, RowShape::Beside(_)) {
            frame.right = frame.right.max(self.style.frame.slice(0.0, 0.8).right);
        }
        let detail_count = usize::from(writer.random.draw_bool(self.detail_probability));
        let details = writer.write_distinct(
            "item_detail",
            detail_count,
            detail_count * writer.random.choose(&[1, 1, 1, 2, 2, 3, 5]),
        );
        let title = item
            .description
            .clone()
            .with_role(Role::ItemDescription(index));
        let title = writer.expand(self.code_template).append(title);
        let details = Text::join(details, "\n").with_role(Role::ItemDetail(index));
        let details = Text::join(
            [
                self.write_labelled_factors(index, item).unwrap_or_default(),
                details,
            ],
            "\n",
        );
        let title_font = self.style.font.with_bold(self.has_bold_descriptions);
        Block::stack([
            Block::create_paragraph(&title, frame, title_font),
            Block::create_paragraph(&details, frame, self.detail_font),
        ])
    }

    /// Returns lines such as `Quantity: 2`, which stand for the columns that the table lacks.
    fn write_labelled_factors(&self, index: usize, item: &Item) -> Option<Text> {
        let (writer, formats) = (self.writer, &self.writer.formats);
        let lines = [
            (
                "quantity_header",
                formats.format_number(item.quantity, 0),
                Role::ItemQuantity(index),
            ),
            (
                "price_header",
                formats.format_amount(item.unit_price, true),
                Role::ItemUnitPrice(index),
            ),
        ];
        let lines = lines.map(|(key, value, role)| {
            writer
                .write(key)
                .append(": ")
                .append(Text::from(value).with_role(role))
        });
        self.has_labelled_factors.then(|| Text::join(lines, "\n"))
    }

    fn lay_out_supplement(&self, item: &Item) -> Block {
        let (writer, random) = (self.writer, &self.writer.random);
        let write_amount = |amount| {
            Text::from(
                writer
                    .formats
                    .format_amount(amount, self.grid.format.has_currency),
            )
        };
        match self.supplement {
            Supplement::Breakdown => {
                let first = compute_share(item.amount, random.choose(&[100, 100, 80, 35]).into());
                let parts = [first, item.amount - first, Decimal::ZERO, Decimal::ZERO];
                let labels = writer.write_distinct("breakdown_label", 2, 4);
                let lines = labels.iter().zip(parts);
                Block::stack(lines.map(|(label, part)| {
                    self.lay_out_line(label, Column::Amount, &write_amount(part))
                }))
            }
            Supplement::Remark if random.draw_bool(0.7) => {
                let label = writer.write(random.choose(&[
                    "discount_label",
                    "tax_label",
                    "breakdown_label",
                ]));
                let amount = compute_share(
                    item.unit_price,
                    random.choose(&[-10, -3, 7, 20, 110]).into(),
                );
                self.lay_out_line(
                    &label,
                    random.choose(&[Column::UnitPrice, Column::Discount]),
                    &write_amount(amount),
                )
            }
            Supplement::Component if random.draw_bool(0.5) => self.lay_out_line(
                &writer.write("item_goods"),
                Column::Quantity,
                &writer.write("n6"),
            ),
            _ => Block::default(),
        }
    }

    /// Lays out an indented label, with `value` in `column` or, without that column, after it.
    fn lay_out_line(&self, label: &Text, column: Column, value: &Text) -> Block {
        let label_frame = self.grid.get_frame(Column::Description).slice(0.08, 1.0);
        let Some(frame) = self.grid.find_frame(column) else {
            let text = Text::join([label.clone(), value.clone()], ": ");
            return Block::create_paragraph(&text, label_frame, self.detail_font);
        };
        Block::overlay([
            Block::create_line(label, label_frame, self.detail_font),
            Block::create_line(value, frame, self.detail_font),
        ])
    }
}
