//! Recognizes the amounts that are labelled as a total but are less or more than this bill.

use crate::candidates::{Amount, Candidate};

/// Whether the amount at `index` is the total of one tax group, or includes an earlier balance.
pub fn is_rival_total(amounts: &[Candidate<Amount>], index: usize) -> bool {
    is_partial_total(amounts, index) || includes_earlier_balance(amounts, index)
}

/// Whether a later total is the sum of the amount at `index` and of the total of another tax group.
fn is_partial_total(amounts: &[Candidate<Amount>], index: usize) -> bool {
    let total = &amounts[index];
    let is_other_group = |cents| {
        let mut others = amounts.iter().filter(|other| other.span != total.span);
        cents > 0 && others.any(|other| other.value.cents == cents && other.is_group_total())
    };
    (index + 1..amounts.len()).any(|later| {
        amounts[later].value.role.is_total()
            && is_other_group(amounts[later].value.cents - total.value.cents)
            && !includes_earlier_balance(amounts, later)
    })
}

/// Whether the amount at `index` is the sum of another total and of an earlier balance.
fn includes_earlier_balance(amounts: &[Candidate<Amount>], index: usize) -> bool {
    let mut balances = amounts.iter().filter(|other| other.is_earlier_balance());
    balances.any(|balance| {
        let cents = amounts[index].value.cents - balance.value.cents;
        cents > 0
            && (amounts.iter())
                .any(|other| other.value.role.is_total() && other.value.cents == cents)
    })
}
