//! The ways in which tills arrange the parts of an item.

use crate::synthetic::block::Alignment;

/// A cell's template, the fractions of the width that it spans, and its alignment.
pub type Cell = (&'static str, f32, f32, Alignment);
pub type Line = &'static [Cell];

const LEFT: Alignment = Alignment::Left;
const RIGHT: Alignment = Alignment::Right;
pub const AMOUNT: Cell = ("{amount}", 0.78, 1.0, RIGHT);
const NAME: Cell = ("{name}", 0.0, 0.74, LEFT);
const WIDE_NAME: Cell = ("{name}", 0.0, 1.0, LEFT);
const PRICE: Cell = ("{price}", 0.58, 0.77, RIGHT);
const LEADING_QUANTITY: Cell = ("{quantity}", 0.0, 0.1, LEFT);
const QUANTITY: Cell = ("{quantity}", 0.45, 0.56, RIGHT);
const CODE: Cell = ("{code}", 0.0, 0.42, LEFT);
const PRODUCT: Cell = ("{quantity} {times} {price}", 0.08, 0.75, LEFT);

/// The lines of an item with quantity 1, and those of any other item where they differ.
pub const SHAPES: [(&[Line], Option<&[Line]>); 24] = [
    (&[&[NAME, AMOUNT]], Some(&[&[NAME, AMOUNT], &[PRODUCT]])),
    (&[&[NAME, AMOUNT]], Some(&[&[PRODUCT], &[NAME, AMOUNT]])),
    (
        &[&[NAME, AMOUNT]],
        Some(&[&[WIDE_NAME], &[PRODUCT, AMOUNT]]),
    ),
    (
        &[&[NAME, AMOUNT]],
        Some(&[&[
            ("{name} {quantity} {times} {price}", 0.0, 0.76, LEFT),
            AMOUNT,
        ]]),
    ),
    (&[&[("{quantity} {name}", 0.0, 0.74, LEFT), AMOUNT]], None),
    (
        &[&[LEADING_QUANTITY, ("{name}", 0.13, 0.74, LEFT), AMOUNT]],
        None,
    ),
    (
        &[&[("{quantity}x {name}", 0.0, 0.74, LEFT), AMOUNT]],
        Some(&[&[("{quantity} x {name}", 0.0, 0.56, LEFT), PRICE, AMOUNT]]),
    ),
    (
        &[&[("{quantity} {name}", 0.0, 0.74, LEFT), AMOUNT]],
        Some(&[&[
            ("{quantity} {name} {times} {price}", 0.0, 0.76, LEFT),
            AMOUNT,
        ]]),
    ),
    (
        &[&[
            LEADING_QUANTITY,
            ("{name}", 0.13, 0.56, LEFT),
            PRICE,
            AMOUNT,
        ]],
        None,
    ),
    (
        &[&[("{name}", 0.0, 0.44, LEFT), QUANTITY, PRICE, AMOUNT]],
        None,
    ),
    (
        &[&[
            ("{name}", 0.0, 0.6, LEFT),
            ("{quantity}", 0.62, 0.73, RIGHT),
            AMOUNT,
        ]],
        None,
    ),
    (&[&[WIDE_NAME], &[CODE, QUANTITY, PRICE, AMOUNT]], None),
    (&[&[CODE, QUANTITY, PRICE, AMOUNT], &[WIDE_NAME]], None),
    (
        &[
            &[("{code} {name}", 0.0, 1.0, LEFT)],
            &[
                ("{quantity} {unit} {times} {price}", 0.1, 0.75, LEFT),
                AMOUNT,
            ],
        ],
        None,
    ),
    (
        &[
            &[WIDE_NAME],
            &[
                CODE,
                ("{price}", 0.42, 0.6, RIGHT),
                ("{quantity}", 0.62, 0.75, RIGHT),
                AMOUNT,
            ],
        ],
        None,
    ),
    (
        &[&[("{code} {name}", 0.0, 0.76, LEFT), AMOUNT]],
        Some(&[&[("{code} {name}", 0.0, 1.0, LEFT)], &[PRODUCT, AMOUNT]]),
    ),
    (
        &[&[
            ("{name}", 0.0, 0.42, LEFT),
            ("{code}", 0.44, 0.78, LEFT),
            AMOUNT,
        ]],
        None,
    ),
    (
        &[&[NAME, AMOUNT]],
        Some(&[&[("{name} x {quantity}", 0.0, 0.76, LEFT), AMOUNT]]),
    ),
    (
        &[
            &[WIDE_NAME],
            &[
                ("{quantity}", 0.1, 0.25, RIGHT),
                ("{price}", 0.3, 0.52, RIGHT),
                ("{zero}", 0.55, 0.75, RIGHT),
                AMOUNT,
            ],
        ],
        None,
    ),
    (&[&[("{quantity} {name}", 0.0, 1.0, LEFT)], &[AMOUNT]], None),
    (
        &[&[
            ("{name}", 0.0, 0.42, LEFT),
            ("{price}", 0.43, 0.62, RIGHT),
            ("{quantity}", 0.64, 0.76, RIGHT),
            AMOUNT,
        ]],
        None,
    ),
    (
        &[
            &[("{quantity} {name}", 0.0, 1.0, LEFT)],
            &[("{detail_line}", 0.05, 0.74, LEFT), AMOUNT],
        ],
        None,
    ),
    (
        &[
            &[("{code} {name}", 0.0, 0.76, LEFT), AMOUNT],
            &[("{detail_line}", 0.04, 1.0, LEFT)],
        ],
        None,
    ),
    (
        &[
            &[("{quantity} {name}", 0.0, 1.0, LEFT)],
            &[("{detail_line}", 0.05, 0.74, LEFT)],
            &[("{detail_line}", 0.05, 0.74, LEFT), AMOUNT],
        ],
        None,
    ),
];

/// The line of a discount, whatever the shape of the other items.
pub const DISCOUNT_LINES: &[Line] = &[&[("{name}", 0.05, 0.74, LEFT), AMOUNT]];
