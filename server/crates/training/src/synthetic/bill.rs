//! The content of an invoice or receipt, before layout.

use chrono::{Days, NaiveDate};
use rust_decimal::Decimal;

use super::Role;
use super::items::{Item, Sector, compute_share, generate_items, round_money};
use super::text::Text;
use super::writer::Writer;

#[derive(Clone, Copy, PartialEq)]
pub enum Medium {
    Page,
    TillRoll,
}

pub struct Adjustment {
    pub label_key: &'static str,
    pub label: Text,
    pub amount: Decimal,
}

pub struct Tax {
    pub name: Text,
    pub rate: Decimal,
    pub net_amount: Decimal,
    pub amount: Decimal,
}

pub struct Bill {
    pub vendor_name: String,
    pub number: String,
    pub due_date: NaiveDate,
    pub is_credit_note: bool,
    pub is_paid: bool,
    pub is_tax_included: bool,
    pub items: Vec<Item>,
    pub adjustments: Vec<Adjustment>,
    pub taxes: Vec<Tax>,
}

impl Bill {
    /// Generates a bill and sets its values as variables of `writer`.
    pub fn generate(writer: &Writer, medium: Medium, sector: Sector) -> Self {
        let random = &writer.random;
        let is_receipt = medium == Medium::TillRoll;
        let has_sales_tax = ["US", "CA"].contains(&writer.locale.country_code);
        let tax_rates = choose_tax_rates(writer);
        writer.set_variable("rate", writer.formats.format_rate(tax_rates[0]));
        let term_days = writer.write("days").to_string().parse().unwrap_or(0);
        let term_days = random.choose(&[term_days, term_days, term_days, term_days, 0, 21]);
        let mut bill = Self {
            vendor_name: choose_vendor_name(writer, medium),
            number: (writer.write(if is_receipt {
                "receipt_id"
            } else {
                "invoice_id"
            }))
            .to_string(),
            due_date: writer.date + Days::new(term_days),
            is_credit_note: random.draw_bool(if is_receipt { 0.015 } else { 0.05 }),
            is_paid: is_receipt || random.draw_bool(0.25),
            is_tax_included: !has_sales_tax
                && random.draw_bool(if is_receipt { 0.75 } else { 0.15 }),
            items: generate_items(writer, sector, &tax_rates),
            adjustments: Vec::new(),
            taxes: Vec::new(),
        };
        bill.add_adjustments(writer, medium);
        bill.add_taxes(writer, medium, &tax_rates);
        if random.draw_bool(if is_receipt { 0.2 } else { 0.02 }) {
            bill.add_rounding(writer);
        }
        // Other credit notes print positive amounts under their title.
        if bill.is_credit_note && (is_receipt || random.draw_bool(0.5)) {
            bill.negate_amounts();
        }
        bill.set_variables(writer);
        bill
    }

    pub fn sum_items(&self) -> Decimal {
        self.items.iter().map(|item| item.amount).sum()
    }

    pub fn sum_taxes(&self) -> Decimal {
        self.taxes.iter().map(|tax| tax.amount).sum()
    }

    pub fn compute_total(&self) -> Decimal {
        let adjustment_sum: Decimal = self.adjustments.iter().map(|row| row.amount).sum();
        let added_tax = if self.is_tax_included {
            Decimal::ZERO
        } else {
            self.sum_taxes()
        };
        self.sum_items() + adjustment_sum + added_tax
    }

    fn add_adjustment(&mut self, writer: &Writer, label_key: &'static str, amount: Decimal) {
        let label = writer.write(label_key);
        self.adjustments.push(Adjustment {
            label_key,
            label,
            amount,
        });
    }

    fn add_adjustments(&mut self, writer: &Writer, medium: Medium) {
        let random = &writer.random;
        let item_sum = self.sum_items();
        if random.draw_bool(0.1) {
            let discount = compute_share(item_sum, random.choose(&[2, 5, 10, 15, 20]).into());
            self.add_adjustment(writer, "discount_label", -discount);
        }
        if medium == Medium::Page && random.draw_bool(0.12) {
            let fee = Decimal::new(
                random.draw(0..40) * 100 + random.choose(&[0, 50, 90, 95]),
                2,
            );
            self.add_adjustment(writer, "shipping_label", fee);
        }
        if random.draw_bool(if medium == Medium::Page { 0.02 } else { 0.12 }) {
            self.add_adjustment(writer, "tip_label", compute_share(item_sum, Decimal::TEN));
        }
    }

