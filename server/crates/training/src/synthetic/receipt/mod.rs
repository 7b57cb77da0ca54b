//! Lays out a bill as a till receipt.

mod item_lines;
mod item_shapes;
mod roll;
mod totals;

use super::bill::Bill;
use super::block::Block;
use super::sheets::Sheets;
use super::text::Text;
use super::writer::Writer;
use roll::Roll;

pub fn lay_out_receipt(writer: &Writer, bill: &Bill) -> Sheets {
    let random = &writer.random;
    let roll = Roll::choose(writer);
    let has_tax_codes = random.draw_bool(0.35);
    let amount_frame = roll
        .frame
        .slice(0.0, if has_tax_codes { 0.92 } else { 1.0 });
    let mut sections = vec![
        print_vendor(writer, &roll, bill),
        item_lines::print_items(writer, &roll, bill, amount_frame),
        totals::print_totals(writer, &roll, bill, amount_frame),
        print_closing(writer, &roll),
    ];
    sections.insert(random.choose(&[1, 1, 1, 3, 4]), print_fields(writer, &roll));
    let sections = sections
        .into_iter()
        .flat_map(|section| [section, roll.print_separator(writer)]);
    let margin = Block::create_gap(random.draw(5.0..60.0));
    let content = Block::stack([margin.clone(), Block::stack(sections), margin]);
    Sheets::fit_pages(roll.frame.right + roll.frame.left, vec![content])
}

fn print_vendor(writer: &Writer, roll: &Roll, bill: &Bill) -> Block {
    let random = &writer.random;
    // A handwritten name, a slogan or a title can precede the vendor.
    let preface = writer.write_optional(
        random.choose(&[
            "person",
            "receipt_title",
            "receipt_note",
            "d4",
            "stamp",
            "tagline",
            "id",
        ]),
        0.25,
    );
    let mut details = vec![
        writer.write_optional(random.choose(&["tagline", "branch"]), 0.25),
        writer.write_optional("registration", 0.25),
        writer.write_optional("address", 0.95),
    ];
    details.extend(writer.write_distinct("contact", 0, 2));
    details.push(writer.write_optional(
        "tax_id_line",
        if bill.taxes.is_empty() { 0.1 } else { 0.55 },
    ));
    let title = if bill.is_credit_note {
        writer.write("credit_title")
    } else {
        writer.write_optional("receipt_title", 0.5)
    };
    Block::stack([
        roll.print_centered(&preface, 1.0),
        roll.print_centered(
            &writer.expand(random.choose(&[
                "{vendor}",
                "{vendor}",
                "{vendor}",
                "{vendor}",
                "{vendor}",
                "{vendor}",
                "{vendor}",
                "{vendor} #{d4}",
                "{welcome} {vendor}",
            ])),
            random.choose(&[1.0, 1.0, 1.2, 1.5, 2.0]),
        ),
        roll.print_centered(&Text::join(details, "\n"), 1.0),
        roll.print_separator(writer),
        roll.print_centered(&title, random.choose(&[1.0, 1.3])),
    ])
}

fn print_fields(writer: &Writer, roll: &Roll) -> Block {
    let random = &writer.random;
    let date_template = random.choose(&[
        "{date} {time}",
        "{date} {time}",
        "{date}",
        "{time} {date}",
        "{receipt_date_label}: {date}",
        "{receipt_date_label} : {date} {time}",
        "{d4} {d2} {d5} {date} {time}",
    ]);
    let mut fields = writer.write_distinct("receipt_field", 0, 4);
    fields.push(writer.expand(date_template));
    if random.draw_bool(0.75) {
        fields.push(writer.expand(random.choose(&[
            "{receipt_number_label}: {number}",
            "{receipt_number_label} {number}",
        ])));
    }
    random.shuffle(&mut fields);
    Block::stack(fields.chunks(random.draw(1..=2)).map(|chunk| match chunk {
        [left, right]
            if roll.font.measure_text(&left.clone().append(right.clone()))
                < roll.frame.width() * 0.9 =>
        {
            roll.print_pair(left, right, roll.frame)
        }
        _ => roll.print(&Text::join(chunk.to_vec(), "\n"), roll.frame, 1.0),
    }))
}

fn print_closing(writer: &Writer, roll: &Roll) -> Block {
    let slip_line_count = writer.random.choose(&[0, 0, 5]);
    let slip = Text::join(writer.write_distinct("card_slip", 0, slip_line_count), "\n");
    let notes = Text::join(writer.write_distinct("receipt_note", 0, 3), "\n");
    Block::stack([
        roll.print(&slip, roll.frame, 1.0),
        roll.print_centered(&notes, 1.0),
    ])
}
