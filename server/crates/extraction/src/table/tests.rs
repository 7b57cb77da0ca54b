use super::*;
use crate::scoring::Models;
use crate::testing::build_document;

const LETTERHEAD: &str = "Fern Studio Ltd\n4 Mill Lane, Leeds\nInvoice 1041\nDate: 14/03/2026\n\n";

/// Returns each item as `description|quantity|unit price|amount`.
fn read_pages(pages: &[&str], targets: &[Decimal]) -> Vec<String> {
    let layout = Layout::from_document(&build_document(pages));
    let format = |value: Option<Decimal>| value.map(|value| value.to_string()).unwrap_or_default();
    let items = read_table(&layout, &Models::get_embedded().table).select_items(targets);
    (items.iter())
        .map(|item| {
            format!(
                "{}|{}|{}|{}",
                item.description,
                format(item.quantity),
                format(item.unit_price),
                item.amount
            )
        })
        .collect()
}

fn read_items(table: &str) -> Vec<String> {
    read_pages(&[&format!("{LETTERHEAD}{table}")], &[])
}

#[test]
fn columns_follow_their_headings() {
    let items = read_items(
        "
Pos   Description           Price     Qty      Amount
1     Oak planter           12.00       3       36.00
2     Potting soil           4.50       2        9.00
                                Subtotal        45.00
                                VAT 20%          9.00
                                Total           54.00",
    );
    assert_eq!(
        items,
        ["Oak planter|3|12.00|36.00", "Potting soil|2|4.50|9.00"]
    );
}

#[test]
fn a_table_needs_no_header() {
    let items = read_items(
        "
Oak planter          3      12.00       36.00
Potting soil         2       4.50        9.00
                            Total       45.00",
    );
    assert_eq!(
        items,
        ["Oak planter|3|12.00|36.00", "Potting soil|2|4.50|9.00"]
    );
}

#[test]
fn a_description_above_and_below_its_numbers_is_one_item() {
    let items = read_items(
        "
Description               Qty      Price      Amount

Pruning of the
                            2      40.00       80.00
apple trees

Removal of green
                            1      15.00       15.00
cuttings

                                   Total       95.00",
    );
    assert_eq!(
        items,
        [
            "Pruning of the apple trees|2|40.00|80.00",
            "Removal of green cuttings|1|15.00|15.00"
        ]
    );
}

#[test]
fn a_wrapped_description_is_joined() {
    let items = read_items(
        "
Description               Qty      Price      Amount
Pruning of the              2      40.00       80.00
apple trees
Compost                     1      15.00       15.00
                                   Total       95.00",
    );
    assert_eq!(
        items,
        [
            "Pruning of the apple trees|2|40.00|80.00",
            "Compost|1|15.00|15.00"
        ]
    );
}

#[test]
fn a_wrapped_period_column_is_not_part_of_the_description() {
    let items = read_items(
        "
Description        Period           Qty      Price      Amount
Greenhouse         01/02/2026 -       2      40.00       80.00
rental             28/02/2026

Irrigation         01/02/2026 -       1      15.00       15.00
monitoring         28/02/2026

                                             Total       95.00",
    );
    assert_eq!(
        items,
        [
            "Greenhouse rental|2|40.00|80.00",
            "Irrigation monitoring|1|15.00|15.00"
        ]
    );
}

#[test]
fn a_table_continues_past_carried_forward_rows() {
    let first = format!(
        "{LETTERHEAD}
Description               Qty      Price      Amount
Seed tray                   2       5.00       10.00
Carried forward                                10.00"
    );
    let second = "
Description               Qty      Price      Amount
Carried forward                                10.00
Twine                       3       2.00        6.00
                                   Total       16.00";
    assert_eq!(
        read_pages(&[&first, second], &[]),
        ["Seed tray|2|5.00|10.00", "Twine|3|2.00|6.00"]
    );
}

