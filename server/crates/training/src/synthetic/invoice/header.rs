//! Everything above the item table: parties, title and fields.

use super::fields::{self, LabelledValue};
use super::style::Style;
use crate::synthetic::Role;
use crate::synthetic::bill::Bill;
use crate::synthetic::block::{Alignment, Block, Frame};
use crate::synthetic::text::Text;
use crate::synthetic::writer::Writer;

#[derive(Clone, Copy, PartialEq)]
enum Part {
    Empty,
    /// The vendor's name or brand alone, in large type.
    Logo,
    Vendor,
    /// The vendor under a label such as "From".
    LabelledVendor,
    /// The customer below the vendor's address in one small line, for a window envelope.
    Window,
    Customer,
    /// The customer without a label, as in a letter.
    Recipient,
    ShippingAddress,
    Title,
    Fields,
    FieldGrid,
    TitleAndFields,
}

use Part::*;

/// Rows of parts. An arrangement without a vendor part names the vendor only in the footer.
const ARRANGEMENTS: [&[&[Part]]; 32] = [
    &[&[Recipient, Empty], &[Title], &[Fields, Empty]],
    &[&[Logo, Recipient], &[Title], &[FieldGrid]],
    &[&[Logo, Empty], &[Recipient, Fields], &[Title]],
    &[&[Title], &[Recipient, Fields]],
    &[&[Title], &[Vendor, Recipient], &[Fields, Empty]],
    &[&[Recipient, Vendor], &[Title], &[FieldGrid]],
    &[&[Window, Empty], &[Title], &[Fields, Empty]],
    &[&[Title], &[Customer], &[LabelledVendor], &[Fields, Empty]],
    &[&[Title, Logo], &[Vendor, Fields], &[Customer, Empty]],
    &[&[Logo, Fields], &[Customer, Empty], &[Title]],
    &[&[Title], &[Fields, Empty], &[Customer, Vendor]],
    &[&[Logo, Vendor], &[Customer, Fields]],
    &[&[Title, Logo], &[Fields, Empty], &[Vendor, Customer]],
    &[&[Vendor, Logo], &[Title], &[Customer, Fields]],
    &[&[Vendor, TitleAndFields], &[Customer, ShippingAddress]],
    &[&[Vendor, Title], &[Customer, Fields]],
    &[&[Vendor, Title], &[Customer, ShippingAddress, Fields]],
    &[&[Vendor, Title], &[Customer, ShippingAddress], &[FieldGrid]],
    &[&[Title, Fields, Vendor], &[Customer, Empty]],
    &[&[Empty, Logo], &[Window, Fields], &[Title]],
    &[&[Empty, Vendor], &[Window, Fields], &[Title]],
    &[&[Logo, Empty], &[Window, Vendor], &[Title], &[FieldGrid]],
    &[&[Customer, Vendor], &[TitleAndFields, Empty]],
    &[&[Vendor, Empty], &[Empty, Customer], &[Title], &[FieldGrid]],
    &[&[Vendor, Empty], &[Fields, Customer], &[Title]],
    &[
        &[Title],
        &[LabelledVendor, Fields],
        &[Customer, ShippingAddress],
    ],
    &[&[Logo, TitleAndFields], &[LabelledVendor, Customer]],
    &[&[TitleAndFields, Empty], &[Customer, LabelledVendor]],
    &[&[Vendor], &[Title], &[Customer, Fields]],
    &[&[Vendor], &[Customer], &[TitleAndFields]],
    &[&[Customer, Fields], &[Title]],
    &[&[Logo, Title], &[Customer, Fields]],
];

pub struct Header<'a> {
    writer: &'a Writer,
    style: &'a Style,
    title: Text,
    fields: Vec<LabelledValue>,
    customer: Text,
    arrangement: &'static [&'static [Part]],
}

