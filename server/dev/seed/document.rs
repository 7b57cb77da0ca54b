//! Draws a demo invoice as a PDF, and records the result that reading it gives.

use chrono::{Datelike, NaiveDate, TimeDelta};
use pdf_writer::{Content, Name, Pdf, Rect, Ref, Str};
use rust_decimal::Decimal;
use tallyfold_extraction::{ExtractedInvoice, Field, LineItem, LineItemKind, Location, TaxLine};

use super::vendors::Vendor;

const PAGE_WIDTH: f32 = 595.0;
const PAGE_HEIGHT: f32 = 842.0;
const LEFT_MARGIN: f32 = 56.0;
/// The left edges of the label or quantity column, the unit price column and the value column.
const COLUMNS: [f32; 3] = [330.0, 390.0, 470.0];
const ROW_HEIGHT: f32 = 22.0;
const BODY_SIZE: f32 = 11.0;
const TITLE_SIZE: f32 = 22.0;
/// Helvetica's average glyph width, relative to the font size.
const GLYPH_WIDTH: f32 = 0.56;
const FONT_NAME: Name = Name(b"F1");
const PAYMENT_TERM: TimeDelta = TimeDelta::days(14);
const CONFIDENCE: f32 = 0.97;

pub struct DemoDocument {
    pub file_name: String,
    pub pdf: Vec<u8>,
    pub invoice: ExtractedInvoice,
}

pub fn build_document(vendor: &Vendor, date: NaiveDate, title: &str) -> DemoDocument {
    let number = format!("{}-{}", vendor.number_prefix, date.format("%y%m%d"));
    let line_items = build_line_items(vendor, date);
    let subtotal: Decimal = line_items.iter().map(|line| line.amount).sum();
    let tax = (subtotal * Decimal::new(vendor.tax_percent, 2)).round_dp(2);
    let tax_line = TaxLine {
        rate: Some(vendor.tax_percent.into()),
        net_amount: Some(subtotal),
        tax_amount: tax,
    };

    let mut page = Page {
        content: Content::new(),
        top: 60.0,
    };
    let vendor_name = page.draw_letterhead(vendor);
    let invoice_number = page.draw_field(&format!("{title} number"), number.clone(), &number);
    let invoice_date = page.draw_date(&format!("{title} date"), date);
    let due_date = page.draw_date("Due date", date + PAYMENT_TERM);
    let currency = page.draw_field("Currency", vendor.currency.to_owned(), vendor.currency);
    page.draw_table(&line_items);
    let invoice = ExtractedInvoice {
        vendor_name,
        invoice_number,
        invoice_date,
        due_date,
        currency,
        subtotal: page.draw_amount("Subtotal", subtotal),
        tax: page.draw_amount(&format!("Tax {}%", vendor.tax_percent), tax),
        total: page.draw_amount("Total", subtotal + tax),
        line_items,
        tax_lines: vec![tax_line],
        ..ExtractedInvoice::default()
    };
    DemoDocument {
        file_name: format!("{title} {number}.pdf"),
        pdf: page.write_pdf(),
        invoice,
    }
}

fn build_line_items(vendor: &Vendor, date: NaiveDate) -> Vec<LineItem> {
    let lines = vendor.items.iter().zip(0..).map(|(item, index)| {
        let quantity = Decimal::from(1 + (date.month() * 7 + index) % item.max_quantity);
        let unit_price = Decimal::new(item.unit_price_cents, 2);
        LineItem {
            kind: LineItemKind::Item,
            description: item.description.to_owned(),
            quantity: Some(quantity),
            unit_price: Some(unit_price),
            amount: quantity * unit_price,
        }
    });
    lines.collect()
}

struct Page {
    content: Content,
    /// The distance of the current row from the top of the page.
    top: f32,
}

impl Page {
    fn draw_letterhead(&mut self, vendor: &Vendor) -> Field<String> {
        let field = self.draw_value(LEFT_MARGIN, TITLE_SIZE, vendor.name.to_owned(), vendor.name);
        self.top += 1.5 * ROW_HEIGHT;
        self.draw_text(LEFT_MARGIN, BODY_SIZE, vendor.address);
        self.top += 3.0 * ROW_HEIGHT;
        self.draw_text(LEFT_MARGIN, BODY_SIZE, "Bill to: Demo Design Studio");
        field
    }

