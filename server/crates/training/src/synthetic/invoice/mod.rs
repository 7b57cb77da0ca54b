//! Lays out a bill as a full-page invoice.

mod cell_format;
mod charge_panel;
mod closing;
mod columns;
pub mod fields;
mod grid;
mod header;
mod item_rows;
mod item_table;
mod side_tables;
pub mod style;
mod summary;

use super::Role;
use super::bill::Bill;
use super::block::Block;
use super::sheets::Sheets;
use super::writer::Writer;
use grid::Grid;
use header::Header;
use item_rows::ItemRows;
use style::Style;

pub fn lay_out_invoice(writer: &Writer, bill: &Bill) -> Sheets {
    let random = &writer.random;
    let style = Style::choose(random);
    let header = Header::choose(writer, &style, bill);
    let mut sheets = style.create_sheets(random);
    sheets.add_block(header.lay_out());
    for block in list_opening_blocks(writer, &style, bill) {
        sheets.add_block(Block::stack([block, style.create_gap(random)]));
    }
    let is_single_fee =
        bill.items.len() == 1 && bill.taxes.is_empty() && bill.adjustments.is_empty();
    if is_single_fee && random.draw_bool(0.06) {
        writer.set_variable(
            "item",
            bill.items[0]
                .description
                .clone()
                .with_role(Role::ItemDescription(0)),
        );
        sheets.add_block(style.lay_out_text(&writer.write("fee_sentence")));
    } else if bill.items.len() <= charge_panel::MAX_PANEL_ITEM_COUNT && random.draw_bool(0.1) {
        sheets.add_block(charge_panel::lay_out_charge_panel(writer, &style, bill));
    } else {
        add_items_and_totals(writer, &style, bill, &mut sheets);
    }
    closing::add_notes(writer, &style, bill, &mut sheets);
    closing::add_appendix(writer, &style, &mut sheets);
    closing::add_footers(writer, &style, !header.has_vendor_address(), &mut sheets);
    side_tables::add_copy(writer, &mut sheets);
    sheets
}

fn add_items_and_totals(writer: &Writer, style: &Style, bill: &Bill, sheets: &mut Sheets) {
    let random = &writer.random;
    let rows = ItemRows::choose(writer, style, Grid::choose(writer, style, bill));
    let totals = summary::lay_out_summary(writer, style, bill, &rows.grid);
    // Cloud and telecom bills open with their totals, and some do not repeat them.
    let has_opening_totals = random.draw_bool(0.07);
    if has_opening_totals {
        sheets.add_block(Block::stack([totals.clone(), style.create_gap(random)]));
        if random.draw_bool(0.4) {
            sheets.start_page();
        }
    }
    item_table::add_item_table(&rows, &bill.items, sheets);
    let mut blocks = vec![side_tables::lay_out_side_table(writer, style, bill)];
    if !has_opening_totals || random.draw_bool(0.5) {
        blocks.insert(usize::from(random.draw_bool(0.25)), totals);
    }
    blocks.into_iter().for_each(|block| sheets.add_block(block));
}

/// Returns the blocks between the header and the item table.
fn list_opening_blocks(writer: &Writer, style: &Style, bill: &Bill) -> Vec<Block> {
    let random = &writer.random;
    let mut blocks = Vec::new();
    if !bill.is_credit_note && random.draw_bool(0.12) {
        let sentence = writer.write(if bill.is_paid {
            "paid_sentence"
        } else {
            "amount_sentence"
        });
        let font = style.font.scale(random.draw(1.0..1.6)).with_bold(true);
        blocks.push(Block::create_paragraph(&sentence, style.frame, font));
    }
    if !bill.is_credit_note && !bill.is_paid && random.draw_bool(0.08) {
        blocks.push(summary::lay_out_account_summary(writer, style, bill));
    }
    if random.draw_bool(0.25) {
        blocks.push(style.lay_out_text(
            &writer.expand(random.choose(&["{greeting}\n{introduction}", "{introduction}"])),
        ));
    }
    blocks
}
