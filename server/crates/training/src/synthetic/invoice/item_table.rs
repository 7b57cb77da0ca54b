//! The item table: header, sections and page breaks.

use rust_decimal::Decimal;

use super::columns::Column;
use super::item_rows::ItemRows;
use crate::synthetic::block::{Alignment, Block, Frame};
use crate::synthetic::items::Item;
use crate::synthetic::sheets::Sheets;
use crate::synthetic::text::Text;

pub fn add_item_table(rows: &ItemRows, items: &[Item], sheets: &mut Sheets) {
    let (writer, random) = (rows.writer, &rows.writer.random);
    let header = lay_out_header(rows);
    let carried_label = writer.write_optional("carried_label", 0.5);
    let section_size = if random.draw_bool(0.2) {
        random.draw(1..=4)
    } else {
        items.len()
    };
    let has_sections = section_size < items.len() || random.draw_bool(0.05);
    let (has_section_sums, has_heading_sums) =
        random.choose(&[(true, false), (true, false), (false, false), (false, true)]);
    let repeats_header = random.draw_bool(0.25);
    let mut running_sum = Decimal::ZERO;
    for (section_index, section) in items.chunks(section_size).enumerate() {
        let section_sum = section.iter().map(|item| item.amount).sum();
        if section_index == 0 || repeats_header {
            sheets.add_block(header.clone());
        }
        let heading = writer.write("section");
        if has_sections {
            sheets.add_block(lay_out_sum_row(
                rows,
                &heading,
                has_heading_sums.then_some(section_sum),
            ));
        }
        for (offset, item) in section.iter().enumerate() {
            let row = rows.lay_out_item(section_index * section_size + offset, item);
            if !sheets.has_room(row.height + rows.style.font.size * 5.0) {
                let carried_sum = (!carried_label.is_empty()).then_some(running_sum);
                break_page(
                    rows,
                    sheets,
                    &header,
                    lay_out_sum_row(rows, &carried_label, carried_sum),
                );
            }
            sheets.add_block(row);
            running_sum += item.amount;
        }
        if has_sections && has_section_sums {
            let named = Text::join([writer.write("rounded_total_label"), heading], " ");
            let label = random.choose(&[writer.write("section_sum_label"), named]);
            sheets.add_block(lay_out_sum_row(rows, &label, Some(section_sum)));
        }
    }
    if items.iter().all(|item| item.tax_rate.is_zero()) && random.draw_bool(0.12) {
        writer.set_variable("tax_base", writer.formats.format_amount(running_sum, false));
        let label = writer.write(random.choose(&["tax_rate_label", "exemption"]));
        sheets.add_block(lay_out_sum_row(rows, &label, Some(Decimal::ZERO)));
    }
    if random.draw_bool(0.04) {
        // A spreadsheet template prints a zero in each unused row.
        let row = lay_out_sum_row(rows, &Text::default(), Some(Decimal::ZERO));
        sheets.add_block(Block::stack(vec![row; random.draw(1..7)]));
    }
}

fn break_page(rows: &ItemRows, sheets: &mut Sheets, header: &Block, carried_row: Block) {
    let (writer, random) = (rows.writer, &rows.writer.random);
    if sheets.has_room(carried_row.height) {
        sheets.add_block(carried_row.clone());
    }
    sheets.start_page();
    if random.draw_bool(0.6) {
        sheets.add_block(
            rows.style
                .lay_out_text(&writer.expand("{vendor}\n{dated_title}")),
        );
        sheets.add_block(rows.style.create_gap(random));
    }
    if random.draw_bool(0.75) {
        sheets.add_block(header.clone());
    }
    sheets.add_block(carried_row);
}

fn lay_out_header(rows: &ItemRows) -> Block {
    let (random, columns) = (&rows.writer.random, &rows.grid.columns);
    if random.draw_bool(if columns.len() <= 3 { 0.25 } else { 0.05 }) {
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
    let cells = columns.iter().map(|column| {
        let frame = column
            .frame
            .align(alignment.unwrap_or(column.frame.alignment));
        Block::create_paragraph(&column.header, frame, rows.style.get_label_font())
    });
    let gap = Block::create_gap(rows.style.font.size * random.draw(0.1..1.4));
    Block::stack([
        Block::overlay_at(cells, random.choose(&[0.0, 0.5, 1.0])),
        gap,
    ])
}

/// Lays out a section heading, a section sum or a carried-forward row.
fn lay_out_sum_row(rows: &ItemRows, label: &Text, amount: Option<Decimal>) -> Block {
    let (writer, font) = (rows.writer, rows.style.get_label_font());
    let amount_frame = rows.grid.get_frame(Column::Amount);
    let is_right_aligned = amount.is_some() && writer.random.draw_bool(0.3);
    let frame = Frame {
        right: amount_frame.left - font.size,
        alignment: if is_right_aligned {
            Alignment::Right
        } else {
            Alignment::Left
        },
        ..rows.grid.get_frame(Column::Description)
    };
    let amount = amount.map(|amount| {
        writer
            .formats
            .format_amount(amount, rows.grid.format.has_currency)
    });
    let row = Block::overlay([
        Block::create_line(label, frame, font),
        Block::create_line(&amount.unwrap_or_default().into(), amount_frame, font),
    ]);
    Block::stack([row, Block::create_gap(rows.row_gap)])
}
