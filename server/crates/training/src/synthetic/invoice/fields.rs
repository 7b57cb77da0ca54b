//! Labelled values, such as the number and the dates, and the ways to arrange them.

use super::style::Style;
use crate::synthetic::bill::Bill;
use crate::synthetic::block::{Alignment, Block, Frame};
use crate::synthetic::text::Text;
use crate::synthetic::writer::Writer;

pub type LabelledValue = (Text, Text);

/// Lists the number, the date, the due date and distractors, except those printed elsewhere.
pub fn list_fields(
    writer: &Writer,
    bill: &Bill,
    has_number: bool,
    has_date: bool,
) -> Vec<LabelledValue> {
    let random = &writer.random;
    let mut fields = Vec::new();
    let mut add_field =
        |label_key, value_key| fields.push((writer.write(label_key), writer.write(value_key)));
    if has_number {
        add_field(
            if bill.is_credit_note {
                "credit_number_label"
            } else {
                "number_label"
            },
            "number",
        );
    }
    if has_date {
        let is_payment_date = bill.is_paid && random.draw_bool(0.3);
        add_field(
            if is_payment_date {
                "paid_date_label"
            } else {
                "date_label"
            },
            "date",
        );
    }
    if !bill.is_credit_note && random.draw_bool(if bill.is_paid { 0.15 } else { 0.55 }) {
        add_field("due_label", "due_date");
    }
    if bill.is_credit_note && random.draw_bool(0.6) {
        add_field("original_label", "invoice_id");
    }
    if !bill.is_paid && random.draw_bool(0.1) {
        add_field("total_label", "total");
    }
    let mut distractors = list_distractors(writer);
    random.shuffle(&mut distractors);
    for distractor in distractors {
        let index = if random.draw_bool(0.6) {
            fields.len()
        } else {
            random.draw(0..=fields.len())
        };
        fields.insert(index, distractor);
    }
    if fields.len() > 1 && random.draw_bool(0.25) {
        fields.swap(0, 1);
    }
    fields
}

pub fn list_distractors(writer: &Writer) -> Vec<LabelledValue> {
    let mut fields = Vec::new();
    for label in writer.write_distinct("other_id_label", 0, 3) {
        fields.push((label, writer.write("id")));
    }
    for label in writer.write_distinct("other_date_label", 0, writer.random.draw(0..=2)) {
        let date = writer.write(writer.random.choose(&["other_date", "other_date", "date"]));
        fields.push((label, date.to_string().into()));
    }
    for field in writer.write_distinct("other_field", 0, 2) {
        if let [label, value] = &field.split('=')[..] {
            fields.push((label.clone(), value.clone()));
        }
    }
    fields
}

/// Lays out one field per line, or each label above its value.
pub fn lay_out_list(
    writer: &Writer,
    style: &Style,
    fields: &[LabelledValue],
    frame: Frame,
) -> Block {
    let random = &writer.random;
    let label_font = style.get_label_font();
    let labels: Vec<Text> = fields
        .iter()
        .map(|(label, _)| style.format_label(label.clone()))
        .collect();
    let widest_label = labels
        .iter()
        .map(|label| label_font.measure_text(label))
        .fold(0.0, f32::max);
    let boundary = frame.left + (widest_label + random.draw(0.0..25.0)).min(frame.width() * 0.6);
    let label_frame = Frame {
        right: boundary,
        ..frame
    }
    .align(random.choose(&[Alignment::Left, Alignment::Left, Alignment::Right]));
    let value_frame = Frame {
        left: boundary + style.font.size * 0.7,
        ..frame
    }
    .align(random.choose(&[Alignment::Left, Alignment::Right]));
    let arrangement = random.draw(0..100);
    Block::stack(
        labels
            .into_iter()
            .zip(fields)
            .map(|(label, (_, value))| match arrangement {
                0..25 => Block::create_paragraph(
                    &label.append(" ").append(value.clone()),
                    frame,
                    style.font,
                ),
                25..38 => Block::stack([
                    Block::create_paragraph(&label, frame, label_font),
                    Block::create_paragraph(value, frame, style.font),
                    Block::create_gap(style.font.size * 0.6),
                ]),
                _ => Block::overlay([
                    Block::create_paragraph(&label, label_frame, label_font),
                    Block::create_line(value, value_frame, style.font),
                ]),
            }),
    )
}

/// Lays out the labels in a row with their values below.
pub fn lay_out_grid(
    writer: &Writer,
    style: &Style,
    fields: &[LabelledValue],
    frame: Frame,
) -> Block {
    let random = &writer.random;
    let frame = frame.align(random.choose(&[Alignment::Left, Alignment::Center, Alignment::Right]));
    let column_count = fields
        .len()
        .clamp(1, (frame.width() / 90.0).max(1.0) as usize);
    let gap = Block::create_gap(style.font.size * random.draw(0.0..0.8));
    Block::stack(fields.chunks(column_count).map(|row| {
        let (labels, values): (Vec<Block>, Vec<Block>) = (row.iter().enumerate())
            .map(|(index, (label, value))| {
                let cell = frame.divide(index, column_count);
                let label = style.format_heading(label.clone());
                (
                    Block::create_paragraph(&label, cell, style.get_label_font()),
                    Block::create_paragraph(value, cell, style.font),
                )
            })
            .unzip();
        Block::stack([
            Block::overlay(labels),
            gap.clone(),
            Block::overlay(values),
            gap.clone(),
        ])
    }))
}