impl<'a> Header<'a> {
    pub fn choose(writer: &'a Writer, style: &'a Style, bill: &Bill) -> Self {
        let random = &writer.random;
        let title_key = match (bill.is_credit_note, bill.is_paid) {
            (true, _) => "credit_title",
            (false, true) => "paid_title",
            (false, false) => "title",
        };
        writer.set_variable("title_text", writer.write(title_key));
        let (title, is_number_pending, is_date_pending) = match random.draw(0..100) {
            0..22 => (writer.write("numbered_title"), random.draw_bool(0.25), true),
            22..28 => (writer.write("dated_title"), false, false),
            28..34 => (
                writer.expand("{place_date}\n{numbered_title}"),
                false,
                false,
            ),
            34..40 if !bill.is_credit_note => (Text::default(), true, true),
            _ => (writer.write("title_text"), random.draw_bool(0.96), true),
        };
        let customer = [
            writer.write(random.choose(&["company", "company", "person"])),
            writer.write_optional("attention", 0.3),
            writer.write_optional("address", 0.93),
        ];
        Self {
            writer,
            style,
            title,
            fields: fields::list_fields(writer, bill, is_number_pending, is_date_pending),
            customer: Text::join(customer, "\n"),
            arrangement: random.choose(&ARRANGEMENTS),
        }
    }

    pub fn has_vendor_address(&self) -> bool {
        let mut parts = self.arrangement.iter().copied().flatten();
        parts.any(|part| matches!(part, Vendor | LabelledVendor))
    }

    pub fn lay_out(&self) -> Block {
        let random = &self.writer.random;
        Block::stack(self.arrangement.iter().map(|row| {
            let mut parts = row.to_vec();
            if random.draw_bool(0.12) {
                parts.reverse();
            }
            let blocks = parts.iter().enumerate().map(|(index, part)| {
                let block = self.lay_out_part(*part, self.choose_frame(index, parts.len()));
                block.move_down(random.choose(&[0.0, 0.0, random.draw(0.0..25.0)]))
            });
            Block::stack([Block::overlay(blocks), self.style.create_gap(random)])
        }))
    }

    fn choose_frame(&self, index: usize, count: usize) -> Frame {
        let random = &self.writer.random;
        let frame = self.style.frame;
        if count == 1 {
            return frame.align(random.choose(&[
                Alignment::Left,
                Alignment::Left,
                Alignment::Center,
            ]));
        }
        let column = frame.divide(index, count);
        if index + 1 < count {
            return column;
        }
        let alignment = random.choose(&[Alignment::Left, Alignment::Right]);
        Frame {
            right: frame.right,
            ..column
        }
        .slice(random.draw(0.0..0.2), 1.0)
        .align(alignment)
    }

    fn lay_out_part(&self, part: Part, frame: Frame) -> Block {
        let (writer, style) = (self.writer, self.style);
        let random = &writer.random;
        match part {
            Empty => Block::create_paragraph(
                &writer.write_optional("stamp", 0.15),
                frame,
                style.font.scale(random.draw(1.0..2.0)),
            ),
            Logo => self.lay_out_logo(frame),
            Vendor => self.lay_out_vendor(frame, random.choose(&[1.0, 1.0, 1.2, 1.5, 2.0])),
            LabelledVendor if random.draw_bool(0.25) => {
                let text = writer.expand("{vendor_label}: {vendor}\n{address}\n{contact}");
                Block::create_paragraph(&text, frame, style.font)
            }
            LabelledVendor => Block::stack([
                self.lay_out_label("vendor_label", 1.0, frame),
                self.lay_out_vendor(frame, 1.0),
            ]),
            Window => {
                let sender = writer.expand("{vendor}\n{address}").split('\n');
                let sender = Text::join(sender, random.choose(&[" · ", " - ", ", ", " | ", " • "]));
                Block::stack([
                    Block::create_paragraph(&sender, frame, style.font.scale(0.7)),
                    Block::create_gap(style.font.size * 0.6),
                    Block::create_paragraph(&self.customer, frame, style.font),
                ])
            }
            Customer => self.lay_out_customer("customer_label", 0.72, frame),
            Recipient => Block::create_paragraph(&self.customer, frame, style.font),
            ShippingAddress if random.draw_bool(0.6) => {
                self.lay_out_customer("shipping_address_label", 1.0, frame)
            }
            ShippingAddress => Block::default(),
            Title => {
                let is_long = self.title.split(' ').len() > 2;
                let scale = random.draw(1.0..if is_long { 1.7 } else { 3.0 });
                Block::create_paragraph(
                    &self.title,
                    frame,
                    style.font.scale(scale).with_bold(random.draw_bool(0.8)),
                )
            }
            Fields if random.draw_bool(0.88) => {
                fields::lay_out_list(writer, style, &self.fields, frame)
            }
            Fields | FieldGrid => fields::lay_out_grid(writer, style, &self.fields, frame),
            TitleAndFields => Block::stack([
                self.lay_out_part(Title, frame),
                self.lay_out_part(Fields, frame),
            ]),
        }
    }

