//! The text of the cells of an item table.

use rust_decimal::Decimal;

use super::columns::Column::{self, *};
use crate::synthetic::Role;
use crate::synthetic::items::{Item, compute_share};
use crate::synthetic::text::Text;
use crate::synthetic::writer::Writer;

/// How one table prints its cells.
pub struct CellFormat {
    pub has_currency: bool,
    has_price_currency: bool,
    quantity_scale: u32,
    quantity_suffix: &'static str,
    price_suffix: &'static str,
    position_step: usize,
    position_suffix: &'static str,
    has_percent_signs: bool,
    sku_template: &'static str,
    period_template: &'static str,
    remark_key: &'static str,
    /// Follows the heading of each column of money.
    heading_suffix: &'static str,
    /// Whether a narrow cell wraps its currency onto a second line.
    wraps_currency: bool,
    /// Whether the price cell repeats the quantity, as in `2 x 4.00`.
    has_product_in_price: bool,
}

impl CellFormat {
    pub fn choose(writer: &Writer, columns: &[Column]) -> Self {
        let random = &writer.random;
        let has_currency = random.draw_bool(0.55);
        let has_unit_suffix = !columns.contains(&Unit) && random.draw_bool(0.2);
        Self {
            has_currency,
            has_price_currency: has_currency && random.draw_bool(0.85),
            quantity_scale: random.choose(&[0, 0, 0, 0, 0, 1, 2, 2, 3]),
            quantity_suffix: if has_unit_suffix {
                random.choose(&[" {unit}", " {unit}", " x", "x"])
            } else {
                ""
            },
            price_suffix: if random.draw_bool(0.04) {
                random.choose(&[" / {unit}", "/{unit}"])
            } else {
                ""
            },
            position_step: random.choose(&[1, 1, 1, 1, 10]),
            position_suffix: random.choose(&["", "", "", "."]),
            has_percent_signs: random.draw_bool(0.75),
            sku_template: if random.draw_bool(0.12) {
                "{sku}\n{barcode}"
            } else {
                writer.locale.choose_phrase("sku", random)
            },
            period_template: random.choose(&[
                "{period}",
                "{other_date} -\n{other_date}",
                "{other_date} -\n{other_date}",
                "{month} {year}",
            ]),
            remark_key: random.choose(&["person", "brand", "section_name", "plan"]),
            heading_suffix: if random.draw_bool(0.1) {
                random.choose(&[
                    " ({currency_code})",
                    " {currency_code}",
                    "\n{currency_code}",
                ])
            } else {
                ""
            },
            wraps_currency: !has_currency && random.draw_bool(0.04),
            has_product_in_price: !columns.contains(&Quantity) && random.draw_bool(0.4),
        }
    }

    pub fn write_header(&self, writer: &Writer, column: Column, columns: &[Column]) -> Text {
        let is_money = matches!(column, UnitPrice | TaxAmount | Amount | Gross);
        let suffix = writer.expand(if is_money { self.heading_suffix } else { "" });
        column.write_heading(writer, columns).append(suffix)
    }

    pub fn write_cell(&self, writer: &Writer, column: Column, index: usize, item: &Item) -> Text {
        let (formats, random) = (&writer.formats, &writer.random);
        let write_money = |amount| Text::from(formats.format_amount(amount, self.has_currency));
        let write_rate = |rate| match self.has_percent_signs {
            true => Text::from(formats.format_rate(rate)),
            false => Text::from(formats.format_number(rate, self.quantity_scale.min(2))),
        };
        let tax = compute_share(item.amount, item.tax_rate);
        match column {
            Position => format!(
                "{}{}",
                (index + 1) * self.position_step,
                self.position_suffix
            )
            .into(),
            Sku => writer.expand(self.sku_template),
            Date => writer.write("other_date"),
            Description => item
                .description
                .clone()
                .with_role(Role::ItemDescription(index)),
            Classification => writer.write("d6"),
            Period => writer.expand(self.period_template),
            Remark => writer.write(self.remark_key),
            Currency => writer.write("currency_code"),
            ListPrice => write_money(compute_share(
                item.unit_price,
                Decimal::ONE_HUNDRED + item.tax_rate.max(Decimal::TEN),
            )),
            UnitPrice if self.has_product_in_price => {
                Text::from(formats.format_number(item.quantity, 0))
                    .with_role(Role::ItemQuantity(index))
                    .append(" x ")
                    .append(write_money(item.unit_price).with_role(Role::ItemUnitPrice(index)))
            }
            Amount if self.wraps_currency => write_money(item.amount)
                .with_role(Role::ItemAmount(index))
                .append(writer.expand("\n{currency_code}")),
            Ordered => {
                let count =
                    random.choose(&[Decimal::ZERO, item.quantity, item.quantity + Decimal::TWO]);
                formats.format_number(count, self.quantity_scale).into()
            }
            Quantity => Text::from(formats.format_number(item.quantity, self.quantity_scale))
                .with_role(Role::ItemQuantity(index))
                .append(writer.expand(self.quantity_suffix)),
            Unit => writer.write("unit"),
            UnitPrice => {
                Text::from(formats.format_amount(item.unit_price, self.has_price_currency))
                    .with_role(Role::ItemUnitPrice(index))
                    .append(writer.expand(self.price_suffix))
            }
            Discount if item.discount.is_zero() && self.position_suffix.is_empty() => {
                Text::default()
            }
            Discount if self.quantity_scale == 2 => write_money(compute_share(
                item.quantity * item.unit_price,
                item.discount,
            )),
            Discount => write_rate(item.discount),
            TaxRate => write_rate(item.tax_rate),
            TaxAmount => write_money(tax),
            Amount => write_money(item.amount).with_role(Role::ItemAmount(index)),
            Gross => write_money(item.amount + tax),
            TaxCode => writer.write("tax_code"),
        }
    }
}
