//! The cells of an item table, fitted to the page width.

use super::cell_format::CellFormat;
use super::columns::{Column, choose_columns};
use super::style::Style;
use crate::synthetic::bill::Bill;
use crate::synthetic::block::{Alignment, Font, Frame};
use crate::synthetic::text::Text;
use crate::synthetic::writer::Writer;

/// In multiples of the font size.
const MINIMUM_DESCRIPTION_WIDTH: f32 = 8.0;

pub struct GridColumn {
    pub kind: Column,
    pub header: Text,
    /// One for each item.
    pub cells: Vec<Text>,
    pub frame: Frame,
}

pub struct Grid {
    pub columns: Vec<GridColumn>,
    pub format: CellFormat,
}

impl Grid {
    pub fn choose(writer: &Writer, style: &Style, bill: &Bill) -> Self {
        let kinds = choose_columns(writer, bill);
        let format = CellFormat::choose(writer, &kinds);
        let mut columns: Vec<GridColumn> = (kinds.iter())
            .map(|&kind| GridColumn {
                kind,
                header: style.format_heading(format.write_header(writer, kind, &kinds)),
                cells: (bill.items.iter().enumerate())
                    .map(|(index, item)| format.write_cell(writer, kind, index, item))
                    .collect(),
                frame: style.frame,
            })
            .collect();
        while compute_free_width(&columns, style) < 0.0 {
            match columns.iter().position(|column| column.kind.is_optional()) {
                Some(index) => columns.remove(index),
                None => break,
            };
        }
        assign_frames(writer, style, &mut columns);
        Self { columns, format }
    }

    pub fn find_frame(&self, kind: Column) -> Option<Frame> {
        let column = self.columns.iter().find(|column| column.kind == kind)?;
        Some(column.frame)
    }

    pub fn get_frame(&self, kind: Column) -> Frame {
        self.find_frame(kind).expect("every table has this column")
    }
}

fn measure_column(column: &GridColumn, font: Font) -> f32 {
    if column.kind == Column::Description {
        return font.size * MINIMUM_DESCRIPTION_WIDTH;
    }
    let header_words = column.header.split(' ');
    let texts = column
        .cells
        .iter()
        .flat_map(|cell| cell.split('\n'))
        .chain(header_words);
    texts
        .map(|text| font.measure_text(&text))
        .fold(0.0, f32::max)
}

/// Returns the width that remains with the narrowest columns and gutters.
fn compute_free_width(columns: &[GridColumn], style: &Style) -> f32 {
    let widths = columns
        .iter()
        .map(|column| measure_column(column, style.font) + style.font.size * 0.8);
    style.frame.width() - widths.sum::<f32>()
}

fn assign_frames(writer: &Writer, style: &Style, columns: &mut [GridColumn]) {
    let random = &writer.random;
    // Some tables are narrower than the page.
    let free_width = compute_free_width(columns, style).max(0.0)
        * if random.draw_bool(0.1) {
            random.draw(0.2..0.8)
        } else {
            1.0
        };
    let padding = (free_width * random.draw(0.1..0.95) / columns.len() as f32).min(60.0);
    let number_alignment = random.choose(&[
        Alignment::Right,
        Alignment::Right,
        Alignment::Right,
        Alignment::Right,
        Alignment::Left,
        Alignment::Center,
    ]);
    let description_padding = free_width - padding * (columns.len() - 1) as f32;
    let mut left = style.frame.left;
    for column in columns {
        let is_description = column.kind == Column::Description;
        let right = left
            + measure_column(column, style.font)
            + if is_description {
                description_padding
            } else {
                padding
            };
        let alignment = match column.kind {
            Column::Quantity if random.draw_bool(0.3) => Alignment::Center,
            kind if kind.is_numeric() => number_alignment,
            _ => Alignment::Left,
        };
        column.frame = Frame {
            left,
            right,
            alignment,
        };
        left = right + style.font.size * 0.8;
    }
}