    fn lay_out_label(&self, key: &str, probability: f64, frame: Frame) -> Block {
        let label = self
            .style
            .format_label(self.writer.write_optional(key, probability));
        Block::create_line(&label, frame, self.style.get_label_font())
    }

    fn lay_out_logo(&self, frame: Frame) -> Block {
        let random = &self.writer.random;
        let name = self.writer.write("vendor");
        let text = match random.draw(0..100) {
            // A logo that is an image has no words.
            0..35 => return Block::create_gap(random.draw(20.0..60.0)),
            35..42 => {
                let words = name.split(' ');
                let initials = words
                    .iter()
                    .filter_map(|word| word.list_characters().next());
                let font = self.style.font.scale(random.draw(1.5..2.8)).with_bold(true);
                return Block::create_line(
                    &initials.take(2).collect::<String>().into(),
                    frame,
                    font,
                );
            }
            42..68 => Text::join(name.split(' ').into_iter().take(random.draw(1..=2)), " "),
            _ => name,
        };
        let text = if random.draw_bool(0.35) {
            text.to_uppercase()
        } else {
            text
        };
        let font = self.style.font.scale(random.draw(1.5..2.8)).with_bold(true);
        Block::create_paragraph(&text.with_role(Role::VendorName), frame, font)
    }

    fn lay_out_vendor(&self, frame: Frame, name_scale: f32) -> Block {
        let (writer, font) = (self.writer, self.style.font);
        let random = &writer.random;
        let address = Text::join(
            writer.write("address").split('\n'),
            random.choose(&["\n", "\n", "\n", ", "]),
        );
        let address = if random.draw_bool(0.9) {
            address
        } else {
            Text::default()
        };
        let mut lines = vec![
            writer.write_optional("tagline", 0.1),
            writer.write_optional("person", 0.06),
            address,
        ];
        lines.extend(writer.write_distinct("contact", 0, 3));
        lines.push(writer.write_optional("tax_id_line", 0.45));
        lines.push(writer.write_optional(random.choose(&["registration", "bank_lines"]), 0.15));
        let name = writer.write("vendor");
        let name = if random.draw_bool(0.12) {
            name.to_uppercase()
        } else {
            name
        };
        Block::stack([
            Block::create_paragraph(
                &name,
                frame,
                font.scale(name_scale).with_bold(random.draw_bool(0.7)),
            ),
            Block::create_paragraph(&Text::join(lines, "\n"), frame, font),
        ])
    }

    fn lay_out_customer(&self, label_key: &str, label_probability: f64, frame: Frame) -> Block {
        let (writer, font) = (self.writer, self.style.font);
        let random = &writer.random;
        let mut lines = self.customer.split('\n');
        let name = lines.remove(0);
        let name = if random.draw_bool(0.12) {
            name.to_uppercase()
        } else {
            name
        };
        lines.push(writer.write_optional("tax_id_line", 0.25));
        lines.push(writer.write_optional("phone", 0.15));
        if random.draw_bool(0.2) {
            let address = writer.expand("{first_name}@{brand}.com").to_string();
            lines.push(address.to_lowercase().into());
        }
        let name_font = font
            .scale(random.choose(&[1.0, 1.0, 1.0, 1.2]))
            .with_bold(random.draw_bool(0.4));
        if random.draw_bool(0.12) {
            let label = writer.write(label_key).append(": ").append(name);
            return Block::create_paragraph(
                &Text::join([label].into_iter().chain(lines), "\n"),
                frame,
                font,
            );
        }
        Block::stack([
            self.lay_out_label(label_key, label_probability, frame),
            Block::create_paragraph(&name, frame, name_font),
            Block::create_paragraph(&Text::join(lines, "\n"), frame, font),
        ])
    }
}