    fn draw_table(&mut self, lines: &[LineItem]) {
        self.top += 2.0 * ROW_HEIGHT;
        self.draw_row(
            "Description",
            ["Qty", "Unit price", "Amount"].map(String::from),
        );
        self.draw_rule();
        for line in lines {
            let numbers = [line.quantity, line.unit_price, Some(line.amount)];
            self.draw_row(
                &line.description,
                numbers.map(|number| number.unwrap_or_default().to_string()),
            );
        }
        self.draw_rule();
    }

    fn draw_row(&mut self, description: &str, cells: [String; 3]) {
        self.draw_text(LEFT_MARGIN, BODY_SIZE, description);
        for (left, cell) in COLUMNS.into_iter().zip(cells) {
            self.draw_text(left, BODY_SIZE, &cell);
        }
        self.top += ROW_HEIGHT;
    }

    fn draw_rule(&mut self) {
        let y = PAGE_HEIGHT - self.top;
        self.content
            .set_stroke_gray(0.7)
            .move_to(LEFT_MARGIN, y)
            .line_to(PAGE_WIDTH - LEFT_MARGIN, y)
            .stroke();
        self.top += ROW_HEIGHT / 2.0;
    }

    fn draw_date(&mut self, label: &str, date: NaiveDate) -> Field<NaiveDate> {
        self.draw_field(label, date, &date.format("%d/%m/%Y").to_string())
    }

    fn draw_amount(&mut self, label: &str, amount: Decimal) -> Field<Decimal> {
        self.draw_field(label, amount, &format!("{amount:.2}"))
    }

    fn draw_field<T>(&mut self, label: &str, value: T, text: &str) -> Field<T> {
        self.draw_text(COLUMNS[0], BODY_SIZE, label);
        let field = self.draw_value(COLUMNS[2], BODY_SIZE, value, text);
        self.top += ROW_HEIGHT;
        field
    }

    fn draw_value<T>(&mut self, left: f32, size: f32, value: T, text: &str) -> Field<T> {
        self.draw_text(left, size, text);
        let mut location = Location {
            page_index: 0,
            bounds: Default::default(),
        };
        location.bounds.left = left / PAGE_WIDTH;
        location.bounds.right = (left + text.len() as f32 * size * GLYPH_WIDTH) / PAGE_WIDTH;
        location.bounds.top = (self.top + 0.15 * size) / PAGE_HEIGHT;
        location.bounds.bottom = (self.top + 1.2 * size) / PAGE_HEIGHT;
        Field {
            value: Some(value),
            confidence: CONFIDENCE,
            location: Some(location),
            printed_text: Some(text.to_owned()),
            ..Field::default()
        }
    }

    fn draw_text(&mut self, left: f32, size: f32, text: &str) {
        let baseline = PAGE_HEIGHT - self.top - size;
        self.content
            .begin_text()
            .set_font(FONT_NAME, size)
            .next_line(left, baseline)
            .show(Str(text.as_bytes()))
            .end_text();
    }

    fn write_pdf(self) -> Vec<u8> {
        let [catalog_id, tree_id, page_id, font_id, content_id] = [1, 2, 3, 4, 5].map(Ref::new);
        let mut pdf = Pdf::new();
        pdf.catalog(catalog_id).pages(tree_id);
        pdf.pages(tree_id).kids([page_id]).count(1);
        pdf.page(page_id)
            .parent(tree_id)
            .media_box(Rect::new(0.0, 0.0, PAGE_WIDTH, PAGE_HEIGHT))
            .contents(content_id)
            .resources()
            .fonts()
            .pair(FONT_NAME, font_id);
        pdf.type1_font(font_id).base_font(Name(b"Helvetica"));
        pdf.stream(content_id, &self.content.finish());
        pdf.finish()
    }
}