#[test]
fn section_sums_are_not_items() {
    let items = read_items(
        "
Description               Qty      Price      Amount
Digging                     2      30.00       60.00
Planting                    1      25.00       25.00
Subtotal labour                                85.00

Tulip bulbs                40       0.50       20.00
Mulch                       2       6.00       12.00
Subtotal materials                             32.00

                                   Total      117.00",
    );
    assert_eq!(
        items,
        [
            "Digging|2|30.00|60.00",
            "Planting|1|25.00|25.00",
            "Tulip bulbs|40|0.50|20.00",
            "Mulch|2|6.00|12.00"
        ]
    );
}

#[test]
fn a_row_survives_a_missing_quantity() {
    let items = read_items(
        "
Description               Qty      Price      Amount
Oak planter                        12.00       36.00
Potting soil                2       4.50        9.00
                                   Total       45.00",
    );
    assert_eq!(
        items,
        ["Oak planter||12.00|36.00", "Potting soil|2|4.50|9.00"]
    );
}

#[test]
fn the_net_column_is_the_amount_beside_a_gross_column() {
    let items = read_items(
        "
Description        Qty     Price        Net       VAT      Gross
Oak planter          3     10.00      30.00      6.00      36.00
Potting soil         2      5.00      10.00      2.00      12.00
                                              Subtotal     40.00
                                              VAT 20%       8.00
                                              Total        48.00",
    );
    assert_eq!(
        items,
        ["Oak planter|3|10.00|30.00", "Potting soil|2|5.00|10.00"]
    );
}

#[test]
fn a_prorated_amount_is_not_taken_for_the_unit_price() {
    let items = read_items(
        "
Description        Qty     Unit price    Subtotal      Tax      Total
Team seat            2          19.00       12.40     0.00      12.40
                                                   Total        12.40",
    );
    assert!(
        ["Team seat|2|19.00|12.40", "Team seat|2||12.40"].contains(&items[0].as_str()),
        "{items:?}"
    );
}

#[test]
fn an_item_may_be_named_like_a_label() {
    let items = read_items(
        "
Description               Qty      Price      Amount
Tax return                  1      90.00       90.00
Card reader                 2      20.00       40.00
                                   Total      130.00",
    );
    assert_eq!(
        items,
        ["Tax return|1|90.00|90.00", "Card reader|2|20.00|40.00"]
    );
}

#[test]
fn a_tax_summary_and_payments_are_not_items() {
    let items = read_items(
        "
Description               Qty      Price      Amount
Double room                 2      60.00      120.00
                                   Total      120.00

VAT rate           Net        VAT       Gross
20%             100.00      20.00      120.00

Date            Payment         Amount
14/03/2026      Visa             70.00
15/03/2026      Cash             50.00",
    );
    assert_eq!(items, ["Double room|2|60.00|120.00"]);
}

#[test]
fn a_duplicate_page_adds_no_items() {
    let page = format!(
        "{LETTERHEAD}
Description               Qty      Price      Amount
Seed tray                   2       5.00       10.00
                                   Total       10.00"
    );
    assert_eq!(read_pages(&[&page, &page], &[]), ["Seed tray|2|5.00|10.00"]);
}

#[test]
fn a_till_receipt_has_its_factors_on_their_own_line() {
    let receipt = "
       CORNER GROCER
      14/03/2026 10:41

SOURDOUGH                 3.20 A
OAT MILK                  3.80 A
   2 x 1.90
PEARS                     2.15 A
TOTAL                     9.15
CASH                     10.00
CHANGE                    0.85";
    assert_eq!(
        read_pages(&[receipt], &[]),
        ["SOURDOUGH|||3.20", "OAT MILK|2|1.90|3.80", "PEARS|||2.15"]
    );
}

