//! Collects the values that identify the vendor across its invoices.

use std::ops::RangeInclusive;

use tallyfold_document::TextSource;

use crate::VendorIdentifier;
use crate::candidates::{Candidate, Name, build_name_key};
use crate::layout::{Layout, compute_horizontal_overlap, join_tokens};
use crate::parties::{Party, find_party, list_domains};
use crate::vocabulary::Concept;

const MIN_TAX_ID_DIGIT_COUNT: usize = 7;
/// A direct debit notice prints the buyer's account within this many rows.
const DEBIT_NOTICE_ROW_COUNT: usize = 2;
/// A till prints its telephone number and its tax id within this many rows.
const RECEIPT_HEADER_ROW_COUNT: usize = 8;
const PHONE_DIGIT_COUNTS: RangeInclusive<usize> = 8..=13;

/// Returns the identifiers that belong to the vendor, the most specific first. A buyer's identifier
/// would merge all of a workspace's vendors, so a doubtful one is left out.
pub fn collect_vendor_identifiers(
    layout: &Layout,
    identifiers: &[Candidate<String>],
    vendor: &Candidate<Name>,
) -> Vec<VendorIdentifier> {
    let found = [
        find_tax_id(layout, identifiers, vendor).map(VendorIdentifier::TaxId),
        find_payee_iban(layout).map(VendorIdentifier::Iban),
        find_domain(layout, &vendor.value).map(VendorIdentifier::Domain),
        find_phone_number(layout, vendor).map(VendorIdentifier::Phone),
        Some(VendorIdentifier::Name(vendor.value.key.clone())),
    ];
    found.into_iter().flatten().collect()
}

/// Returns a tax id under the seller's heading, in the vendor's block, in the footer or in the
/// header of a till receipt.
fn find_tax_id(
    layout: &Layout,
    identifiers: &[Candidate<String>],
    vendor: &Candidate<Name>,
) -> Option<String> {
    let vendor_block_index = layout.get_segment(vendor.span.segment_id).block_index;
    let is_vendor_text = |candidate: &&Candidate<String>| {
        let segment = layout.get_segment(candidate.span.segment_id);
        let row_index = candidate.span.get_row_index();
        let page = layout.get_page(row_index);
        let is_in_footer = page.is_in_footer(&segment.bounds);
        let is_in_receipt_header = page.is_till_roll() && row_index <= RECEIPT_HEADER_ROW_COUNT;
        match find_party(layout, &candidate.span) {
            Some(label) => label.party == Party::Seller,
            None => {
                is_in_footer || is_in_receipt_header || segment.block_index == vendor_block_index
            }
        }
    };
    let tax_ids = identifiers
        .iter()
        .filter(|candidate| has_tax_id_label(candidate))
        .filter(is_vendor_text);
    tax_ids
        .map(|candidate| remove_punctuation(&candidate.value))
        .find(|tax_id| tax_id.bytes().filter(u8::is_ascii_digit).count() >= MIN_TAX_ID_DIGIT_COUNT)
}

fn find_payee_iban(layout: &Layout) -> Option<String> {
    let is_debited = |row_index: usize| {
        let rows = &layout.rows[row_index.saturating_sub(DEBIT_NOTICE_ROW_COUNT)..=row_index];
        rows.iter()
            .any(|row| row.concepts.contains(Concept::DirectDebit))
    };
    let mut segments = layout
        .iter_segments()
        .filter(|(id, _)| !is_debited(id.row_index));
    segments.find_map(|(_, segment)| find_iban(&segment.text))
}

/// Returns a domain that spells a part of `name`, which excludes mail providers and the buyer.
fn find_domain(layout: &Layout, name: &Name) -> Option<String> {
    let is_name_part = |label: &str| {
        let key = build_name_key(label);
        key.len() > 3 && name.key.contains(&key)
    };
    let mut domains = list_domains(layout).into_iter().map(|(_, domain)| domain);
    domains.find(|domain| domain.split('.').rev().skip(1).any(is_name_part))
}

fn has_tax_id_label(candidate: &Candidate<String>) -> bool {
    let concepts = candidate.labels.left.concepts;
    candidate.labels.left.nearest_concepts.contains_any(&[
        Concept::TaxId,
        Concept::Tax,
        Concept::Number,
    ]) && concepts.contains_any(&[Concept::TaxId, Concept::Tax])
        && !concepts.contains_any(&[
            Concept::Customer,
            Concept::BillTo,
            Concept::FunctionWord,
            Concept::Invoice,
        ])
}

fn remove_punctuation(text: &str) -> String {
    text.chars()
        .filter(char::is_ascii_alphanumeric)
        .map(|character| character.to_ascii_uppercase())
        .collect()
}

/// Returns the first run of words in `text` that has the form and the checksum of an IBAN.
fn find_iban(text: &str) -> Option<String> {
    let words: Vec<&str> = text.split([' ', ':']).collect();
    let starts_iban = |word: &str| {
        matches!(
            word.as_bytes(),
            [b'A'..=b'Z', b'A'..=b'Z', b'0'..=b'9', b'0'..=b'9', ..]
        )
    };
    (0..words.len())
        .filter(|&start| starts_iban(words[start]))
        .find_map(|start| {
            let runs = (start + 1..=words.len().min(start + 9))
                .map(|end| remove_punctuation(&words[start..end].concat()));
            runs.filter(|run| (15..=34).contains(&run.len()))
                .find(|run| has_iban_checksum(run))
        })
}

fn has_iban_checksum(iban: &str) -> bool {
    let digits = iban[4..]
        .chars()
        .chain(iban[..4].chars())
        .filter_map(|character| character.to_digit(36));
    digits.fold(0, |remainder, digit| {
        (remainder * if digit < 10 { 10 } else { 100 } + digit) % 97
    }) == 1
}

/// Returns the digits of the telephone number in a receipt's header, which OCR reads more reliably
/// than the name above it. A second column or a later block can be the buyer's, and ends the search.
fn find_phone_number(layout: &Layout, vendor: &Candidate<Name>) -> Option<String> {
    use Concept::*;
    if layout.get_page(vendor.span.get_row_index()).source != TextSource::Ocr {
        return None;
    }
    let rows = layout.rows[vendor.span.get_row_index()..]
        .iter()
        .take(RECEIPT_HEADER_ROW_COUNT);
    let name = layout.get_segment(vendor.span.segment_id);
    let (mut previous_bottom, text_height) = (name.bounds.bottom, name.bounds.height());
    let row = rows
        .take_while(|row| {
            !row.concepts
                .contains_any(&[BillTo, ShipTo, Addressee, Customer, Invoice, Date])
        })
        .take_while(|row| {
            let gap = row.bounds.top - std::mem::replace(&mut previous_bottom, row.bounds.bottom);
            gap < text_height
                && compute_horizontal_overlap(&row.bounds, &name.bounds) > 0.0
                && (row.segments.len() == 1 || row.segments[0].concepts.contains(Phone))
        })
        .find(|row| row.segments[0].concepts.contains(Phone))?;
    let text = join_tokens(row.iter_tokens());
    let mut runs = text.split(|character: char| character.is_alphabetic() || character == '/');
    let digits = runs
        .find(|run| run.contains(|character: char| character.is_ascii_digit()))?
        .replace(|character: char| !character.is_ascii_digit(), "");
    PHONE_DIGIT_COUNTS.contains(&digits.len()).then_some(digits)
}
