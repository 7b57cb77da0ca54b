//! Lays out a bill as a full-page invoice.

mod closing;
mod columns;
pub mod fields;
mod grid;
mod header;
mod item_table;
pub mod style;
mod summary;

use super::Role;
use super::bill::Bill;
use super::block::Block;
use super::sheets::Sheets;
use super::writer::Writer;
use header::Header;
use item_table::ItemTable;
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
    } else {
        let table = ItemTable::choose(writer, &style, bill);
        table.add_to(&mut sheets);
        sheets.add_block(summary::lay_out_summary(writer, &style, bill, &table.grid));
    }
    closing::add_notes(writer, &style, bill, &mut sheets);
    closing::add_appendix(writer, &style, &mut sheets);
    closing::add_footers(writer, &style, !header.has_vendor_address(), &mut sheets);
    sheets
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