#[test]
fn titles_above_their_numbers_stay_with_their_own_items() {
    let receipt = "
       CORNER HARDWARE
      14/03/2026 10:41

WOOD GLUE
40211      1     3.20     3.20 SR
MASKING TAPE
40377      2     1.90     3.80 SR
BRASS HINGE
40912      1     2.15     2.15 SR
TOTAL                     9.15";
    assert_eq!(
        read_pages(&[receipt], &[]),
        [
            "WOOD GLUE|1|3.20|3.20",
            "MASKING TAPE|2|1.90|3.80",
            "BRASS HINGE|1|2.15|2.15"
        ]
    );
}

#[test]
fn a_previous_balance_and_its_payment_are_not_items() {
    let items = read_items(
        "
Previous balance                     61.00
Payment - thank you                 -61.00
Fibre broadband                      45.00
Router rental                         5.00
VAT 20%                              10.00
Amount due                           60.00",
    );
    assert_eq!(items, ["Fibre broadband|||45.00", "Router rental|||5.00"]);
}

#[test]
fn a_sum_that_no_reading_has_changes_no_amount() {
    let page = format!(
        "{LETTERHEAD}
Description               Qty      Price      Amount
Seed tray                   2       5.00       10.00
                                   Total       13.00"
    );
    assert_eq!(
        read_pages(&[&page], &[Decimal::from(13)]),
        ["Seed tray|2|5.00|10.00"]
    );
}

#[test]
fn a_subtotal_that_differs_from_the_items_does_not_replace_them() {
    let page = format!(
        "{LETTERHEAD}
Description                    Amount
Poster printing                100.00
Subtotal                    99.50 EUR
VAT 20%                     19.90 EUR
Total                      119.40 EUR"
    );
    assert_eq!(
        read_pages(&[&page], &[Decimal::new(9950, 2)]),
        ["Poster printing|||100.00"]
    );
}

#[test]
fn a_printed_sum_selects_a_less_probable_reading() {
    let layout = Layout::from_document(&build_document(&[
        "Seed tray     10.00\nTwine          6.00",
    ]));
    let grid = Grid::new(&layout);
    let readings = readings::list_readings(&grid, &[0.99, 0.3]);
    let table = Table {
        grid,
        model: &Models::get_embedded().table,
        readings,
    };
    let item_counts = [
        table.select_items(&[]).len(),
        table.select_items(&[Decimal::from(16)]).len(),
    ];
    assert_eq!(item_counts, [1, 2]);
}

#[test]
fn a_page_without_numbers_has_no_items() {
    assert!(read_pages(&["Dear neighbour,\nthank you for the pears."], &[]).is_empty());
}

#[test]
fn a_long_table_is_read_completely() {
    let rows: String = (1..=500)
        .map(|index| {
            format!(
                "Seed packet          2   {index:>5}.25   {:>6}.50\n",
                2 * index
            )
        })
        .collect();
    let items = read_items(&format!(
        "Description        Qty      Price      Amount\n{rows}"
    ));
    assert_eq!(items.len(), 500);
}

#[test]
fn the_largest_numbers_do_not_overflow() {
    let row = "Bulk order   99999999999.999999   99999999999.999999   99999999999.99\n";
    let items = read_items(&format!(
        "Description   Qty   Price   Amount\n{}",
        row.repeat(300)
    ));
    assert!(items.len() <= 300);
}

#[test]
fn the_details_are_the_items_rather_than_their_summary() {
    let page = format!(
        "{LETTERHEAD}
Summary
Charges                                $42.50
Tax                                     $4.25
Total                                  $46.75

Detail
Block storage                          $30.00
Outbound traffic                       $12.50"
    );
    assert_eq!(
        read_pages(&[&page], &[Decimal::new(4250, 2)]),
        ["Block storage|||30.00", "Outbound traffic|||12.50"]
    );
}

#[test]
fn a_repeated_page_before_the_total_has_items() {
    let page = format!(
        "{LETTERHEAD}
Description               Qty      Price      Amount
Double room                 2      60.00      120.00
                                Subtotal      120.00"
    );
    let last_page = "                                   Total      240.00";
    let items = read_pages(&[&page, &page, last_page], &[Decimal::from(240)]);
    assert_eq!(items.len(), 2);
}
