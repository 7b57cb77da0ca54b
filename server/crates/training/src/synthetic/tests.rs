use rust_decimal::Decimal;

use super::*;

fn generate_invoices() -> impl Iterator<Item = (u64, Sample)> {
    let samples = (0..1500).map(|seed| (seed, generate_sample(seed)));
    samples.filter(|(_, sample)| sample.expected.is_invoice)
}

#[test]
fn a_seed_always_gives_the_same_sample() {
    assert_eq!(generate_sample(7), generate_sample(7));
}

#[test]
fn different_seeds_give_different_documents() {
    assert_ne!(generate_sample(7).document, generate_sample(8).document);
}

#[test]
fn items_adjustments_and_tax_sum_to_the_total() {
    for (seed, sample) in generate_invoices() {
        let Some(items) = &sample.expected.line_items else {
            continue;
        };
        let line_sum: Decimal = items
            .iter()
            .chain(&sample.adjustments)
            .filter_map(|line| line.amount)
            .sum();
        let added_tax = sample
            .expected
            .tax
            .get_value()
            .filter(|_| !sample.is_tax_included);
        let total = line_sum + added_tax.copied().unwrap_or_default();
        assert_eq!(
            sample.expected.total.get_value(),
            Some(&total),
            "seed {seed}"
        );
    }
}

#[test]
fn every_invoice_prints_its_total() {
    for (seed, sample) in generate_invoices() {
        let mut roles = sample.annotations.iter().map(|annotation| annotation.role);
        assert!(roles.any(|role| role == Role::Total), "seed {seed}");
    }
}
