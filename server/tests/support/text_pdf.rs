//! Real text PDFs, for the tests that run the real parser.

use pdf_writer::{Content, Name, Pdf, Rect, Ref, Str};

const FONT_NAME: Name = Name(b"F1");

/// Returns a one-page invoice whose number, and so whose bytes, depend on `number`.
pub fn build_invoice_pdf(number: usize) -> Vec<u8> {
    let number = format!("INV-{number:06}");
    let rows = [
        ("Birchwood Printing Ltd", ""),
        ("Invoice number", &number),
        ("Invoice date", "14 March 2026"),
        ("Description", "Amount"),
        ("Business cards", "60.00"),
        ("Letterhead paper", "40.00"),
        ("Subtotal", "100.00"),
        ("VAT 20%", "20.00"),
        ("Total EUR", "120.00"),
    ];
    let mut content = Content::new();
    for (index, (label, value)) in rows.into_iter().enumerate() {
        content
            .begin_text()
            .set_font(FONT_NAME, 12.0)
            .next_line(60.0, 780.0 - 24.0 * index as f32);
        content
            .show(Str(label.as_bytes()))
            .next_line(240.0, 0.0)
            .show(Str(value.as_bytes()))
            .end_text();
    }

    let [catalog_id, tree_id, page_id, font_id, content_id] = [1, 2, 3, 4, 5].map(Ref::new);
    let mut pdf = Pdf::new();
    pdf.catalog(catalog_id).pages(tree_id);
    pdf.pages(tree_id)
        .kids([page_id])
        .count(1)
        .media_box(Rect::new(0.0, 0.0, 595.0, 842.0));
    pdf.page(page_id)
        .parent(tree_id)
        .contents(content_id)
        .resources()
        .fonts()
        .pair(FONT_NAME, font_id);
    pdf.type1_font(font_id).base_font(Name(b"Helvetica"));
    pdf.stream(content_id, &content.finish());
    pdf.finish()
}
