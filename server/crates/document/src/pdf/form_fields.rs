//! Reads the form fields that have a value but no appearance stream, which viewers draw themselves.

use hayro::hayro_interpret::{RectExt, TransformExt};
use hayro_syntax::object::{self};
use hayro_syntax::page::Page;
use kurbo::{Point, Rect, Vec2};

use super::fonts::FontKey;
use super::glyph::Glyph;
use super::objects::{get_text_string, list_dictionaries};

/// The assumed type size and character width, in points.
const FONT_SIZE: f64 = 10.0;
const CHARACTER_WIDTH: f64 = 5.0;

/// The `Hidden` and `NoView` annotation flags.
const INVISIBLE_FLAGS: u32 = 1 << 1 | 1 << 5;

pub fn read_undrawn_fields(page: &Page) -> impl Iterator<Item = Glyph> {
    let transform = page.initial_transform(true).to_kurbo();
    list_dictionaries(page.raw(), "Annots")
        .into_iter()
        .filter(|annotation| {
            !annotation.contains_key("AP")
                && annotation.get::<u32>("F").unwrap_or(0) & INVISIBLE_FLAGS == 0
        })
        .filter_map(move |annotation| {
            let value = get_text_string(&annotation, "V")
                .or_else(|| get_text_string(&annotation.get("Parent")?, "V"))?;
            let bounds = annotation.get::<object::Rect>("Rect")?.to_kurbo();
            Some(lay_out_value(&value, transform.transform_rect_bbox(bounds)))
        })
        .flatten()
}

fn lay_out_value(value: &str, bounds: Rect) -> Vec<Glyph> {
    let lines = value.split(['\r', '\n']).filter(|line| !line.is_empty());
    let mut glyphs = Vec::new();
    for (line, line_number) in lines.zip(1_u32..) {
        let line_glyph = Glyph {
            character: ' ',
            origin: Point::new(bounds.x0, bounds.y0 + FONT_SIZE * f64::from(line_number)),
            direction: Vec2::new(1.0, 0.0),
            advance: bounds
                .width()
                .min(CHARACTER_WIDTH * line.chars().count() as f64),
            font_size: FONT_SIZE,
            font_key: FontKey::default(),
            is_stroked: false,
        };
        glyphs.extend(line_glyph.split(line));
        // The space ends the line's last word.
        glyphs.push(line_glyph);
    }
    glyphs
}
