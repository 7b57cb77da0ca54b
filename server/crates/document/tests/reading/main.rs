//! Reads generated PDFs and images through the public interface, with the real OCR models.

mod image_formats;
mod installation;
mod pdf_files;
mod photos;
mod scanned_pdfs;
mod support;
mod text_layer;
