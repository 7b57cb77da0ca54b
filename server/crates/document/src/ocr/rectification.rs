//! Places recognized words on an upright page with level rows and vertical columns.

use std::f64::consts::PI;

use kurbo::{Point, Rect, Size, Vec2};

use super::alignment::{Tilt, TiltSearch};
use super::decoding::DecodedWord;
use super::orientation::Reading;
use super::recognition::Line;
use super::slope_field::SlopeField;
use crate::geometry::{UprightFrame, compute_median, normalize_rect};
use crate::{Page, TextSource, Word};

/// The font size as a fraction of the text box's height.
const FONT_SIZE_RATIO: f64 = 0.78;

/// In text heights: the distances within which two lines share a column or a row.
const COLUMN_TOLERANCE: f64 = 0.6;
const ROW_TOLERANCE: f64 = 0.5;

/// Rows need more evidence than columns, since a shift by one whole row also aligns many lines.
const MIN_COLUMN_SCORE_FACTOR: f64 = 1.1;
const MIN_ROW_SCORE_FACTOR: f64 = 1.3;

/// About 8°.
const MAX_COLUMN_TILT: f64 = 0.14;

/// How far a fold can shift one end of a row against the other, in text heights.
const MAX_ROW_SHIFT: f64 = 1.5;

pub fn build_page(reading: &Reading, slope_field: &SlopeField, image_size: Size) -> Page {
    let lines = &reading.lines;
    let text_angle = slope_field.rotation + if reading.is_reversed { PI } else { 0.0 };
    let frame = UprightFrame::new(image_size, text_angle);
    let center_sum: Vec2 = lines
        .iter()
        .map(|line| line.text_box.center.to_vec2())
        .sum();
    let text_center = (center_sum / lines.len().max(1) as f64).to_point();
    let mut level_bounds: Vec<Rect> = lines
        .iter()
        .map(|line| {
            let row_y =
                (frame.transform * slope_field.trace_row(line.text_box.center, text_center)).y;
            let half_height = get_font_size(line) / 2.0;
            let locate_x = |fraction| (frame.transform * line.text_box.locate_fraction(fraction)).x;
            Rect::new(
                locate_x(0.0),
                row_y - half_height,
                locate_x(1.0),
                row_y + half_height,
            )
        })
        .collect();
    let text_height = compute_median(lines.iter().map(get_font_size)).unwrap_or(1.0);
    align_rows(&mut level_bounds, text_height);
    let tilt = fit_column_tilt(&level_bounds, text_height);

    let mut words = Vec::new();
    let mut page_bounds = frame.size.to_rect();
    for (line, line_bounds) in lines.iter().zip(&level_bounds) {
        let locate_x = |fraction: f64| {
            let x = line_bounds.x0 + line_bounds.width() * fraction;
            tilt.straighten_x(Point::new(x, line_bounds.center().y))
        };
        for word in &line.text.words {
            let bounds = Rect::new(
                locate_x(word.start),
                line_bounds.y0,
                locate_x(word.end),
                line_bounds.y1,
            );
            page_bounds = page_bounds.union(bounds);
            words.push((bounds, line, word));
        }
    }
    let build_word = |(bounds, line, word): (Rect, &Line, &DecodedWord)| Word {
        text: word.text.clone(),
        bounds: (bounds - page_bounds.origin().to_vec2()).into(),
        image_bounds: normalize_rect(compute_image_bounds(line, word), image_size),
        is_bold: false,
        confidence: word.confidence,
    };
    Page {
        width: page_bounds.width() as f32,
        height: page_bounds.height() as f32,
        source: TextSource::Ocr,
        words: words.into_iter().map(build_word).collect(),
    }
}

/// A fold in the gap between labels and amounts bends the rows where no text shows it.
fn align_rows(lines: &mut [Rect], text_height: f64) {
    let transpose = |point: Point| Point::new(point.y, point.x);
    let area = unite_lines(lines);
    let tilt = Tilt::fit(
        &[lines.iter().map(|line| transpose(line.center())).collect()],
        TiltSearch {
            area: Rect::new(area.y0, area.x0, area.y1, area.x1),
            tolerance: ROW_TOLERANCE * text_height,
            max_tilt: MAX_ROW_SHIFT * text_height / area.width().max(text_height),
            min_score_factor: MIN_ROW_SCORE_FACTOR,
        },
    );
    for line in lines {
        let center = line.center();
        *line = *line + Vec2::new(0.0, tilt.straighten_x(transpose(center)) - center.y);
    }
}

/// In perspective, columns converge. They show as lines that share a left edge or a right edge.
fn fit_column_tilt(lines: &[Rect], text_height: f64) -> Tilt {
    let edge_sets = [Rect::min_x, Rect::max_x].map(|get_edge| {
        lines
            .iter()
            .map(|line| Point::new(get_edge(line), line.center().y))
            .collect()
    });
    Tilt::fit(
        &edge_sets,
        TiltSearch {
            area: unite_lines(lines),
            tolerance: COLUMN_TOLERANCE * text_height,
            max_tilt: MAX_COLUMN_TILT,
            min_score_factor: MIN_COLUMN_SCORE_FACTOR,
        },
    )
}

fn unite_lines(lines: &[Rect]) -> Rect {
    lines
        .iter()
        .copied()
        .reduce(|area, line| area.union(line))
        .unwrap_or_default()
}

fn get_font_size(line: &Line) -> f64 {
    line.text_box.height * FONT_SIZE_RATIO
}

fn compute_image_bounds(line: &Line, word: &DecodedWord) -> Rect {
    let half_height = line.text_box.direction.turn_90() * get_font_size(line) / 2.0;
    let compute_edge = |fraction| {
        let point = line.text_box.locate_fraction(fraction);
        Rect::from_points(point - half_height, point + half_height)
    };
    compute_edge(word.start).union(compute_edge(word.end))
}
