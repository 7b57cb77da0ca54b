//! The totals, payment and tax summary of a till receipt.

use rust_decimal::Decimal;

use super::roll::Roll;
use crate::synthetic::Role;
use crate::synthetic::bill::Bill;
use crate::synthetic::block::{Alignment, Block, Frame};
use crate::synthetic::items::compute_share;
use crate::synthetic::tax_rows::{SummaryRow, lay_out_tax_table, list_tax_rows};
use crate::synthetic::text::Text;
use crate::synthetic::writer::Writer;

pub fn print_totals(writer: &Writer, roll: &Roll, bill: &Bill, frame: Frame) -> Block {
    let random = &writer.random;
    let has_tax_table =
        !bill.taxes.is_empty() && random.draw_bool(if bill.is_tax_included { 0.6 } else { 0.15 });
    let mut rows = list_total_rows(writer, bill);
    let mut payment_rows = list_payment_rows(writer, bill);
    if bill.is_tax_included && (!has_tax_table || random.draw_bool(0.25)) {
        let tax_rows = list_tax_rows(writer, bill);
        if random.draw_bool(0.5) {
            rows.extend(tax_rows)
        } else {
            payment_rows.extend(tax_rows)
        }
    }
    let label_frame = frame
        .slice(random.choose(&[0.0, 0.0, 0.0, 0.15, 0.3]), 1.0)
        .align(random.choose(&[Alignment::Left, Alignment::Left, Alignment::Right]));
    let suffix = random.choose(&["", "", ":", " :"]);
    let has_currency = random.draw_bool(0.3);
    let total_has_currency =
        has_currency || writer.formats.is_currency_foreign || random.draw_bool(0.25);
    let total_scale = random.choose(&[1.0, 1.0, 1.25]);
    let print_row = |row: &SummaryRow| {
        let is_total = row.role == Some(Role::Total);
        let amount = row.format_amount(
            writer,
            if is_total {
                total_has_currency
            } else {
                has_currency
            },
        );
        let font = roll.font.scale(if is_total { total_scale } else { 1.0 });
        let amount_width = font.measure_text(&amount).max(frame.width() * 0.2) + font.size;
        let label_frame = Frame {
            right: frame.right - amount_width,
            ..label_frame
        };
        Block::overlay_at(
            [
                roll.print(
                    &row.label.clone().append(suffix),
                    label_frame,
                    font.size / roll.font.size,
                ),
                Block::create_line(&amount, frame.align(Alignment::Right), font),
            ],
            1.0,
        )
    };
    let count = Text::join(
        [
            writer.write("item_count_label"),
            bill.items.len().to_string().into(),
        ],
        ": ",
    );
    let mut blocks = vec![
        Block::stack(rows.iter().map(print_row)),
        Block::stack(payment_rows.iter().map(print_row)),
    ];
    if has_tax_table {
        let table = lay_out_tax_table(writer, bill, roll.frame, roll.font);
        blocks.insert(
            random.choose(&[1, 2, 2, 2]),
            Block::stack([roll.print_separator(writer), table]),
        );
    }
    if random.draw_bool(0.3) {
        blocks.insert(
            random.draw(0..=blocks.len()),
            roll.print(&count, frame, 1.0),
        );
    }
    Block::stack(blocks)
}

fn list_total_rows(writer: &Writer, bill: &Bill) -> Vec<SummaryRow> {
    let random = &writer.random;
    let total = bill.compute_total();
    let mut rows = Vec::new();
    if random.draw_bool(if total == bill.sum_items() { 0.35 } else { 0.9 }) {
        let key = if bill.is_tax_included {
            "unrounded_total_label"
        } else {
            "subtotal_label"
        };
        rows.push(SummaryRow::new(
            writer.write(key),
            bill.sum_items(),
            Role::Subtotal,
        ));
    }
    if bill.is_tax_included && bill.taxes.len() > 1 && random.draw_bool(0.2) {
        rows.extend(bill.taxes.iter().map(|tax| {
            let label = writer
                .write("unrounded_total_label")
                .append(format!(" {}%", tax.rate));
            SummaryRow::new(label, tax.net_amount + tax.amount, None)
        }));
    }
    let (rounding, others): (Vec<_>, Vec<_>) = bill
        .adjustments
        .iter()
        .partition(|row| row.label_key == "rounding_label");
    rows.extend(
        others
            .iter()
            .map(|row| SummaryRow::new(row.label.clone(), row.amount, Role::Adjustment)),
    );
    if !bill.is_tax_included {
        rows.extend(list_tax_rows(writer, bill));
    }
    let mut total_key = "receipt_total_label";
    if let Some(row) = rounding.first() {
        if random.draw_bool(0.6) {
            rows.push(SummaryRow::new(
                writer.write("unrounded_total_label"),
                total - row.amount,
                None,
            ));
            total_key = "rounded_total_label";
        }
        rows.push(SummaryRow::new(
            row.label.clone(),
            row.amount,
            Role::Adjustment,
        ));
    }
    rows.push(SummaryRow::new(writer.write(total_key), total, Role::Total));
    rows
}

fn list_payment_rows(writer: &Writer, bill: &Bill) -> Vec<SummaryRow> {
    let random = &writer.random;
    let total = bill.compute_total();
    let create_row = |key, amount| SummaryRow::new(writer.write(key), amount, None);
    let mut rows = match random.draw(0..100) {
        0..50 if total > Decimal::ZERO => {
            let banknote = Decimal::from(random.choose(&[1, 5, 10, 20, 50, 100]));
            let cash = random.choose(&[
                total,
                (total / banknote).ceil() * banknote,
                (total / banknote).ceil() * banknote,
            ]);
            vec![
                create_row("cash_label", cash),
                create_row("change_label", cash - total),
            ]
        }
        50..58 => vec![
            create_row("card", total),
            create_row("change_label", Decimal::ZERO),
        ],
        58..88 => vec![create_row("card", total)],
        _ => Vec::new(),
    };
    if random.draw_bool(0.12) {
        rows.push(create_row(
            "savings_label",
            compute_share(total, random.draw(3..30).into()),
        ));
    }
    rows
}
