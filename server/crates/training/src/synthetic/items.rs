//! The goods and services that a bill lists.

use rust_decimal::{Decimal, RoundingStrategy};

use super::text::Text;
use super::writer::Writer;

/// A kind of business.
#[derive(Clone, Copy)]
pub struct Sector {
    phrase_key: &'static str,
    price_range: (f64, f64),
    maximum_quantity: f64,
    maximum_item_count: f64,
    /// The probability of a fractional quantity, such as hours, litres or kilograms.
    fraction_probability: f64,
    /// The probability of a unit price with more than two decimal places.
    precise_price_probability: f64,
}

const fn define_sector(
    phrase_key: &'static str,
    price_range: (f64, f64),
    (maximum_quantity, maximum_item_count): (f64, f64),
    (fraction_probability, precise_price_probability): (f64, f64),
) -> Sector {
    Sector {
        phrase_key,
        price_range,
        maximum_quantity,
        maximum_item_count,
        fraction_probability,
        precise_price_probability,
    }
}

const SERVICE: Sector = define_sector("item_service", (15.0, 6000.0), (80.0, 9.0), (0.2, 0.0));
const SOFTWARE: Sector = define_sector("item_software", (1.0, 400.0), (12.0, 5.0), (0.03, 0.08));
const GOODS: Sector = define_sector("item_goods", (0.5, 900.0), (60.0, 12.0), (0.03, 0.03));
const WHOLESALE: Sector = define_sector("item_goods", (0.2, 90.0), (3000.0, 45.0), (0.05, 0.2));
const UTILITY: Sector = define_sector("item_utility", (0.05, 60.0), (900.0, 12.0), (0.15, 0.3));
const TRAVEL: Sector = define_sector("item_travel", (2.0, 400.0), (5.0, 8.0), (0.02, 0.0));
const FOOD: Sector = define_sector("item_food", (1.0, 40.0), (5.0, 11.0), (0.0, 0.0));
const GROCERY: Sector = define_sector("item_grocery", (0.3, 25.0), (6.0, 18.0), (0.06, 0.0));
const FUEL: Sector = define_sector("item_fuel", (1.2, 4.0), (60.0, 2.0), (1.0, 1.0));

/// Sectors with lower prices have short descriptions.
const MAX_TILL_PRICE: f64 = 50.0;

pub const INVOICE_SECTORS: [Sector; 12] = [
    SERVICE, SERVICE, SERVICE, SOFTWARE, SOFTWARE, SOFTWARE, GOODS, GOODS, WHOLESALE, UTILITY,
    TRAVEL, FOOD,
];
pub const RECEIPT_SECTORS: [Sector; 10] = [
    FOOD, FOOD, FOOD, FOOD, GROCERY, GROCERY, GROCERY, GOODS, TRAVEL, FUEL,
];

#[derive(Clone)]
pub struct Item {
    pub description: Text,
    pub quantity: Decimal,
    pub unit_price: Decimal,
    /// In percent.
    pub discount: Decimal,
    /// In percent.
    pub tax_rate: Decimal,
    pub amount: Decimal,
}

pub fn round_money(value: Decimal) -> Decimal {
    value.round_dp_with_strategy(2, RoundingStrategy::MidpointAwayFromZero)
}

pub fn compute_share(base: Decimal, percent: Decimal) -> Decimal {
    round_money(base * percent / Decimal::ONE_HUNDRED)
}

