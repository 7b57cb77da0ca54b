//! The tax rows and tax tables that invoices and receipts share.

use rust_decimal::Decimal;

use super::Role;
use super::bill::{Bill, Tax};
use super::block::{Alignment, Block, Font, Frame};
use super::text::Text;
use super::writer::Writer;

/// A label and an amount in the totals.
pub struct SummaryRow {
    pub label: Text,
    pub amount: Decimal,
    pub role: Option<Role>,
}

impl SummaryRow {
    pub fn new(label: Text, amount: Decimal, role: impl Into<Option<Role>>) -> Self {
        Self {
            label,
            amount,
            role: role.into(),
        }
    }

    pub fn format_amount(&self, writer: &Writer, has_currency: bool) -> Text {
        let text = Text::from(writer.formats.format_amount(self.amount, has_currency));
        self.role.into_iter().fold(text, Text::with_role)
    }
}

/// Returns one row for each tax, and sometimes one for their sum.
pub fn list_tax_rows(writer: &Writer, bill: &Bill) -> Vec<SummaryRow> {
    let random = &writer.random;
    let key = match (bill.is_tax_included, bill.taxes.len()) {
        (true, _) => "included_tax_label",
        (false, 1) if random.draw_bool(0.75) => "tax_label",
        (false, _) => "tax_rate_label",
    };
    let template = writer.locale.choose_phrase(key, random);
    let tax_name = writer.write("tax_name");
    let mut rows = Vec::new();
    for tax in &bill.taxes {
        writer.set_variable("tax_name", tax.name.clone());
        writer.set_variable("rate", writer.formats.format_rate(tax.rate));
        writer.set_variable(
            "tax_base",
            writer.formats.format_amount(tax.net_amount, true),
        );
        rows.push(SummaryRow::new(
            writer.expand(template),
            tax.amount,
            Role::Tax,
        ));
    }
    writer.set_variable("tax_name", tax_name);
    if rows.len() > 1 && random.draw_bool(0.25) {
        rows.push(create_tax_sum_row(writer, bill));
    }
    rows
}

pub fn create_tax_sum_row(writer: &Writer, bill: &Bill) -> SummaryRow {
    SummaryRow::new(writer.write("tax_sum_label"), bill.sum_taxes(), Role::Tax)
}

/// Lays out a table with the rate, net amount, tax and gross amount of each tax.
pub fn lay_out_tax_table(writer: &Writer, bill: &Bill, frame: Frame, font: Font) -> Block {
    let random = &writer.random;
    let format = |amount| Text::from(writer.formats.format_amount(amount, false));
    let has_codes = random.draw_bool(0.4);
    let list_cells = |label: Text, net_amount: Decimal, amount: Decimal| {
        let tax = format(amount).with_role(Role::Tax);
        [label, format(net_amount), tax, format(net_amount + amount)]
    };
    let write_rate = |tax: &Tax| {
        let code = writer.write_optional("tax_code", f64::from(u8::from(has_codes)));
        Text::join([code, writer.formats.format_rate(tax.rate).into()], " ")
    };
    let header_keys = [
        "tax_rate_header",
        "net_header",
        "tax_amount_header",
        "gross_header",
    ];
    let mut rows = vec![header_keys.map(|key| writer.write(key))];
    rows.extend(
        bill.taxes
            .iter()
            .map(|tax| list_cells(write_rate(tax), tax.net_amount, tax.amount)),
    );
    if random.draw_bool(0.35) {
        let net_sum = bill.taxes.iter().map(|tax| tax.net_amount).sum();
        rows.push(list_cells(
            writer.write("rounded_total_label"),
            net_sum,
            bill.sum_taxes(),
        ));
    }
    let order: &[usize] =
        random.choose(&[&[0, 1, 2][..], &[0, 1, 2, 3], &[0, 2, 1, 3], &[0, 3, 1, 2]]);
    let title = writer.write_optional("tax_summary_title", 0.4);
    let lines = rows.iter().map(|cells| {
        Block::overlay(order.iter().enumerate().map(|(position, &cell_index)| {
            let alignment = if position == 0 {
                Alignment::Left
            } else {
                Alignment::Right
            };
            let cell_frame = frame.divide(position, order.len()).align(alignment);
            Block::create_paragraph(&cells[cell_index], cell_frame, font)
        }))
    });
    Block::stack([Block::create_line(&title, frame, font), Block::stack(lines)])
}
