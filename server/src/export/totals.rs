//! The accountant's sums: totals per currency, and tax per rate. Currencies are never added together.

use std::collections::BTreeMap;

use rust_decimal::Decimal;
use tallyfold_extraction::TaxLine;

use super::csv_format::Cell;
use super::rows::{CsvRow, InvoiceRow};

/// The statuses that the app's list and dashboard sum as well.
const COUNTED_STATUSES: [&str; 2] = ["parsed", "needs_review"];

#[derive(Debug, Default, PartialEq)]
pub struct CurrencyTotal {
    currency: Option<String>,
    invoice_count: usize,
    tax: Decimal,
    total: Decimal,
}

impl CsvRow for CurrencyTotal {
    const HEADER: &[&str] = &["Currency", "Invoices", "Net", "Tax", "Total"];

    fn to_cells(&self) -> Vec<Cell<'_>> {
        vec![
            Cell::Text(self.currency.as_deref()),
            Cell::Number(Some(self.invoice_count.into())),
            Cell::Amount(Some(self.total - self.tax)),
            Cell::Amount(Some(self.tax)),
            Cell::Amount(Some(self.total)),
        ]
    }
}

#[derive(Debug, PartialEq)]
pub struct RateTotal {
    currency: Option<String>,
    /// `None` collects the tax that no invoice breaks down by rate.
    rate: Option<Decimal>,
    /// `None` if an invoice does not state it, since a partial sum would mislead.
    net: Option<Decimal>,
    tax: Decimal,
}

impl CsvRow for RateTotal {
    const HEADER: &[&str] = &["Currency", "Rate (%)", "Net", "Tax"];

    fn to_cells(&self) -> Vec<Cell<'_>> {
        vec![
            Cell::Text(self.currency.as_deref()),
            Cell::Number(self.rate),
            Cell::Amount(self.net),
            Cell::Amount(Some(self.tax)),
        ]
    }
}

pub fn sum_by_currency(invoices: &[InvoiceRow]) -> Vec<CurrencyTotal> {
    let mut totals = BTreeMap::new();
    for (invoice, total) in list_counted_invoices(invoices) {
        let sum = totals
            .entry(&invoice.currency)
            .or_insert_with(|| CurrencyTotal {
                currency: invoice.currency.clone(),
                ..Default::default()
            });
        sum.invoice_count += 1;
        sum.tax += invoice.tax.unwrap_or_default();
        sum.total += total;
    }
    totals.into_values().collect()
}

pub fn sum_by_rate(invoices: &[InvoiceRow]) -> Vec<RateTotal> {
    let mut totals = BTreeMap::new();
    for (invoice, total) in list_counted_invoices(invoices) {
        for line in list_tax_lines(invoice, total) {
            // Withholding at 15% must not offset VAT at 15%.
            let is_withholding = line.tax_amount * line.net_amount.unwrap_or(total) < Decimal::ZERO;
            let rate = line
                .rate
                .map(|rate| if is_withholding { -rate.abs() } else { rate });
            let sum = totals
                .entry((&invoice.currency, rate))
                .or_insert_with(|| RateTotal {
                    currency: invoice.currency.clone(),
                    rate,
                    net: Some(Decimal::ZERO),
                    tax: Decimal::ZERO,
                });
            sum.net = sum
                .net
                .zip(line.net_amount)
                .map(|(net, line_net)| net + line_net);
            sum.tax += line.tax_amount;
        }
    }
    totals.into_values().collect()
}

/// Returns each invoice that counts, with its total.
fn list_counted_invoices(invoices: &[InvoiceRow]) -> impl Iterator<Item = (&InvoiceRow, Decimal)> {
    invoices
        .iter()
        .filter(|invoice| COUNTED_STATUSES.contains(&invoice.status.as_str()))
        .filter_map(|invoice| Some((invoice, invoice.total?)))
}

