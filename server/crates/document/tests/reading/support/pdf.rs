//! Writes small PDFs from content stream source.

/// Pages have the fonts `/Regular` and `/Bold`. Added objects are numbered from 3.
#[derive(Default)]
pub struct PdfBuilder {
    objects: Vec<Vec<u8>>,
    page_references: Vec<String>,
    /// Further entries for the catalog, and for the dictionary and resources of later pages.
    pub catalog_entries: String,
    pub page_entries: String,
    pub resource_entries: String,
    pub font_entries: String,
}

impl PdfBuilder {
    /// Returns the object's reference.
    pub fn add_object(&mut self, object: impl Into<Vec<u8>>) -> String {
        self.objects.push(object.into());
        format!("{} 0 R", self.objects.len() + 2)
    }

    pub fn add_stream(&mut self, entries: &str, data: &[u8]) -> String {
        let header = format!("<< {entries} /Length {} >>\nstream\n", data.len());
        self.add_object([header.as_bytes(), data, b"\nendstream"].concat())
    }

    /// Makes an RGB `jpeg` available to later pages as `/Picture`.
    pub fn add_picture(&mut self, jpeg: &[u8]) {
        let image = image::load_from_memory(jpeg).unwrap();
        let entries = format!(
            "/Subtype /Image /Width {} /Height {} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode",
            image.width(),
            image.height(),
        );
        let stream = self.add_stream(&entries, jpeg);
        self.resource_entries = format!("/XObject << /Picture {stream} >>");
    }

    pub fn add_page(&mut self, content: &str) -> &mut Self {
        let stream = self.add_stream("", content.as_bytes());
        self.add_page_with_stream(&stream)
    }

    pub fn add_page_with_stream(&mut self, stream_reference: &str) -> &mut Self {
        let font = "/Type /Font /Subtype /Type1 /Encoding /WinAnsiEncoding /BaseFont";
        let page = self.add_object(format!(
            "<< /Type /Page /Parent 2 0 R /Contents {stream_reference} {} /Resources << {} /Font << {} \
             /Regular << {font} /Helvetica >> /Bold << {font} /Helvetica-Bold >> >> >> >>",
            self.page_entries, self.resource_entries, self.font_entries,
        ));
        self.page_references.push(page);
        self
    }

    /// Pages are 300 points wide and 200 high, unless `page_entries` has a `/MediaBox`.
    pub fn build(&self) -> Vec<u8> {
        let catalog = format!("<< /Type /Catalog /Pages 2 0 R {} >>", self.catalog_entries);
        let page_tree = format!(
            "<< /Type /Pages /MediaBox [0 0 300 200] /Count {} /Kids [{}] >>",
            self.page_references.len(),
            self.page_references.join(" "),
        );
        let objects = [&[catalog.into(), page_tree.into()], self.objects.as_slice()].concat();
        let entry_count = objects.len() + 1;
        let mut file = b"%PDF-1.7\n".to_vec();
        let mut table = format!("xref\n0 {entry_count}\n0000000000 65535 f \n");
        for (number, object) in (1..).zip(objects) {
            table += &format!("{:010} 00000 n \n", file.len());
            file.extend(
                [
                    format!("{number} 0 obj\n").as_bytes(),
                    &object,
                    b"\nendobj\n",
                ]
                .concat(),
            );
        }
        let table_offset = file.len();
        table += &format!(
            "trailer\n<< /Size {entry_count} /Root 1 0 R >>\nstartxref\n{table_offset}\n%%EOF\n"
        );
        [file, table.into()].concat()
    }
}

pub fn build_pdf(content: &str) -> Vec<u8> {
    PdfBuilder::default().add_page(content).build()
}

/// Returns the operators that draw `text` in 12 points. The origin is the bottom-left corner.
pub fn draw_text(x: i32, y: i32, text: &str) -> String {
    format!("BT /Regular 12 Tf {x} {y} Td ({text}) Tj ET\n")
}
