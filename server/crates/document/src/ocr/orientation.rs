//! Reads the lines of a page in the direction in which they are legible.

use image::RgbImage;

use super::OcrError;
use super::recognition::{Line, Recognizer};
use super::text_box::TextBox;

/// The direction is decided on this many lines, with an aspect ratio near `PROBE_ASPECT_RATIO`.
const PROBE_COUNT: usize = 6;
const PROBE_ASPECT_RATIO: f64 = 8.0;

/// Probes with this mean confidence are not read in the opposite direction.
const CERTAIN_CONFIDENCE: f32 = 0.95;

/// A line below this confidence is noise.
const MIN_LINE_CONFIDENCE: f32 = 0.5;

pub struct Reading {
    pub lines: Vec<Line>,
    /// Whether the text runs against the direction of the text boxes that were passed.
    pub is_reversed: bool,
}

pub fn read_lines(
    recognizer: &mut Recognizer,
    image: &RgbImage,
    mut text_boxes: Vec<TextBox>,
) -> Result<Reading, OcrError> {
    let rank_probe = |text_box: &TextBox| {
        (text_box.get_aspect_ratio() / PROBE_ASPECT_RATIO)
            .ln()
            .abs()
    };
    text_boxes.sort_by(|first, second| rank_probe(first).total_cmp(&rank_probe(second)));
    let probes: Vec<TextBox> = text_boxes
        .drain(..PROBE_COUNT.min(text_boxes.len()))
        .collect();
    let mut lines = recognizer.recognize_lines(image, probes.clone())?;
    let mut is_reversed = false;
    if compute_mean_confidence(&lines) < CERTAIN_CONFIDENCE {
        let reversed_lines = recognizer.recognize_lines(image, reverse_all(&probes))?;
        is_reversed = compute_mean_confidence(&reversed_lines) > compute_mean_confidence(&lines);
        if is_reversed {
            lines = reversed_lines;
            text_boxes = reverse_all(&text_boxes);
        }
    }
    lines.extend(recognizer.recognize_lines(image, text_boxes)?);
    lines.retain(|line| line.text.confidence >= MIN_LINE_CONFIDENCE);
    Ok(Reading { lines, is_reversed })
}

fn reverse_all(text_boxes: &[TextBox]) -> Vec<TextBox> {
    text_boxes.iter().map(TextBox::reverse).collect()
}

fn compute_mean_confidence(lines: &[Line]) -> f32 {
    lines.iter().map(|line| line.text.confidence).sum::<f32>() / lines.len().max(1) as f32
}
