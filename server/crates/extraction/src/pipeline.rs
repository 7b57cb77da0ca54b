//! The stages of extraction, in order.

use tallyfold_document::Document;

use crate::candidates::Candidates;
use crate::countries::{Country, weigh_countries};
use crate::date_order::{DateOrderDecision, decide_date_order};
use crate::decoding::decode_invoice;
use crate::electronic::apply_embedded_invoice;
use crate::features::Features;
use crate::layout::Layout;
use crate::learning::record_candidates;
use crate::scoring::Models;
use crate::table::read_table;
use crate::{ExtractedInvoice, ExtractionOptions};

/// Returns the fields of `document`. For a document that is not an invoice, all are empty.
pub fn extract_invoice(document: &Document, options: &ExtractionOptions) -> ExtractedInvoice {
    Analysis::from_document(document).extract_invoice(Models::get_embedded(), options)
}

/// The results of the stages that need no model. Training computes them once per document.
#[derive(Debug)]
pub struct Analysis {
    pub layout: Layout,
    pub candidates: Candidates,
    pub countries: Vec<(&'static Country, f32)>,
    pub date_order: DateOrderDecision,
    pub features: Features,
    embedded_xml: Vec<String>,
}

impl Analysis {
    pub fn from_document(document: &Document) -> Self {
        let layout = Layout::from_document(document);
        let candidates = Candidates::find(&layout);
        let countries = weigh_countries(&layout);
        let date_order = decide_date_order(&layout, &candidates.dates, &countries);
        let features = Features::compute(&layout, &candidates, date_order.order);
        Self {
            layout,
            candidates,
            countries,
            date_order,
            features,
            embedded_xml: document.embedded_xml.clone(),
        }
    }

    pub fn extract_invoice(
        &self,
        models: &Models,
        options: &ExtractionOptions,
    ) -> ExtractedInvoice {
        let table = read_table(&self.layout, &models.table);
        let mut invoice = decode_invoice(self, &table, models, options);
        if invoice.is_invoice() {
            record_candidates(self, &mut invoice);
        }
        apply_embedded_invoice(&self.embedded_xml, &self.layout, &mut invoice);
        invoice
    }
}
