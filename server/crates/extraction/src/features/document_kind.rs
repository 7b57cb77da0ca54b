//! The features that tell an invoice from another document with amounts.

use super::FeatureTable;
use crate::layout::{Layout, Row, Token};
use crate::titles::{has_invoice_title, has_other_title};
use crate::vocabulary::Concept::{self, *};
use crate::vocabulary::ConceptSet;

const DOCUMENT_CONCEPTS: [Concept; 12] = [
    Invoice,
    Receipt,
    BillTo,
    Subtotal,
    Tax,
    TaxId,
    Due,
    AmountDue,
    PaymentMethod,
    Change,
    Thanks,
    UnitPrice,
];
const MIN_PROSE_TOKEN_COUNT: usize = 10;

pub struct DocumentKind {
    concepts: ConceptSet,
    has_invoice_title: bool,
    has_other_title: bool,
    other_kind_row_count: usize,
    prose_share: f32,
    has_cents: bool,
    has_date: bool,
}

impl DocumentKind {
    pub fn describe(layout: &Layout) -> Self {
        let is_prose = |row: &&Row| {
            row.segments
                .iter()
                .any(|segment| segment.tokens.len() >= MIN_PROSE_TOKEN_COUNT)
        };
        let first_page = || layout.iter_first_page_rows();
        let row_concepts = || layout.rows.iter().map(|row| row.concepts);
        let mut numbers = layout.iter_tokens().filter_map(Token::get_number);
        Self {
            concepts: row_concepts().collect(),
            has_invoice_title: has_invoice_title(layout),
            has_other_title: has_other_title(layout),
            other_kind_row_count: row_concepts()
                .filter(|concepts| concepts.contains(OtherDocument))
                .count(),
            prose_share: first_page().filter(is_prose).count() as f32 / first_page().count() as f32,
            has_cents: numbers.any(|number| number.value.scale() == 2),
            has_date: layout.iter_tokens().any(|token| token.get_date().is_some()),
        }
    }

    pub fn add_features(&self, table: &mut FeatureTable) {
        table.add_concepts("document", &DOCUMENT_CONCEPTS, self.concepts);
        table.add_flag("document.has_invoice_title", self.has_invoice_title);
        table.add_flag("document.has_other_title", self.has_other_title);
        table.add_count("document.other_kind_row_count", self.other_kind_row_count);
        table.add("document.prose_share", self.prose_share);
        table.add_flag("document.has_cents", self.has_cents);
        table.add_flag("document.has_date", self.has_date);
    }
}
