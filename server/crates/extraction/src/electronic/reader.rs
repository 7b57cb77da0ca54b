//! Reads the values of one XML invoice.

use chrono::NaiveDate;
use roxmltree::Node;
use rust_decimal::Decimal;

use super::syntax::{AdjustmentSyntax, ItemSyntax, TaxLineSyntax, find_syntax};
use super::xml::{Path, read_node_number};
use crate::{LineItem, LineItemKind, TaxLine};

/// The UNTDID 1001 document types that EN 16931 treats as credit notes.
const CREDIT_NOTE_TYPE_CODES: [&str; 13] = [
    "81", "83", "261", "262", "296", "308", "381", "396", "420", "458", "502", "503", "532",
];

/// In the EXTENDED profile, `GROUP` and `INFORMATION` lines repeat the amounts of `DETAIL` lines.
const LINE_ROLE: Path = Path("AssociatedDocumentLineDocument/LineStatusReasonCode");

const MAX_PRICE_SCALE: u32 = 6;

pub struct EmbeddedInvoice {
    pub vendor_name: Option<String>,
    pub invoice_number: Option<String>,
    pub invoice_date: Option<NaiveDate>,
    pub due_date: Option<NaiveDate>,
    pub currency: Option<String>,
    pub line_total: Option<Decimal>,
    /// `line_total` plus the adjustments.
    pub tax_basis: Option<Decimal>,
    pub tax: Option<Decimal>,
    pub total: Decimal,
    pub line_items: Vec<LineItem>,
    pub tax_lines: Vec<TaxLine>,
}

/// Returns `None` unless `xml` is a CII or UBL invoice with a total. The XML parser refuses a
/// document type declaration, so no entity is expanded.
pub fn read_invoice(xml: &str) -> Option<EmbeddedInvoice> {
    let document = roxmltree::Document::parse(xml.trim_start()).ok()?;
    let root = document.root_element();
    let syntax = find_syntax(root.tag_name().name())?;
    let currency = syntax
        .currency
        .read_text(root)
        .filter(|code| is_currency_code(code));
    let read_amount = |path| read_amount_in_currency(path, root, currency.as_deref());
    let items = syntax.items.elements.select_nodes(root).into_iter();
    let adjustments = syntax.adjustments.elements.select_nodes(root).into_iter();
    let tax_lines = syntax.tax_lines.elements.select_nodes(root).into_iter();
    let mut invoice = EmbeddedInvoice {
        vendor_name: syntax.vendor_name.read_text(root),
        invoice_number: syntax.invoice_number.read_text(root),
        invoice_date: syntax.invoice_date.read_date(root),
        due_date: syntax.due_date.read_date(root),
        line_total: read_amount(syntax.line_total),
        tax_basis: read_amount(syntax.tax_basis),
        tax: read_amount(syntax.tax),
        total: read_amount(syntax.total)?,
        currency,
        line_items: items
            .filter_map(|node| read_item(node, &syntax.items))
            .chain(adjustments.filter_map(|node| read_adjustment(node, &syntax.adjustments)))
            .collect(),
        tax_lines: tax_lines
            .filter_map(|node| read_tax_line(node, &syntax.tax_lines))
            .collect(),
    };
    let type_code = syntax.type_code.read_text(root).unwrap_or_default();
    let is_credit_note =
        root.has_tag_name("CreditNote") || CREDIT_NOTE_TYPE_CODES.contains(&type_code.as_str());
    // Some issuers already give a credit note negative amounts.
    if is_credit_note && invoice.total > Decimal::ZERO {
        invoice.negate_amounts();
    }
    Some(invoice)
}

impl EmbeddedInvoice {
    fn negate_amounts(&mut self) {
        let mut amounts = vec![Some(&mut self.total)];
        amounts
            .extend([&mut self.line_total, &mut self.tax_basis, &mut self.tax].map(Option::as_mut));
        for line in &mut self.line_items {
            amounts.extend([Some(&mut line.amount), line.unit_price.as_mut()]);
        }
        for line in &mut self.tax_lines {
            amounts.extend([Some(&mut line.tax_amount), line.net_amount.as_mut()]);
        }
        for amount in amounts
            .into_iter()
            .flatten()
            .filter(|amount| !amount.is_zero())
        {
            *amount = -*amount;
        }
    }
}

fn is_currency_code(code: &str) -> bool {
    code.len() == 3 && code.bytes().all(|byte| byte.is_ascii_uppercase())
}

/// An invoice can repeat an amount in the seller's accounting currency.
fn read_amount_in_currency(path: Path, root: Node, currency: Option<&str>) -> Option<Decimal> {
    let has_other_currency = |node: &Node| {
        node.attribute("currencyID")
            .is_some_and(|code| Some(code) != currency)
    };
    read_node_number(
        path.select_nodes(root)
            .into_iter()
            .min_by_key(has_other_currency)?,
    )
}

fn read_item(node: Node, syntax: &ItemSyntax) -> Option<LineItem> {
    if matches!(
        LINE_ROLE.read_text(node).as_deref(),
        Some("GROUP" | "INFORMATION")
    ) {
        return None;
    }
    let price_quantity = syntax
        .price_quantity
        .read_number(node)
        .unwrap_or(Decimal::ONE);
    let unit_price = syntax
        .price
        .read_number(node)
        .and_then(|price| price.checked_div(price_quantity));
    Some(LineItem {
        kind: LineItemKind::Item,
        description: syntax.description.read_text(node).unwrap_or_default(),
        quantity: syntax
            .quantity
            .read_number(node)
            .map(|quantity| quantity.normalize()),
        unit_price: unit_price.map(|price| price.round_dp(MAX_PRICE_SCALE)),
        amount: syntax.amount.read_number(node)?,
    })
}

fn read_adjustment(node: Node, syntax: &AdjustmentSyntax) -> Option<LineItem> {
    let amount = syntax
        .amount
        .read_number(node)
        .filter(|amount| !amount.is_zero())?;
    let is_allowance = matches!(
        syntax.is_charge.read_text(node).as_deref(),
        Some("false" | "0")
    );
    Some(LineItem {
        kind: LineItemKind::Adjustment,
        description: syntax.description.read_text(node).unwrap_or_default(),
        quantity: None,
        unit_price: None,
        amount: if is_allowance { -amount } else { amount },
    })
}

fn read_tax_line(node: Node, syntax: &TaxLineSyntax) -> Option<TaxLine> {
    Some(TaxLine {
        rate: syntax.rate.read_number(node).map(|rate| rate.normalize()),
        net_amount: syntax.net_amount.read_number(node),
        tax_amount: syntax.tax_amount.read_number(node)?,
    })
}