pub fn generate_items(writer: &Writer, sector: Sector, tax_rates: &[Decimal]) -> Vec<Item> {
    let random = &writer.random;
    let item_count = random.draw_logarithmic(1.0, sector.maximum_item_count + 1.0) as usize;
    let has_discounts = random.draw_bool(0.1);
    let single_unit_probability = random.choose(&[0.1, 0.5, 0.7, 1.0]);
    let has_whole_prices = random.draw_bool(0.2);
    let mut items: Vec<Item> = Vec::new();
    for index in 0..item_count {
        let mut item = generate_item(writer, sector, single_unit_probability);
        if has_whole_prices {
            item.unit_price = item.unit_price.ceil();
            item.amount = round_money(item.quantity * item.unit_price);
        }
        item.tax_rate = random.choose(tax_rates);
        if has_discounts && random.draw_bool(0.6) {
            item.discount = random.choose(&[3, 5, 10, 15, 20, 25]).into();
            item.amount -= compute_share(item.amount, item.discount);
        }
        match (items.last(), random.draw(0..100)) {
            (Some(previous), 0..4) => item = create_discount_item(writer, previous),
            (Some(previous), 4..9) => item = previous.clone(),
            (_, 9..13) if index > 0 || item_count > 2 => {
                (item.unit_price, item.amount) = (Decimal::ZERO, Decimal::ZERO)
            }
            // A prorated charge, whose amount is not quantity × price.
            (_, 13..15) => item.amount = compute_share(item.amount, random.draw(20..90).into()),
            (Some(_), 15..30) if index + 1 == item_count && random.draw_bool(0.3) => {
                item.description = writer.write("shipping_label");
            }
            _ => {}
        }
        items.push(item);
    }
    items
}

fn generate_item(writer: &Writer, sector: Sector, single_unit_probability: f64) -> Item {
    let random = &writer.random;
    let magnitude = random.draw_logarithmic(1.0, sector.maximum_quantity);
    let quantity = if random.draw_bool(sector.fraction_probability) {
        let (step, scale) = random.choose(&[(5, 1), (25, 2), (1, 2), (1, 3)]);
        let step_count = (magnitude * 0.7 * 10_f64.powi(scale as i32)) as i64 / step;
        Decimal::new(step_count.max(1) * step, scale)
    } else if random.draw_bool(single_unit_probability) {
        Decimal::ONE
    } else {
        Decimal::from(magnitude.round() as i64)
    };
    let unit_price = draw_price(writer, sector);
    let name_key = if random.draw_bool(0.08) {
        "item_like_label"
    } else {
        sector.phrase_key
    };
    let is_sentence = sector.price_range.1 > MAX_TILL_PRICE && random.draw_bool(0.12);
    let description = [
        writer.write_optional("item_prefix", 0.08),
        writer.write(name_key),
        writer.write_optional(
            if is_sentence {
                "detail"
            } else {
                "item_variant"
            },
            if is_sentence { 1.0 } else { 0.35 },
        ),
    ];
    Item {
        description: Text::join(description, " "),
        quantity,
        unit_price,
        discount: Decimal::ZERO,
        tax_rate: Decimal::ZERO,
        amount: round_money(quantity * unit_price),
    }
}

fn draw_price(writer: &Writer, sector: Sector) -> Decimal {
    let random = &writer.random;
    let factor: f64 = (writer.locale.find_alternatives("price_factor")).map_or(1.0, |values| {
        values[0].parse().expect("price_factor is a number")
    });
    let price = factor * random.draw_logarithmic(sector.price_range.0, sector.price_range.1);
    if random.draw_bool(sector.precise_price_probability) {
        let scale = random.draw(3..=4);
        return Decimal::new((price * 10_f64.powi(scale as i32)) as i64, scale);
    }
    let cents = (price * 100.0) as i64;
    let (step, offset) = random.choose(&[(1, 0), (10, 0), (50, 0), (100, 0), (100, 1), (500, 0)]);
    Decimal::new((cents / step + 1) * step - offset, 2)
}

fn create_discount_item(writer: &Writer, discounted: &Item) -> Item {
    let amount = -compute_share(discounted.amount.abs(), writer.random.draw(5..40).into());
    Item {
        description: writer.write("discount_label"),
        quantity: Decimal::ONE,
        unit_price: amount,
        discount: Decimal::ZERO,
        tax_rate: discounted.tax_rate,
        amount,
    }
}
