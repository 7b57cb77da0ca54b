//! Whether a vendor prints the day or the month first.

use chrono::NaiveDate;

use super::{Correction, Value, replace_value};
use crate::values::{DateOrder, PrintedDate, find_dates};
use crate::{ExtractedInvoice, Field};

fn read_date(text: &str) -> Option<PrintedDate> {
    find_dates(text).first().map(|(_, date)| *date)
}

fn list_dates(invoice: &ExtractedInvoice) -> Vec<PrintedDate> {
    let dates = invoice
        .printed_values
        .iter()
        .filter(|printed| matches!(printed.value, Value::Date(_)));
    dates
        .filter_map(|printed| read_date(&printed.text))
        .collect()
}

/// Returns the only order in which the page prints the user's dates, if there is one.
pub fn infer_order(invoice: &ExtractedInvoice, correction: &Correction) -> Option<DateOrder> {
    let dates = list_dates(invoice);
    let is_supported = |order: DateOrder| {
        dates.iter().any(|date| {
            (date.is_ambiguous() || date.proven_order == Some(order))
                && [correction.invoice_date, correction.due_date]
                    .contains(&Some(date.resolve(order)))
        })
    };
    match (
        is_supported(DateOrder::DayFirst),
        is_supported(DateOrder::MonthFirst),
    ) {
        (true, false) => Some(DateOrder::DayFirst),
        (false, true) => Some(DateOrder::MonthFirst),
        _ => None,
    }
}

/// Reads the ambiguous dates in `order`, unless another date of the invoice disproves it.
pub fn reread_dates(invoice: &mut ExtractedInvoice, order: Option<DateOrder>) {
    let Some(order) = order else { return };
    if list_dates(invoice)
        .iter()
        .any(|date| date.proven_order.is_some_and(|proven| proven != order))
    {
        return;
    }
    for printed in &mut invoice.printed_values {
        if let (Value::Date(value), Some(date)) = (
            &mut printed.value,
            read_date(&printed.text).filter(PrintedDate::is_ambiguous),
        ) {
            *value = date.resolve(order);
            printed.order_probability = None;
        }
    }
    reread_field(&mut invoice.invoice_date, order);
    reread_field(&mut invoice.due_date, order);
}

fn reread_field(field: &mut Field<NaiveDate>, order: DateOrder) {
    // Only a date from embedded XML is certain despite its ambiguous notation.
    if field.confidence >= 1.0 {
        return;
    }
    if let Some(date) = field
        .printed_text
        .as_deref()
        .and_then(read_date)
        .filter(PrintedDate::is_ambiguous)
    {
        replace_value(field, Some(date.resolve(order)));
    }
}