/// Returns lines that sum to the invoice's tax. Stored lines do not if only the tax was corrected.
fn list_tax_lines(invoice: &InvoiceRow, total: Decimal) -> Vec<TaxLine> {
    let tax = invoice.tax.unwrap_or_default();
    let line_sum: Decimal = invoice.tax_lines.iter().map(|line| line.tax_amount).sum();
    let net = Some(total - tax);
    match invoice.tax_lines.as_slice() {
        [line] if line_sum == tax => vec![TaxLine {
            net_amount: line.net_amount.or(net),
            ..*line
        }],
        lines @ [_, _, ..] if line_sum == tax => lines.to_vec(),
        _ => vec![TaxLine {
            rate: None,
            net_amount: net,
            tax_amount: tax,
        }],
    }
}

#[cfg(test)]
mod tests {
    use sqlx::types::Json;

    use super::*;
    use crate::invoices::MimeType;

    /// Each of `tax_lines` is `(rate, net amount, tax amount)`.
    fn build_invoice(total: i64, tax: i64, tax_lines: &[(i64, Option<i64>, i64)]) -> InvoiceRow {
        let tax_lines = tax_lines
            .iter()
            .map(|&(rate, net_amount, tax_amount)| TaxLine {
                rate: Some(rate.into()),
                net_amount: net_amount.map(Decimal::from),
                tax_amount: tax_amount.into(),
            });
        InvoiceRow {
            status: "parsed".into(),
            total: Some(total.into()),
            tax: Some(tax.into()),
            tax_lines: Json(tax_lines.collect()),
            invoice_date: None,
            vendor_name: None,
            invoice_number: None,
            due_date: None,
            currency: None,
            subtotal: None,
            tag_names: None,
            file_name: String::new(),
            file_key: String::new(),
            mime_type: MimeType::Pdf,
        }
    }

    fn build_rate_total(rate: Option<i64>, net: Option<i64>, tax: i64) -> RateTotal {
        RateTotal {
            currency: None,
            rate: rate.map(Decimal::from),
            net: net.map(Decimal::from),
            tax: tax.into(),
        }
    }

    #[test]
    fn failed_invoice_is_not_counted() {
        let invoice = InvoiceRow {
            status: "failed".into(),
            ..build_invoice(119, 19, &[])
        };
        assert_eq!(sum_by_currency(&[invoice]), []);
    }

    #[test]
    fn credit_note_reduces_its_rate() {
        let invoices = [
            build_invoice(238, 38, &[(19, Some(200), 38)]),
            build_invoice(-119, -19, &[(19, Some(-100), -19)]),
        ];
        assert_eq!(
            sum_by_rate(&invoices),
            [build_rate_total(Some(19), Some(100), 19)]
        );
    }

    #[test]
    fn withholding_has_its_own_negative_rate() {
        let invoice = build_invoice(100, 0, &[(15, Some(100), 15), (15, Some(100), -15)]);
        let expected = [
            build_rate_total(Some(-15), Some(100), -15),
            build_rate_total(Some(15), Some(100), 15),
        ];
        assert_eq!(sum_by_rate(&[invoice]), expected);
    }

    #[test]
    fn refunded_deposit_keeps_its_positive_rate() {
        let invoice = build_invoice(416, 16, &[(7, Some(500), 35), (19, Some(-100), -19)]);
        assert_eq!(
            sum_by_rate(&[invoice])[1],
            build_rate_total(Some(19), Some(-100), -19)
        );
    }

    #[test]
    fn tax_that_differs_from_its_lines_has_no_rate() {
        let invoice = build_invoice(107, 7, &[(19, Some(100), 19)]);
        assert_eq!(
            sum_by_rate(&[invoice]),
            [build_rate_total(None, Some(100), 7)]
        );
    }

    #[test]
    fn single_rate_without_a_net_amount_uses_the_invoices_net() {
        let invoice = build_invoice(119, 19, &[(19, None, 19)]);
        assert_eq!(
            sum_by_rate(&[invoice]),
            [build_rate_total(Some(19), Some(100), 19)]
        );
    }

    #[test]
    fn net_is_empty_when_one_of_several_rates_does_not_state_it() {
        let invoice = build_invoice(226, 26, &[(7, None, 7), (19, Some(100), 19)]);
        assert_eq!(
            sum_by_rate(&[invoice])[0],
            build_rate_total(Some(7), None, 7)
        );
    }
}
