//! The columns of an item table and the text of their cells.

use rust_decimal::Decimal;

use crate::synthetic::Role;
use crate::synthetic::bill::Bill;
use crate::synthetic::items::{Item, compute_share};
use crate::synthetic::text::Text;
use crate::synthetic::writer::Writer;

#[derive(Clone, Copy, PartialEq)]
pub enum Column {
    Position,
    Sku,
    Date,
    Description,
    Classification,
    Period,
    /// A person, a project or a category.
    Remark,
    /// A count that is not the billed quantity.
    Ordered,
    Quantity,
    Unit,
    /// A price before the discount or with tax, which is not the billed one.
    ListPrice,
    UnitPrice,
    Discount,
    TaxRate,
    TaxAmount,
    Amount,
    /// The amount with tax, after a net `Amount`.
    Gross,
    Currency,
    TaxCode,
}

use Column::*;

impl Column {
    pub fn is_numeric(self) -> bool {
        !matches!(
            self,
            Position
                | Sku
                | Date
                | Description
                | Classification
                | Period
                | Remark
                | Unit
                | Currency
                | TaxCode
        )
    }

    /// Whether a table that is too wide can do without this column.
    pub fn is_optional(self) -> bool {
        !matches!(self, Description | Quantity | UnitPrice | Amount)
    }

    fn write_heading(self, writer: &Writer, columns: &[Column]) -> Text {
        let key = match self {
            Position => "position_header",
            Sku => "sku_header",
            Date => "date_header",
            Description => "description_header",
            Classification => "classification_header",
            Period => "period_label",
            Remark => {
                writer
                    .random
                    .choose(&["project_label", "section_name", "description_header"])
            }
            ListPrice => {
                return writer.expand(
                    writer
                        .random
                        .choose(&["{price_header} {gross_header}", "{breakdown_label}"]),
                );
            }
            Ordered => "ordered_header",
            Quantity => "quantity_header",
            Unit => return writer.write_optional("unit_header", 0.7),
            UnitPrice => "price_header",
            Discount => "discount_header",
            TaxRate => "tax_rate_header",
            TaxAmount => "tax_amount_header",
            Amount if columns.contains(&Gross) || writer.random.draw_bool(0.08) => "net_header",
            Amount if !columns.contains(&UnitPrice) && writer.random.draw_bool(0.3) => {
                "price_header"
            }
            Amount => "amount_header",
            Gross => writer
                .random
                .choose(&["gross_header", "gross_header", "amount_header"]),
            Currency | TaxCode => return Text::default(),
        };
        writer.write(key)
    }
}

pub fn choose_columns(writer: &Writer, bill: &Bill) -> Vec<Column> {
    let random = &writer.random;
    let has_only_single_units = bill.items.iter().all(|item| item.quantity == Decimal::ONE);
    let has_quantity = random.draw_bool(if has_only_single_units { 0.62 } else { 0.93 });
    let with_quantity = |probability| if has_quantity { probability } else { 0.0 };
    let with_tax = |probability| {
        if bill.taxes.is_empty() {
            0.0
        } else {
            probability
        }
    };
    let has_gross = !bill.is_tax_included && random.draw_bool(with_tax(0.13));
    let has_discount = bill.items.iter().any(|item| !item.discount.is_zero());
    let probabilities = [
        (Position, 0.33),
        (Date, 0.08),
        (Sku, 0.2),
        (Description, 1.0),
        (
            Classification,
            if writer.locale.country_code == "IN" {
                0.8
            } else {
                0.03
            },
        ),
        (Period, 0.1),
        (Remark, 0.05),
        (Ordered, with_quantity(0.05)),
        (Quantity, with_quantity(1.0)),
        (Unit, with_quantity(0.25)),
        (ListPrice, with_quantity(0.05)),
        (UnitPrice, if has_quantity { 0.9 } else { 0.15 }),
        (Discount, if has_discount { 0.9 } else { 0.03 }),
        (
            TaxRate,
            with_tax(if bill.taxes.len() > 1 { 0.7 } else { 0.25 }),
        ),
        (TaxAmount, with_tax(if has_gross { 0.75 } else { 0.06 })),
        (Amount, 1.0),
        (Gross, if has_gross { 1.0 } else { 0.0 }),
        (Currency, 0.03),
        (TaxCode, 0.04),
    ];
    let chosen = probabilities
        .into_iter()
        .filter(|(_, probability)| random.draw_bool(*probability));
    let mut columns: Vec<Column> = chosen.map(|(column, _)| column).collect();
    let moves = [
        (Quantity, Description, 0.2),
        (Unit, Description, 0.1),
        (UnitPrice, Quantity, 0.17),
        (UnitPrice, Description, 0.04),
        (UnitPrice, ListPrice, 0.5),
        (Description, Sku, 0.15),
        (TaxRate, UnitPrice, 0.2),
        (Amount, TaxAmount, if has_gross { 0.85 } else { 0.3 }),
        (Amount, TaxRate, if has_gross { 0.6 } else { 0.25 }),
    ];
    for (moved, anchor, probability) in moves {
        if random.draw_bool(probability) {
            move_before(&mut columns, moved, anchor);
        }
    }
    columns
}

fn move_before(columns: &mut [Column], moved: Column, anchor: Column) {
    let find_index = |column| columns.iter().position(|other| *other == column);
    if let (Some(start), Some(end)) = (find_index(anchor), find_index(moved))
        && start < end
    {
        columns[start..=end].rotate_right(1);
    }
}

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
