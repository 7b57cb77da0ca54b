//! Tables of amounts that are not line items, and copies of the whole invoice.

use rust_decimal::Decimal;

use super::style::Style;
use crate::synthetic::bill::Bill;
use crate::synthetic::block::{Alignment, Block, Frame};
use crate::synthetic::items::compute_share;
use crate::synthetic::sheets::Sheets;
use crate::synthetic::text::Text;
use crate::synthetic::writer::Writer;

/// Sometimes lays out the payments, a tax breakdown in words, or the amounts in a second currency.
pub fn lay_out_side_table(writer: &Writer, style: &Style, bill: &Bill) -> Block {
    let rows = match writer.random.draw(0..100) {
        0..8 => list_payment_rows(writer, bill),
        8..14 if !bill.taxes.is_empty() => list_tax_category_rows(writer, bill),
        14..17 => list_converted_rows(writer, bill),
        _ => return Block::default(),
    };
    let frame = style
        .frame
        .slice(0.0, writer.random.choose(&[1.0, 1.0, 0.7]));
    Block::stack([
        style.create_gap(&writer.random),
        lay_out_rows(writer, style, &rows, frame),
    ])
}

fn write_amount(writer: &Writer, amount: Decimal, has_currency: bool) -> Text {
    writer.formats.format_amount(amount, has_currency).into()
}

fn list_payment_rows(writer: &Writer, bill: &Bill) -> Vec<Vec<Text>> {
    let random = &writer.random;
    let total = bill.compute_total();
    let first = compute_share(total, random.choose(&[100, 100, 50, 30]).into());
    let (has_currency, sign) = (
        random.draw_bool(0.6),
        Decimal::from(random.choose(&[1, 1, -1])),
    );
    let name_key = random.choose(&["card", "card", "paid_label"]);
    let header = [
        "date_header",
        random.choose(&["paid_label", "description_header"]),
        "other_id_label",
        "amount_header",
    ];
    let mut rows = vec![header.map(|key| writer.write(key)).to_vec()];
    for amount in [first, total - first]
        .into_iter()
        .filter(|amount| !amount.is_zero())
    {
        let mut cells = ["other_date", name_key, "id"]
            .map(|key| writer.write(key))
            .to_vec();
        cells.push(write_amount(writer, sign * amount, has_currency));
        rows.push(cells);
    }
    if random.draw_bool(0.3) {
        rows.iter_mut().for_each(|cells| cells.swap(2, 3));
    }
    rows
}

fn list_tax_category_rows(writer: &Writer, bill: &Bill) -> Vec<Vec<Text>> {
    let header = [
        "tax_summary_title",
        "net_header",
        "rate_header",
        "tax_amount_header",
    ];
    let rows = bill.taxes.iter().map(|tax| {
        let remark = writer.write(if tax.amount.is_zero() {
            "exemption"
        } else {
            "tax_code"
        });
        vec![
            Text::join([tax.name.clone(), remark], " "),
            write_amount(writer, tax.net_amount, false),
            writer.formats.format_number(tax.rate, 0).into(),
            write_amount(writer, tax.amount, false),
        ]
    });
    [header.map(|key| writer.write(key)).to_vec()]
        .into_iter()
        .chain(rows)
        .collect()
}

fn list_converted_rows(writer: &Writer, bill: &Bill) -> Vec<Vec<Text>> {
    let percent = Decimal::new(writer.random.draw(6_000..45_000), 2);
    let code = writer.random.choose(&[" EUR", " PLN", " GBP", " CZK"]);
    let convert = |amount| write_amount(writer, compute_share(amount, percent), false).append(code);
    let rate = writer
        .formats
        .format_number(percent / Decimal::ONE_HUNDRED, 4);
    vec![
        vec![writer.write("rate_header"), rate.into()],
        vec![writer.write("net_header"), convert(bill.sum_items())],
        vec![writer.write("tax_name"), convert(bill.sum_taxes())],
    ]
}

fn lay_out_rows(writer: &Writer, style: &Style, rows: &[Vec<Text>], frame: Frame) -> Block {
    let anchor = writer.random.choose(&[0.0, 0.5]);
    Block::stack(rows.iter().map(|cells| {
        let blocks = cells.iter().enumerate().map(|(index, cell)| {
            let alignment = if index == 0 {
                Alignment::Left
            } else {
                Alignment::Right
            };
            Block::create_paragraph(
                cell,
                frame.divide(index, cells.len()).align(alignment),
                style.font,
            )
        });
        Block::overlay_at(blocks, anchor).move_down(style.font.size * 0.3)
    }))
}

/// Sometimes repeats all pages, as an original with its duplicate. Only the original has roles.
pub fn add_copy(writer: &Writer, sheets: &mut Sheets) {
    if writer.random.draw_bool(0.025) {
        let mut copies = sheets.pages.clone();
        copies
            .iter_mut()
            .flat_map(|page| &mut page.words)
            .for_each(|word| word.role = None);
        sheets.pages.extend(copies);
    }
}
