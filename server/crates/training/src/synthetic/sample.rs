//! A generated document with its labels.

use tallyfold_document::{Document, Rect};
use tallyfold_extraction::TaxLine;

use crate::expected::{Expected, ExpectedLineItem};

/// What a printed text means. The index of an item role refers to `Expected::line_items`.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Role {
    VendorName,
    InvoiceNumber,
    InvoiceDate,
    DueDate,
    Subtotal,
    /// The sum of all taxes, or the amount of one tax rate.
    Tax,
    Total,
    /// The amount of a row between subtotal and total.
    Adjustment,
    ItemDescription(usize),
    /// A further line about an item, which its expected description omits.
    ItemDetail(usize),
    ItemQuantity(usize),
    ItemUnitPrice(usize),
    ItemAmount(usize),
}

/// The position of one word of a printed value, in the page units of `Word::bounds`.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Annotation {
    pub page_index: usize,
    pub bounds: Rect,
    pub role: Role,
}

#[derive(Debug, Clone, Default, PartialEq)]
pub struct Sample {
    pub document: Document,
    pub expected: Expected,
    /// The signed rows between subtotal and total.
    pub adjustments: Vec<ExpectedLineItem>,
    pub tax_lines: Vec<TaxLine>,
    /// Whether the line amounts include tax. `expected.subtotal` is then unlabelled.
    pub is_tax_included: bool,
    pub annotations: Vec<Annotation>,
}
