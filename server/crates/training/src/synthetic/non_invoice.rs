//! Documents that are not invoices: prose, letters, forms, lists and stray text.

use rust_decimal::Decimal;

use super::bill::set_domain;
use super::block::{Alignment, Block};
use super::invoice::fields::{lay_out_list, list_distractors};
use super::invoice::style::Style;
use super::sheets::Sheets;
use super::text::Text;
use super::writer::Writer;

pub fn lay_out_non_invoice(writer: &Writer) -> Sheets {
    let random = &writer.random;
    let style = Style::choose(random);
    let mut sheets = style.create_sheets(random);
    let author = writer.write("company");
    set_domain(writer, &author.to_string());
    writer.set_variable("vendor", author);
    writer.set_variable("date", writer.write("other_date"));
    let opening = match random.draw(0..4) {
        0 => style.lay_out_text(
            &writer.expand("{vendor}\n{address}\n{contact}\n{person}\n{address}\n{other_date}"),
        ),
        1 => lay_out_list(
            writer,
            &style,
            &list_distractors(writer),
            style.frame.divide(0, 2),
        ),
        _ => Block::default(),
    };
    sheets.add_block(opening);
    match random.draw(0..100) {
        0..50 => add_prose(writer, &style, "other_title", &mut sheets),
        50..80 => add_list(writer, &style, "list_title", &mut sheets),
        _ => add_stray_text(writer, &style, &mut sheets),
    }
    sheets
}

/// Adds a title, on a new page if the last page is more than a third full.
fn add_title(writer: &Writer, style: &Style, key: &str, sheets: &mut Sheets) {
    if !sheets.has_room(sheets.height * 0.55) {
        sheets.start_page();
    }
    let font = style
        .font
        .scale(writer.random.draw(1.1..2.4))
        .with_bold(true);
    let title = Block::create_paragraph(&writer.write(key), style.frame, font);
    sheets.add_block(title.move_down(font.size));
}

pub fn add_prose(writer: &Writer, style: &Style, title_key: &str, sheets: &mut Sheets) {
    let random = &writer.random;
    add_title(writer, style, title_key, sheets);
    let column_count = random.choose(&[1, 1, 2]);
    for index in 1..random.draw(3..10) {
        let paragraphs = (0..column_count).map(|column_index| {
            let text = Text::from(format!("{index}. "))
                .append(Text::join(writer.write_distinct("prose", 2, 5), " "));
            Block::create_paragraph(
                &text,
                style.frame.divide(column_index, column_count),
                style.font,
            )
        });
        sheets.add_block(Block::overlay(paragraphs).move_down(style.font.size));
    }
}

/// Adds a table of dates, names and numbers, such as a bank statement or a call record.
pub fn add_list(writer: &Writer, style: &Style, title_key: &str, sheets: &mut Sheets) {
    let random = &writer.random;
    add_title(writer, style, title_key, sheets);
    let name_key = random.choose(&["company", "phone", "person", "city"]);
    let leading_keys = &["other_date", "time", name_key][random.choose(&[0, 0, 2])..];
    let column_count = leading_keys.len() + random.draw(1..=3);
    let lay_out_row = |cells: Vec<Text>| {
        Block::overlay(cells.iter().enumerate().map(|(index, cell)| {
            let alignment = if index < leading_keys.len() {
                Alignment::Left
            } else {
                Alignment::Right
            };
            Block::create_paragraph(
                cell,
                style.frame.divide(index, column_count).align(alignment),
                style.font,
            )
        }))
    };
    if title_key == "list_title" && random.draw_bool(0.5) {
        sheets.add_block(style.lay_out_text(&writer.expand("{opening_balance_label} {money}")));
    }
    sheets.add_block(lay_out_row(writer.write_distinct(
        "list_header",
        column_count,
        column_count,
    )));
    for _ in 0..random.draw(4..22) {
        let mut cells: Vec<Text> = leading_keys.iter().map(|key| writer.write(key)).collect();
        cells.resize_with(column_count, || {
            let amount = Decimal::new(random.draw_logarithmic(5.0, 90_000.0) as i64, 2);
            writer.formats.format_amount(amount, false).into()
        });
        sheets.add_block(lay_out_row(cells));
    }
}

/// Adds a few scattered words, as in a photo of a street or a screenshot.
fn add_stray_text(writer: &Writer, style: &Style, sheets: &mut Sheets) {
    let random = &writer.random;
    for _ in 0..random.draw(1..9) {
        let key = random.choose(&[
            "brand",
            "shop",
            "time",
            "name_word",
            "item_food",
            "n99",
            "other_title",
            "website",
        ]);
        let frame = style.frame.slice(random.draw(0.0..0.6), 1.0);
        let block = Block::create_paragraph(
            &writer.write(key),
            frame,
            style.font.scale(random.draw(0.8..3.0)),
        );
        sheets.add_block(block.move_down(random.draw(0.0..50.0)));
    }
}
