//! The columns of an item table.

use rust_decimal::Decimal;

use crate::synthetic::bill::Bill;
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

    pub fn write_heading(self, writer: &Writer, columns: &[Column]) -> Text {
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
