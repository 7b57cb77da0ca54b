//! Everything below the totals: notes, appendices and footers.

use super::fields::lay_out_list;
use super::style::Style;
use crate::synthetic::bill::Bill;
use crate::synthetic::block::{Alignment, Block};
use crate::synthetic::non_invoice::{add_list, add_prose};
use crate::synthetic::sheets::Sheets;
use crate::synthetic::text::Text;
use crate::synthetic::writer::Writer;

/// The distance from the footer's top to the bottom edge of the page, in points.
const FOOTER_HEIGHT: f32 = 85.0;

pub fn add_notes(writer: &Writer, style: &Style, bill: &Bill, sheets: &mut Sheets) {
    let random = &writer.random;
    let mut notes = writer.write_distinct("note", 0, 3);
    if !bill.is_credit_note {
        let key = if bill.is_paid {
            "paid_sentence"
        } else {
            random.choose(&["amount_sentence", "due_sentence"])
        };
        notes.push(writer.write_optional(key, 0.35));
    }
    if bill.sum_taxes().is_zero() {
        notes.push(writer.write_optional("exemption", 0.4));
    }
    notes.push(writer.write_optional("bank_lines", 0.3));
    random.shuffle(&mut notes);
    if random.draw_bool(0.2) {
        notes.push(writer.expand(random.choose(&["{closing}\n{vendor}", "{closing}\n{person}"])));
    }
    for note in notes.iter().filter(|note| !note.is_empty()) {
        sheets.add_block(Block::stack([
            style.create_gap(random),
            style.lay_out_text(note),
        ]));
    }
    if !bill.is_paid && !bill.is_credit_note && random.draw_bool(0.07) {
        sheets.add_block(lay_out_remittance_slip(writer, style));
    }
}

fn lay_out_remittance_slip(writer: &Writer, style: &Style) -> Block {
    let keys = [
        ("other_id_label", "id"),
        ("number_label", "number"),
        ("due_label", "due_date"),
        ("total_label", "total"),
    ];
    let fields = keys.map(|(label, value)| (writer.write(label), writer.write(value)));
    let payee = writer.expand("{vendor}\n{address}");
    let slip = Block::overlay([
        Block::create_paragraph(&payee, style.frame.divide(0, 2), style.font),
        lay_out_list(writer, style, &fields, style.frame.divide(1, 2)),
    ]);
    slip.move_down(style.font.size * 4.0)
}

/// Sometimes adds a page of terms, or of usage records that are not line items.
pub fn add_appendix(writer: &Writer, style: &Style, sheets: &mut Sheets) {
    match writer.random.draw(0..100) {
        0..7 => add_prose(writer, style, "terms_title", sheets),
        7..11 => add_list(writer, style, "usage_title", sheets),
        _ => {}
    }
}

/// Adds the same footer to each page. `needs_vendor` makes it name the vendor and its address.
pub fn add_footers(writer: &Writer, style: &Style, needs_vendor: bool, sheets: &mut Sheets) {
    let random = &writer.random;
    let font = style.font.scale(random.draw(0.7..0.9));
    let mut groups = Vec::new();
    if needs_vendor || random.draw_bool(0.35) {
        groups.push(writer.expand(random.choose(&[
            "{vendor}\n{address}",
            "{vendor}\n{address}",
            "{vendor}\n{address}",
            "{address}",
            "© {year} {vendor}\n{address}",
            "{address}",
        ])));
        groups.push(Text::join(writer.write_distinct("contact", 0, 3), "\n"));
        groups.push(writer.write_optional("bank_lines", 0.6));
        groups.push(Text::join(
            [
                writer.write_optional("registration", 0.6),
                writer.write_optional("tax_id_line", 0.7),
            ],
            "\n",
        ));
    }
    let footer = if random.draw_bool(0.5) {
        let columns = groups.iter().enumerate();
        Block::overlay(columns.map(|(index, text)| {
            Block::create_paragraph(text, style.frame.divide(index, groups.len()), font)
        }))
    } else {
        let parts = groups.iter().flat_map(|group| group.split('\n'));
        let line = Text::join(parts, random.choose(&[" - ", " | ", " · ", ", "]));
        Block::create_paragraph(
            &line,
            style
                .frame
                .align(random.choose(&[Alignment::Center, Alignment::Left])),
            font,
        )
    };
    let page_count = sheets.pages.len();
    let has_page_numbers = random.draw_bool(if page_count > 1 { 0.85 } else { 0.35 });
    let template = if has_page_numbers {
        writer.locale.choose_phrase("page_label", random)
    } else {
        ""
    };
    writer.set_variable("page_count", page_count.to_string());
    for (index, page) in sheets.pages.iter_mut().enumerate() {
        writer.set_variable("page", (index + 1).to_string());
        let page_number = Block::create_line(
            &writer.expand(template),
            style.frame.align(Alignment::Right),
            font,
        );
        let block = Block::stack([page_number, footer.clone()]);
        page.words
            .extend(block.move_down(sheets.height - FOOTER_HEIGHT).words);
    }
}
