//! The defects of OCR: misread letters, lost digits, merged words and inexact boxes.

use super::block::PlacedWord;
use super::random::Random;

const CONFUSIONS: [(char, char); 14] = [
    ('l', 'I'),
    ('I', 'l'),
    ('i', 'l'),
    ('O', '0'),
    ('o', 'a'),
    ('e', 'c'),
    ('a', 'o'),
    ('t', 'f'),
    ('n', 'm'),
    ('M', 'H'),
    ('S', '5'),
    ('é', 'e'),
    ('ü', 'u'),
    ('T', 'I'),
];

const DIGIT_CONFUSIONS: [(char, &str); 5] =
    [('8', "6"), ('5', "6"), ('0', "8"), ('8', "3"), ('.', "")];

const MAX_ROLL_WIDTH: f32 = 400.0;

/// How much a sample differs from its clean text. The default changes no word.
#[derive(Clone, Copy, Default)]
pub struct Degradation {
    /// From 0 (a clean scan) to 1 (a poor photo).
    pub ocr_severity: f64,
    pub obscured_label_share: f64,
}

impl Degradation {
    pub fn draw(random: &Random) -> Self {
        Self {
            ocr_severity: random.draw(0.0..1.0),
            obscured_label_share: random.choose(&[0.0, 0.0, 0.04, 0.15]),
        }
    }
}

/// Degrades the words of one page by `Degradation::ocr_severity`.
pub fn add_ocr_noise(words: Vec<PlacedWord>, severity: f64, random: &Random) -> Vec<PlacedWord> {
    // A curled receipt shifts its amounts by up to a line against their labels.
    let is_narrow = words.iter().all(|word| word.bounds.right < MAX_ROLL_WIDTH);
    let max_slope = if is_narrow && random.draw_bool(0.15) {
        0.045
    } else {
        0.008
    };
    let slope = random.draw(-max_slope..max_slope) * severity as f32;
    let height_factor = random.draw(0.9..1.2);
    let mut degraded: Vec<PlacedWord> = Vec::new();
    for mut word in words {
        let is_isolated_character = word.text.chars().count() == 1;
        if is_isolated_character && random.draw_bool(0.15 * severity) {
            continue;
        }
        // Only the digits of values without a role change, so that the labels remain true.
        if word.role.is_none() && random.draw_bool(0.04 * severity) {
            let (printed, misread) = random.choose(&DIGIT_CONFUSIONS);
            word.text = word.text.replacen(printed, misread, 1);
        }
        if !word
            .text
            .contains(|character: char| character.is_ascii_digit())
            && random.draw_bool(0.07 * severity)
        {
            let (printed, misread) = random.choose(&CONFUSIONS);
            word.text = word.text.replacen(printed, &misread.to_string(), 1);
        }
        word.is_bold = false;
        match degraded.last_mut() {
            Some(previous) if can_merge(previous, &word) && random.draw_bool(0.06 * severity) => {
                previous.text.push_str(&word.text);
                previous.bounds = previous.bounds.union(&word.bounds);
            }
            _ => degraded.push(word),
        }
    }
    for word in &mut degraded {
        let bounds = &mut word.bounds;
        let size = bounds.height();
        let draw_error =
            |scale: f32| size * scale * random.draw(-1.0..1.0) * (0.3 + severity as f32);
        let center = bounds.center_y() + slope * bounds.left + draw_error(0.07);
        let height = size * height_factor + draw_error(0.1);
        (bounds.top, bounds.bottom) = (center - height / 2.0, center + height / 2.0);
        bounds.left += draw_error(0.07);
        bounds.right += draw_error(0.07);
    }
    degraded
}

/// Scrambles some words that are not values, so that the models also learn from position and
/// arithmetic: real documents use labels that no vocabulary has.
pub fn obscure_labels(words: &mut [PlacedWord], probability: f64, random: &Random) {
    let is_label = |word: &&mut PlacedWord| {
        word.role.is_none()
            && word.text.len() > 3
            && !word
                .text
                .contains(|character: char| character.is_ascii_digit())
    };
    for word in words.iter_mut().filter(is_label) {
        if random.draw_bool(probability) {
            let scramble = |character: char| match character {
                'a'..='z' => random.draw('a'..='z'),
                'A'..='Z' => random.draw('A'..='Z'),
                _ => character,
            };
            word.text = word.text.chars().map(scramble).collect();
        }
    }
}

fn can_merge(left: &PlacedWord, right: &PlacedWord) -> bool {
    let gap = right.bounds.left - left.bounds.right;
    left.role == right.role
        && left.bounds.top == right.bounds.top
        && (0.0..left.bounds.height() * 0.7).contains(&gap)
}
