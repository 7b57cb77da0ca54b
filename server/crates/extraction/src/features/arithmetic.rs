//! Finds the sums and tax rates that relate the amounts of a document.

use std::collections::{BTreeSet, HashMap};

use strum::VariantArray;

use super::FeatureTable;
use super::relation::{RIVAL_RELATIONS, Relation};
use crate::candidates::{Amount, AmountRole, Candidate, Cents, TOLERANCE};
use crate::layout::{Layout, Token};
use crate::tax_rates::{COMMON_RATES, find_row_rate, is_plausible_rate, matches_rate};

const MAX_PRINTED_RATE_COUNT: usize = 8;
const MAX_COLUMN_TERM_COUNT: usize = 60;
/// A subtotal, its adjustments and its taxes are at most this many rows.
const MAX_SUMMARY_TERM_COUNT: usize = 6;

pub struct Arithmetic<'a> {
    layout: &'a Layout,
    candidates: &'a [Candidate<Amount>],
    printed: &'a [Candidate<Amount>],
    /// A bit for each `Relation` of each value.
    relations: HashMap<Cents, u32>,
}

impl<'a> Arithmetic<'a> {
    pub fn analyze(
        layout: &'a Layout,
        candidates: &'a [Candidate<Amount>],
        printed_count: usize,
    ) -> Self {
        let printed = &candidates[..printed_count];
        let mut arithmetic = Self {
            layout,
            candidates,
            printed,
            relations: HashMap::new(),
        };
        arithmetic.relate_by_rate();
        arithmetic.relate_by_label();
        arithmetic.relate_by_column();
        arithmetic.relate_by_difference();
        arithmetic.relate_by_breakdown();
        arithmetic.relate_totals();
        arithmetic
    }

    pub fn add_features(&self, table: &mut FeatureTable, index: usize) {
        let amount = &self.candidates[index].value;
        let bits = self
            .relations
            .get(&amount.cents)
            .copied()
            .unwrap_or_default();
        table.add_flags("relation", Relation::VARIANTS, |relation| {
            bits & 1 << relation as u32 != 0
        });
        let other_bits = self
            .relations
            .iter()
            .filter(|&(&cents, _)| cents != amount.cents)
            .fold(0, |all, (_, bits)| all | bits);
        table.add_flags("other_value.relation", &RIVAL_RELATIONS, |relation| {
            other_bits & 1 << relation as u32 != 0
        });
        let row_index = amount.part_indices.first().copied().unwrap_or(index);
        table.add_flag(
            "matches_rate_in_row",
            find_row_rate(self.layout, self.printed, row_index).is_some(),
        );
    }

    fn record(&mut self, cents: Cents, relation: Relation) {
        *self.relations.entry(cents).or_default() |= 1 << relation as u32;
    }

    fn collect_values(&self, has_role: impl Fn(AmountRole) -> bool) -> BTreeSet<Cents> {
        let amounts = self.printed.iter().map(|candidate| &candidate.value);
        amounts
            .filter(|amount| amount.cents > 0 && has_role(amount.role))
            .map(|amount| amount.cents)
            .collect()
    }

    fn relate_by_rate(&mut self) {
        let percentages = self.layout.iter_tokens().filter_map(Token::get_percentage);
        let rates: BTreeSet<_> = percentages
            .filter(|&rate| is_plausible_rate(rate))
            .collect();
        let rates: Vec<f64> = rates
            .iter()
            .take(MAX_PRINTED_RATE_COUNT)
            .map(|rate| rate.as_f64())
            .collect();
        let values = self.collect_values(|_| true);
        let taxes: BTreeSet<Cents> = self
            .candidates
            .iter()
            .map(|candidate| candidate.value.cents)
            .collect();
        for &base in &values {
            for &tax in taxes.range(1..=(base / 2).max(1)) {
                let has_printed_rate = rates.iter().any(|&rate| matches_rate(base, tax, rate));
                if has_printed_rate {
                    self.record(tax, Relation::TaxOfAmount);
                }
                if rates
                    .iter()
                    .any(|&rate| matches_rate(base - tax, tax, rate))
                {
                    self.record(tax, Relation::TaxWithinAmount);
                    self.record(base, Relation::GrossOfTax);
                }
                if !values.contains(&(base + tax)) {
                    continue;
                }
                if has_printed_rate {
                    self.record(base, Relation::NetAtPrintedRate);
                    self.record(tax, Relation::TaxAtPrintedRate);
                    self.record(base + tax, Relation::GrossAtPrintedRate);
                }
                if COMMON_RATES
                    .iter()
                    .any(|&rate| matches_rate(base, tax, rate))
                {
                    self.record(base, Relation::NetAtCommonRate);
                    self.record(tax, Relation::TaxAtCommonRate);
                    self.record(base + tax, Relation::GrossAtCommonRate);
                }
            }
        }
    }