    fn add_taxes(&mut self, writer: &Writer, medium: Medium, tax_rates: &[Decimal]) {
        let random = &writer.random;
        let adjustment_sum: Decimal = self.adjustments.iter().map(|row| row.amount).sum();
        let mut taxed_adjustment = adjustment_sum * Decimal::from(u8::from(random.draw_bool(0.7)));
        for &rate in tax_rates {
            let items = self.items.iter().filter(|item| item.tax_rate == rate);
            let Some(item_sum) = items.map(|item| item.amount).reduce(|a, b| a + b) else {
                continue;
            };
            let base = item_sum + std::mem::take(&mut taxed_adjustment);
            let (net_amount, amount) = if self.is_tax_included {
                let net_amount = round_money(base / (Decimal::ONE + rate / Decimal::ONE_HUNDRED));
                (net_amount, base - net_amount)
            } else {
                (base, compute_share(base, rate))
            };
            let name = writer.write("tax_name");
            self.taxes.push(Tax {
                name,
                rate,
                net_amount,
                amount,
            });
        }
        if self.sum_taxes().is_zero() && random.draw_bool(0.65) {
            self.taxes.clear();
            self.is_tax_included = false;
        }
        if self.taxes.len() == 1 && !self.is_tax_included && !self.sum_taxes().is_zero() {
            self.add_second_tax(writer, medium);
        }
    }

    /// Splits the tax into central and regional parts, or adds withholding, where that is usual.
    fn add_second_tax(&mut self, writer: &Writer, medium: Medium) {
        let random = &writer.random;
        let country_code = writer.locale.country_code;
        let (rate, net_amount) = (self.taxes[0].rate, self.taxes[0].net_amount);
        let create_tax = |name: Text, rate: Decimal| Tax {
            name,
            rate,
            net_amount,
            amount: compute_share(net_amount, rate),
        };
        let names = writer.write("split_tax_names").split('+');
        if !names.is_empty() && random.draw_bool(if country_code == "US" { 0.1 } else { 0.6 }) {
            let second_rate = if country_code == "IN" {
                rate / Decimal::TWO
            } else {
                Decimal::TWO
            };
            let parts = names.into_iter().zip([rate - second_rate, second_rate]);
            self.taxes = parts.map(|(name, rate)| create_tax(name, rate)).collect();
        } else if medium == Medium::Page
            && ["ES", "IT", "PT", "MX"].contains(&country_code)
            && random.draw_bool(0.15)
        {
            let withheld_rate = Decimal::from(random.choose(&[-7, -15, -20]));
            self.taxes
                .push(create_tax(writer.write("withholding_label"), withheld_rate));
        }
    }

    fn add_rounding(&mut self, writer: &Writer) {
        let step = Decimal::new(
            if writer.locale.country_code == "IN" {
                100
            } else {
                5
            },
            2,
        );
        let total = self.compute_total();
        self.add_adjustment(
            writer,
            "rounding_label",
            (total / step).round() * step - total,
        );
    }

    fn negate_amounts(&mut self) {
        for item in &mut self.items {
            (item.unit_price, item.amount) = (-item.unit_price, -item.amount);
        }
        for adjustment in &mut self.adjustments {
            adjustment.amount = -adjustment.amount;
        }
        for tax in &mut self.taxes {
            (tax.net_amount, tax.amount) = (-tax.net_amount, -tax.amount);
        }
    }

    fn set_variables(&self, writer: &Writer) {
        let formats = &writer.formats;
        let values = [
            ("vendor", self.vendor_name.clone(), Role::VendorName),
            ("number", self.number.clone(), Role::InvoiceNumber),
            ("date", formats.format_date(writer.date), Role::InvoiceDate),
            (
                "due_date",
                formats.format_date(self.due_date),
                Role::DueDate,
            ),
            (
                "total",
                formats.format_amount(self.compute_total(), true),
                Role::Total,
            ),
        ];
        for (name, value, role) in values {
            writer.set_variable(name, Text::from(value).with_role(role));
        }
        set_domain(writer, &self.vendor_name);
    }
}

/// Sets the variable `domain` from the first one or two words of `owner_name`.
pub fn set_domain(writer: &Writer, owner_name: &str) {
    let words = owner_name.split(' ').take(writer.random.draw(1..=2));
    let host: String = words
        .flat_map(str::chars)
        .filter(char::is_ascii_alphabetic)
        .collect();
    let suffix = writer.write("domain_suffix");
    writer.set_variable("domain", format!("{}.{suffix}", host.to_lowercase()));
}

fn choose_vendor_name(writer: &Writer, medium: Medium) -> String {
    let key = match (medium, writer.random.draw(0..100)) {
        (Medium::TillRoll, 0..60) | (Medium::Page, 0..5) => "shop",
        (Medium::Page, 5..20) => "person",
        _ => "company",
    };
    writer.write(key).to_string()
}

fn choose_tax_rates(writer: &Writer) -> Vec<Decimal> {
    let random = &writer.random;
    let is_us = writer.locale.country_code == "US";
    if random.draw_bool(if is_us { 0.35 } else { 0.14 }) {
        return vec![Decimal::ZERO];
    }
    let choose_rate = || -> Decimal {
        let rate = writer.locale.choose_phrase("tax_rates", random);
        rate.parse().expect("tax_rates holds numbers")
    };
    let mut rates = vec![choose_rate()];
    if !is_us && random.draw_bool(0.35) {
        rates.push(random.choose(&[choose_rate(), choose_rate(), Decimal::ZERO]));
    }
    rates.dedup();
    rates
}
