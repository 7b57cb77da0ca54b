//! The totals below the item table, and the account summary above it.

use rust_decimal::Decimal;

use super::columns::Column;
use super::fields::lay_out_grid;
use super::grid::Grid;
use super::style::Style;
use crate::synthetic::Role;
use crate::synthetic::bill::Bill;
use crate::synthetic::block::{Alignment, Block, Frame};
use crate::synthetic::items::compute_share;
use crate::synthetic::tax_rows::{
    SummaryRow, create_tax_sum_row, lay_out_tax_table, list_tax_rows,
};
use crate::synthetic::text::Text;
use crate::synthetic::writer::Writer;

pub fn lay_out_summary(writer: &Writer, style: &Style, bill: &Bill, grid: &Grid) -> Block {
    let random = &writer.random;
    let has_tax_table = !bill.taxes.is_empty() && random.draw_bool(0.2);
    let rows = list_rows(writer, bill, has_tax_table);
    let gap = Block::create_gap(
        style.font.size * random.choose(&[0.0, 0.5, 1.0, 2.0, random.draw(0.0..14.0)]),
    );
    let column_sums = lay_out_column_sums(writer, style, bill, grid);
    if rows.len() > 1 && random.draw_bool(0.09) {
        let fields: Vec<_> = rows
            .iter()
            .map(|row| (row.label.clone(), row.format_amount(writer, true)))
            .collect();
        let totals = lay_out_grid(
            writer,
            style,
            &fields,
            style.frame.slice(random.draw(0.0..0.3), 1.0),
        );
        let taxes = has_tax_table.then(|| lay_out_tax_table(writer, bill, style.frame, style.font));
        return Block::stack([
            column_sums,
            gap,
            taxes.unwrap_or_default(),
            style.create_gap(random),
            totals,
        ]);
    }
    let last_column = grid
        .find_frame(Column::Gross)
        .unwrap_or(grid.get_frame(Column::Amount));
    let amount_frame = if random.draw_bool(0.8) {
        last_column
    } else {
        style.frame.slice(0.85, 1.0).align(Alignment::Right)
    };
    let is_full_width = random.draw_bool(0.2);
    let label_frame = Frame {
        left: if is_full_width {
            grid.get_frame(Column::Description).left
        } else {
            style.frame.slice(random.draw(0.48..0.62), 1.0).left
        },
        right: amount_frame.left - style.font.size * 2.0,
        alignment: if !is_full_width && random.draw_bool(0.5) {
            Alignment::Right
        } else {
            Alignment::Left
        },
    };
    let totals = lay_out_rows(writer, style, &rows, label_frame, amount_frame);
    let side_frame = style.frame.slice(0.0, 0.45);
    let side = if has_tax_table {
        lay_out_tax_table(writer, bill, side_frame, style.font.scale(0.9))
    } else {
        Block::create_paragraph(
            &writer.write_optional(random.choose(&["note", "bank_lines"]), 0.3),
            side_frame,
            style.font,
        )
    };
    let body = match random.draw(0..4) {
        0 | 1 if !is_full_width => Block::overlay([side, totals]),
        2 if has_tax_table => Block::stack([
            style.create_gap(random),
            side,
            style.create_gap(random),
            totals,
        ]),
        _ => Block::stack([totals, style.create_gap(random), side]),
    };
    Block::stack([column_sums, gap, body])
}

/// Lays out a row with the sums of the quantity and amount columns, as some tables end.
fn lay_out_column_sums(writer: &Writer, style: &Style, bill: &Bill, grid: &Grid) -> Block {
    if !writer.random.draw_bool(0.07) {
        return Block::default();
    }
    let format = |amount| {
        Text::from(
            writer
                .formats
                .format_amount(amount, grid.format.has_currency),
        )
    };
    let tax: Decimal = bill
        .items
        .iter()
        .map(|item| compute_share(item.amount, item.tax_rate))
        .sum();
    let quantity = bill.items.iter().map(|item| item.quantity).sum();
    Block::overlay(grid.columns.iter().map(|column| {
        let text = match column.kind {
            Column::Description => writer.write_optional("rounded_total_label", 0.85),
            Column::Quantity => writer.formats.format_number(quantity, 0).into(),
            Column::TaxAmount => format(tax),
            Column::Amount => format(bill.sum_items()),
            Column::Gross => format(bill.sum_items() + tax),
            _ => Text::default(),
        };
        Block::create_line(&text, column.frame, style.get_label_font())
    }))
}