    fn relate_by_label(&mut self) {
        let values = self.collect_values(|_| true);
        let mut taxes = self.collect_values(|role| role == AmountRole::Tax);
        for sum in &self.candidates[self.printed.len()..] {
            taxes.insert(sum.value.cents);
            if values.contains(&sum.value.cents) {
                self.record(sum.value.cents, Relation::TaxRowSum);
            }
            for &index in &sum.value.part_indices {
                self.record(self.printed[index].value.cents, Relation::TaxRowTerm);
            }
        }
        for &tax in &taxes {
            for &net in values
                .iter()
                .filter(|&&net| net > 2 * tax && values.contains(&(net + tax)))
            {
                self.record(net, Relation::NetOfLabelledTax);
                self.record(net + tax, Relation::GrossOfLabelledTax);
            }
        }
        let subtotals = self.collect_values(|role| {
            matches!(
                role,
                AmountRole::Net | AmountRole::Subtotal | AmountRole::Total
            )
        });
        for total in self.collect_values(AmountRole::is_total) {
            for subtotal in subtotals.range(..total) {
                self.record(total - subtotal, Relation::SummaryDifference);
            }
        }
        for pair in self
            .printed
            .windows(2)
            .filter(|pair| pair[1].value.role == AmountRole::Change)
        {
            self.record(
                pair[0].value.cents - pair[1].value.cents,
                Relation::PaymentMinusChange,
            );
        }
    }

    fn relate_totals(&mut self) {
        let values = self.collect_values(|role| role != AmountRole::Unrelated);
        let totals = self.collect_values(AmountRole::is_total);
        let balances: BTreeSet<Cents> = (self.printed.iter())
            .filter(|other| other.is_earlier_balance())
            .map(|other| other.value.cents)
            .collect();
        let mut sums = self.collect_values(|role| role.is_total() || role == AmountRole::Unknown);
        sums.retain(|sum| !balances.contains(sum));
        for &sum in &sums {
            for balance in balances
                .iter()
                .filter(|&balance| values.contains(&(sum + balance)))
            {
                self.record(sum, Relation::BeforeEarlierBalance);
                self.record(sum + balance, Relation::AfterEarlierBalance);
            }
        }
        for &total in &totals {
            for &part in totals.range(..total) {
                if 2 * part != total && totals.contains(&(total - part)) {
                    self.record(part, Relation::PartialTotal);
                    self.record(total, Relation::SumOfTotals);
                }
            }
        }
    }

    fn relate_by_breakdown(&mut self) {
        let totals = self.collect_values(AmountRole::is_total);
        for (index, candidate) in self.candidates.iter().enumerate() {
            let parts = if candidate.value.is_printed() {
                &[index][..]
            } else {
                &candidate.value.part_indices
            };
            let gross: Option<Cents> = parts
                .iter()
                .map(|&part| Some(find_row_rate(self.layout, self.printed, part)?.gross_cents))
                .sum();
            if gross.is_some_and(|gross| {
                totals
                    .range(gross - TOLERANCE..=gross + TOLERANCE)
                    .next()
                    .is_some()
            }) {
                self.record(candidate.value.cents, Relation::CompleteTax);
            }
        }
    }

    fn relate_by_difference(&mut self) {
        use Relation::*;
        for (index, candidate) in self
            .printed
            .iter()
            .enumerate()
            .filter(|(_, candidate)| candidate.value.cents > 0)
        {
            let cents = candidate.value.cents;
            let (differences, before, after): (&[Cents], _, _) = match candidate.value.role {
                AmountRole::Payment => (&[-cents], BeforePayment, AfterPayment),
                AmountRole::Rounding => (&[cents, -cents], BeforeRounding, AfterRounding),
                AmountRole::Discount => (&[-cents], BeforeDiscount, AfterDiscount),
                AmountRole::Surcharge => (&[cents], BeforeSurcharge, AfterSurcharge),
                _ => continue,
            };
            for earlier in self.printed[..index]
                .iter()
                .rev()
                .take(MAX_SUMMARY_TERM_COUNT)
            {
                for later in self.printed[index + 1..]
                    .iter()
                    .take(MAX_SUMMARY_TERM_COUNT)
                {
                    if differences.contains(&(later.value.cents - earlier.value.cents)) {
                        self.record(earlier.value.cents, before);
                        self.record(later.value.cents, after);
                    }
                }
            }
        }
    }

    /// Finds the sums among the last amounts of the rows.
    fn relate_by_column(&mut self) {
        let rows = self
            .printed
            .chunk_by(|first, second| first.span.get_row_index() == second.span.get_row_index());
        let column: Vec<&Amount> = rows
            .map(|row| &row[row.len() - 1].value)
            .filter(|amount| amount.cents != 0)
            .collect();
        for (end, amount) in column.iter().enumerate() {
            let mut sum = 0;
            for start in (end.saturating_sub(MAX_COLUMN_TERM_COUNT)..end).rev() {
                sum += column[start].get_signed_cents();
                if end - start > 1 && sum.abs() == amount.cents {
                    self.record_sum(amount.cents, &column[start..end]);
                    break;
                }
            }
        }
    }

    fn record_sum(&mut self, cents: Cents, terms: &[&Amount]) {
        let is_summary_term =
            |term: &&Amount| !matches!(term.role, AmountRole::Unknown | AmountRole::Discount);
        if terms.len() > MAX_SUMMARY_TERM_COUNT || !terms.iter().any(is_summary_term) {
            return self.record(cents, Relation::ItemSum);
        }
        self.record(cents, Relation::SummarySum);
        self.record(terms[0].cents, Relation::FirstSummaryTerm);
        for term in &terms[1..] {
            self.record(term.cents, Relation::LaterSummaryTerm);
        }
    }
}
