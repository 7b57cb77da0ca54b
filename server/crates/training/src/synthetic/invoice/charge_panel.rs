//! A statement-style list of charges: the previous balance and payment, then the items and totals,
//! with unrelated text beside them.

use rust_decimal::Decimal;

use super::style::Style;
use crate::synthetic::Role;
use crate::synthetic::bill::Bill;
use crate::synthetic::block::{Alignment, Block, Frame};
use crate::synthetic::items::compute_share;
use crate::synthetic::tax_rows::{SummaryRow, list_tax_rows};
use crate::synthetic::text::Text;
use crate::synthetic::writer::Writer;

pub const MAX_PANEL_ITEM_COUNT: usize = 8;

pub fn lay_out_charge_panel(writer: &Writer, style: &Style, bill: &Bill) -> Block {
    let random = &writer.random;
    let (left, right) = (style.frame.slice(0.0, 0.42), style.frame.slice(0.58, 1.0));
    let (frame, side_frame) = random.choose(&[
        (style.frame, None),
        (style.frame.slice(0.45, 1.0), Some(left)),
        (style.frame.slice(0.0, 0.55), Some(right)),
    ]);
    let has_currency = random.draw_bool(0.75) || writer.formats.is_currency_foreign;
    let row_gap = Block::create_gap(style.font.size * random.draw(0.0..0.7));
    let lay_out_rows = |rows: Vec<SummaryRow>| {
        Block::stack(rows.iter().flat_map(|row| {
            [
                lay_out_row(style, row, row.format_amount(writer, has_currency), frame),
                row_gap.clone(),
            ]
        }))
    };
    let lay_out_heading = |probability| {
        let key = random.choose(&[
            "section_name",
            "current_charges_label",
            "description_header",
            "period",
            "usage_title",
        ]);
        Block::create_paragraph(
            &writer.write_optional(key, probability),
            frame,
            style.get_label_font(),
        )
    };
    let items = bill.items.iter().enumerate().map(|(index, item)| {
        let label = item
            .description
            .clone()
            .with_role(Role::ItemDescription(index));
        SummaryRow::new(label, item.amount, Role::ItemAmount(index))
    });
    let panel = Block::stack([
        lay_out_heading(0.4),
        lay_out_rows(list_ledger_rows(writer, bill)),
        Block::create_gap(style.font.size * random.choose(&[0.0, 0.0, 1.0])),
        lay_out_heading(0.4),
        lay_out_rows(items.chain(list_total_rows(writer, bill)).collect()),
    ]);
    let side_text = Text::join(
        [
            "customer_label",
            "person",
            "address",
            "note",
            "contact",
            "note",
        ]
        .map(|key| writer.write(key)),
        "\n",
    );
    let side = side_frame.map(|frame| Block::create_paragraph(&side_text, frame, style.font));
    Block::overlay([panel, side.unwrap_or_default()])
}

fn lay_out_row(style: &Style, row: &SummaryRow, amount: Text, frame: Frame) -> Block {
    let font = style
        .font
        .with_bold(style.has_bold_labels && row.role == Some(Role::Total));
    Block::overlay([
        Block::create_paragraph(&row.label, frame.slice(0.0, 0.72), font),
        Block::create_line(&amount, frame.align(Alignment::Right), font),
    ])
}

/// Returns the last bill and its payment, which leave no balance.
fn list_ledger_rows(writer: &Writer, bill: &Bill) -> Vec<SummaryRow> {
    let random = &writer.random;
    let previous = compute_share(
        bill.compute_total(),
        random.choose(&[100, random.draw(60..140)]).into(),
    );
    let payment_label = Text::join(
        [
            writer.write("paid_label"),
            writer.write_optional("other_date", 0.4),
        ],
        " ",
    );
    let mut rows = vec![
        SummaryRow::new(writer.write("previous_balance_label"), previous, None),
        SummaryRow::new(payment_label, -previous, None),
        SummaryRow::new(writer.write("balance_label"), Decimal::ZERO, None),
    ];
    rows.truncate(if bill.is_credit_note {
        0
    } else {
        random.choose(&[0, 2, 3])
    });
    rows
}

fn list_total_rows(writer: &Writer, bill: &Bill) -> Vec<SummaryRow> {
    let random = &writer.random;
    let mut rows = Vec::new();
    if !bill.is_tax_included
        && random.draw_bool(if bill.adjustments.is_empty() {
            0.4
        } else {
            0.9
        })
    {
        rows.push(SummaryRow::new(
            writer.write("subtotal_label"),
            bill.sum_items(),
            Role::Subtotal,
        ));
    }
    let adjustments = bill.adjustments.iter();
    rows.extend(
        adjustments.map(|row| SummaryRow::new(row.label.clone(), row.amount, Role::Adjustment)),
    );
    rows.extend(list_tax_rows(writer, bill));
    let keys: &[&str] = random.choose(&[
        &["current_charges_label", "total_label"][..],
        &["total_label"],
        &["paid_total_label"],
    ]);
    rows.extend(
        keys.iter()
            .map(|key| SummaryRow::new(writer.write(key), bill.compute_total(), Role::Total)),
    );
    rows
}
