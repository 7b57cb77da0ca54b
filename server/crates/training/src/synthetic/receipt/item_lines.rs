//! The item lines of a till receipt.

use rust_decimal::Decimal;

use super::item_shapes::{AMOUNT, DISCOUNT_LINES, Line, SHAPES};
use super::roll::Roll;
use crate::synthetic::Role;
use crate::synthetic::bill::Bill;
use crate::synthetic::block::{Block, Frame};
use crate::synthetic::items::Item;
use crate::synthetic::text::Text;
use crate::synthetic::writer::Writer;

const HEADER_KEYS: [(&str, &str); 6] = [
    ("{zero}", "discount_header"),
    ("{amount}", "amount_header"),
    ("{name}", "description_header"),
    ("{quantity}", "quantity_header"),
    ("{price}", "price_header"),
    ("{code}", "sku_header"),
];

/// Prints the items in `frame`. A tax code may follow each amount, to the right of the frame.
pub fn print_items(writer: &Writer, roll: &Roll, bill: &Bill, frame: Frame) -> Block {
    let random = &writer.random;
    let (single_lines, multiple_lines) = random.choose(&SHAPES);
    let has_currency = random.draw_bool(0.2);
    let quantity_scale = random.choose(&[0, 0, 0, 0, 0, 0, 2, 3]);
    let code_template = writer.locale.choose_phrase("barcode", random);
    let modifier_probability = random.choose(&[0.0, 0.0, 0.3]);
    let modifier_indent = random.draw(0.0..0.2);
    let gap = Block::create_gap(roll.font.size * random.choose(&[0.0, 0.0, 0.0, 0.5]));
    let code_frame = Frame {
        left: frame.right + random.draw(1.0..6.0),
        ..roll.frame
    };
    writer.set_variable("times", writer.write("multiplier"));
    writer.set_variable(
        "zero",
        writer.formats.format_amount(Decimal::ZERO, has_currency),
    );
    let anchor = random.choose(&[0.0, 0.0, 0.0, 1.0]);
    let mut blocks = Vec::new();
    if random.draw_bool(0.45) {
        blocks.extend([
            print_header(writer, roll, single_lines, frame),
            roll.print_separator(writer),
        ]);
    }
    for (index, item) in bill.items.iter().enumerate() {
        set_item_variables(writer, index, item, has_currency, quantity_scale);
        let detail = writer.expand("{brand} {item_goods} {size}");
        writer.set_variable("detail_line", detail.with_role(Role::ItemDetail(index)));
        writer.set_variable("code", writer.expand(code_template));
        let lines = match multiple_lines {
            _ if item.amount < Decimal::ZERO && !bill.is_credit_note => DISCOUNT_LINES,
            Some(lines) if item.quantity != Decimal::ONE => lines,
            _ => single_lines,
        };
        for line in lines {
            let has_tax_code =
                frame.right < roll.frame.right && line.iter().any(|cell| cell.0 == AMOUNT.0);
            let tax_code = if has_tax_code {
                writer.write("tax_code")
            } else {
                Text::default()
            };
            blocks.push(Block::overlay([
                print_line(writer, roll, line, frame, anchor),
                Block::create_line(&tax_code, code_frame, roll.font),
            ]));
        }
        let modifier = writer.write_optional("modifier", modifier_probability);
        blocks.push(roll.print(
            &modifier.with_role(Role::ItemDetail(index)),
            frame.slice(modifier_indent, 0.8),
            1.0,
        ));
        blocks.push(gap.clone());
    }
    Block::stack(blocks)
}

fn set_item_variables(
    writer: &Writer,
    index: usize,
    item: &Item,
    has_currency: bool,
    quantity_scale: u32,
) {
    let formats = &writer.formats;
    let values = [
        (
            "name",
            item.description.to_string(),
            Role::ItemDescription(index),
        ),
        (
            "quantity",
            formats.format_number(item.quantity, quantity_scale),
            Role::ItemQuantity(index),
        ),
        (
            "price",
            formats.format_amount(item.unit_price, false),
            Role::ItemUnitPrice(index),
        ),
        (
            "amount",
            formats.format_amount(item.amount, has_currency),
            Role::ItemAmount(index),
        ),
    ];
    for (name, value, role) in values {
        writer.set_variable(name, Text::from(value).with_role(role));
    }
}

/// `anchor` is 0 to print the amount beside the first line of a wrapped name, and 1 for the last.
fn print_line(writer: &Writer, roll: &Roll, line: Line, frame: Frame, anchor: f32) -> Block {
    let cells = line.iter().map(|&(template, start, end, alignment)| {
        let (text, cell_frame) = (
            writer.expand(template),
            frame.slice(start, end).align(alignment),
        );
        if template.contains("{name}") || template == "{detail_line}" {
            roll.print(&text, cell_frame, 1.0)
        } else {
            Block::create_line(&text, cell_frame, roll.font)
        }
    });
    let (amounts, others): (Vec<_>, Vec<_>) =
        cells.zip(line).partition(|(_, cell)| cell.0 == AMOUNT.0);
    let groups =
        [amounts, others].map(|group| Block::overlay(group.into_iter().map(|(block, _)| block)));
    Block::overlay_at(groups, anchor)
}

fn print_header(writer: &Writer, roll: &Roll, lines: &[Line], frame: Frame) -> Block {
    Block::stack(lines.iter().map(|line| {
        Block::overlay(
            line.iter()
                .filter_map(|&(template, start, end, alignment)| {
                    let (_, key) = HEADER_KEYS
                        .iter()
                        .find(|(variable, _)| template.contains(variable))?;
                    Some(roll.print(
                        &writer.write(key),
                        frame.slice(start, end).align(alignment),
                        1.0,
                    ))
                }),
        )
    }))
}
