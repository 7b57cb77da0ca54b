use super::*;

fn build_line(kind: LineItemKind, amount: &str) -> LineItem {
    LineItem {
        kind,
        description: "Line".to_owned(),
        quantity: None,
        unit_price: None,
        amount: amount.parse().unwrap(),
    }
}

/// `sums` are subtotal, tax and total; an empty one is absent.
fn list_reasons(confidence: f32, sums: [&str; 3], line_items: &[LineItem]) -> Vec<ReviewReason> {
    let [subtotal, tax, total] = sums.map(|sum| sum.parse().ok());
    let (status, reasons) = decide_status(
        confidence,
        Amounts {
            subtotal,
            tax,
            total,
            line_items,
        },
    );
    assert_eq!(status == Status::Parsed, reasons.is_empty());
    reasons
}

#[test]
fn the_confidence_threshold_is_inclusive() {
    assert_eq!(list_reasons(0.7, ["", "", "10.00"], &[]), []);
    assert_eq!(
        list_reasons(0.69, ["", "", "10.00"], &[]),
        [ReviewReason::LowConfidence]
    );
}

#[test]
fn a_missing_total_needs_review() {
    assert_eq!(
        list_reasons(1.0, ["10.00", "", ""], &[]),
        [ReviewReason::MissingTotal]
    );
}

#[test]
fn the_total_may_differ_by_two_cents() {
    assert_eq!(list_reasons(1.0, ["100.00", "20.00", "120.02"], &[]), []);
    assert_eq!(
        list_reasons(1.0, ["100.00", "20.00", "120.03"], &[]),
        [ReviewReason::TotalMismatch]
    );
}

#[test]
fn items_may_differ_from_the_subtotal_by_two_cents() {
    let check = |amount| {
        list_reasons(
            1.0,
            ["100.00", "", "100.00"],
            &[build_line(LineItemKind::Item, amount)],
        )
    };
    assert_eq!(check("99.98"), []);
    assert_eq!(check("99.97"), [ReviewReason::LineSumMismatch]);
}

#[test]
fn adjustments_count_toward_the_total_and_not_the_subtotal() {
    let lines = [
        build_line(LineItemKind::Item, "100.00"),
        build_line(LineItemKind::Adjustment, "-10.00"),
    ];
    assert_eq!(list_reasons(1.0, ["100.00", "18.00", "108.00"], &lines), []);
}

#[test]
fn lines_that_include_tax_are_checked_against_the_total() {
    let check = |amount| {
        list_reasons(
            1.0,
            ["", "20.00", "120.00"],
            &[build_line(LineItemKind::Item, amount)],
        )
    };
    assert_eq!(check("120.00"), []);
    assert_eq!(check("110.00"), [ReviewReason::LineSumMismatch]);
}

#[test]
fn net_lines_without_a_printed_subtotal_add_up_with_the_tax() {
    assert_eq!(
        list_reasons(
            1.0,
            ["", "20.00", "120.00"],
            &[build_line(LineItemKind::Item, "100.00")]
        ),
        []
    );
}

#[test]
fn every_failed_check_is_a_reason() {
    let reasons = list_reasons(
        0.1,
        ["100.00", "20.00", "130.00"],
        &[build_line(LineItemKind::Item, "90.00")],
    );
    assert_eq!(
        reasons,
        [
            ReviewReason::LowConfidence,
            ReviewReason::LineSumMismatch,
            ReviewReason::TotalMismatch
        ]
    );
}