fn list_rows(writer: &Writer, bill: &Bill, has_tax_table: bool) -> Vec<SummaryRow> {
    let random = &writer.random;
    let total = bill.compute_total();
    let mut rows = Vec::new();
    let is_subtotal_needed = !bill.is_tax_included && total != bill.sum_items();
    if random.draw_bool(if is_subtotal_needed { 0.95 } else { 0.5 })
        && (!bill.is_tax_included || !bill.adjustments.is_empty())
    {
        rows.push(SummaryRow::new(
            writer.write("subtotal_label"),
            bill.sum_items(),
            Role::Subtotal,
        ));
    }
    for adjustment in &bill.adjustments {
        let amount = if adjustment.label_key == "discount_label" && random.draw_bool(0.3) {
            adjustment.amount.abs()
        } else {
            adjustment.amount
        };
        rows.push(SummaryRow::new(
            adjustment.label.clone(),
            amount,
            Role::Adjustment,
        ));
    }
    let net_row = SummaryRow::new(
        writer.write("subtotal_label"),
        total - bill.sum_taxes(),
        None,
    );
    let mut tax_rows = if has_tax_table {
        Vec::from_iter(
            random
                .draw_bool(0.6)
                .then(|| create_tax_sum_row(writer, bill)),
        )
    } else {
        list_tax_rows(writer, bill)
    };
    if (bill.is_tax_included || !bill.adjustments.is_empty())
        && !tax_rows.is_empty()
        && random.draw_bool(0.4)
    {
        tax_rows.insert(0, net_row);
    }
    let has_payment_rows =
        !bill.is_credit_note && random.draw_bool(if bill.is_paid { 0.7 } else { 0.2 });
    let total_key = if bill.is_paid || has_payment_rows {
        "paid_total_label"
    } else {
        "total_label"
    };
    let total_index = rows.len()
        + if bill.is_tax_included && random.draw_bool(0.6) {
            0
        } else {
            tax_rows.len()
        };
    rows.extend(tax_rows);
    rows.insert(
        total_index,
        SummaryRow::new(writer.write(total_key), total, Role::Total),
    );
    if has_payment_rows {
        rows.extend(list_payment_rows(writer, bill));
    } else if !bill.is_paid && random.draw_bool(0.15) {
        rows.push(SummaryRow::new(
            writer.write("balance_label"),
            total,
            Role::Total,
        ));
    }
    rows
}

fn list_payment_rows(writer: &Writer, bill: &Bill) -> Vec<SummaryRow> {
    let random = &writer.random;
    let total = bill.compute_total();
    let create_row = |key, amount| SummaryRow::new(writer.write(key), amount, None);
    if !bill.is_paid && random.draw_bool(0.3) {
        let previous = compute_share(total, random.draw(20..300).into());
        return vec![
            create_row("previous_balance_label", previous),
            create_row("balance_label", total + previous),
        ];
    }
    let paid = if bill.is_paid {
        total
    } else {
        compute_share(total, random.choose(&[0, 0, 10, 30, 50]).into())
    };
    let mut rows = vec![create_row("paid_label", random.choose(&[paid, -paid]))];
    if !bill.is_paid || random.draw_bool(0.7) {
        rows.push(create_row("balance_label", total - paid));
    }
    rows
}

fn lay_out_rows(
    writer: &Writer,
    style: &Style,
    rows: &[SummaryRow],
    label_frame: Frame,
    amount_frame: Frame,
) -> Block {
    let random = &writer.random;
    let has_currency = random.draw_bool(0.7);
    let total_has_currency =
        has_currency || writer.formats.is_currency_foreign || random.draw_bool(0.75);
    let total_font = style
        .font
        .scale(random.choose(&[1.0, 1.0, 1.1, 1.35]))
        .with_bold(random.draw_bool(0.8));
    let gap = Block::create_gap(style.font.size * random.draw(0.0..0.9));
    let is_inline = random.draw_bool(0.07);
    Block::stack(rows.iter().map(|row| {
        let is_total = row.role == Some(Role::Total);
        let font = if is_total { total_font } else { style.font };
        let label = style.format_label(row.label.clone());
        let amount = row.format_amount(
            writer,
            if is_total {
                total_has_currency
            } else {
                has_currency
            },
        );
        // A label that does not fit extends to the left.
        let available_width = label_frame.width() - font.measure_text(&label);
        let frame = Frame {
            left: label_frame.left + available_width.min(0.0),
            ..label_frame
        };
        let line = if is_inline {
            Block::create_line(
                &label.append(" ").append(amount),
                amount_frame.align(Alignment::Right),
                font,
            )
        } else {
            Block::overlay([
                Block::create_line(&label, frame, font),
                Block::create_line(&amount, amount_frame, font),
            ])
        };
        Block::stack([line, gap.clone()])
    }))
}

/// Lays out the previous balance, the payment and the new charges, as utility bills open.
pub fn lay_out_account_summary(writer: &Writer, style: &Style, bill: &Bill) -> Block {
    let random = &writer.random;
    let total = bill.compute_total();
    let previous = compute_share(total, random.draw(60..140).into());
    let paid = random.choose(&[previous, previous, previous, Decimal::ZERO]);
    let rows = [
        SummaryRow::new(writer.write("previous_balance_label"), previous, None),
        SummaryRow::new(writer.write("paid_label"), -paid, None),
        SummaryRow::new(writer.write("current_charges_label"), total, Role::Total),
        SummaryRow::new(writer.write("balance_label"), previous - paid + total, None),
    ];
    let frame = style
        .frame
        .slice(random.choose(&[0.0, 0.0, 0.5]), random.choose(&[0.95, 1.0]));
    lay_out_rows(
        writer,
        style,
        &rows,
        frame.slice(0.0, 0.7),
        frame.slice(0.75, 1.0).align(Alignment::Right),
    )
}
