//! Reads the text of each text box, on all threads.

use std::sync::atomic::{AtomicUsize, Ordering};
use std::thread;

use image::RgbImage;
use ort::session::Session;

use super::OcrError;
use super::crop::crop_text_box;
use super::decoding::{Alphabet, DecodedLine};
use super::pruning::prune_model;
use super::runtime::Runtime;
use super::text_box::TextBox;

#[derive(Debug, Clone)]
pub struct Line {
    pub text_box: TextBox,
    pub text: DecodedLine,
}

pub struct Recognizer {
    sessions: Vec<Session>,
    alphabet: Alphabet,
}

impl Recognizer {
    pub fn load(runtime: &Runtime) -> Result<Self, OcrError> {
        let model = prune_model(&runtime.read_recognition_model()?)?;
        Ok(Self {
            sessions: runtime.create_recognition_sessions(&model.file)?,
            alphabet: Alphabet::new(model.characters),
        })
    }

    /// Returns one line for each of `text_boxes`, from top to bottom of the image.
    pub fn recognize_lines(
        &mut self,
        image: &RgbImage,
        mut text_boxes: Vec<TextBox>,
    ) -> Result<Vec<Line>, OcrError> {
        // With the longest lines first, the threads finish at about the same time.
        text_boxes.sort_by(|first, second| {
            second
                .get_aspect_ratio()
                .total_cmp(&first.get_aspect_ratio())
        });
        let next_index = AtomicUsize::new(0);
        let recognize_remaining = |session: &mut Session| -> ort::Result<Vec<Line>> {
            std::iter::from_fn(|| text_boxes.get(next_index.fetch_add(1, Ordering::Relaxed)))
                .map(|&text_box| recognize_line(session, &self.alphabet, image, text_box))
                .collect()
        };
        let batches: ort::Result<Vec<Vec<Line>>> = thread::scope(|scope| {
            let handles: Vec<_> = self
                .sessions
                .iter_mut()
                .map(|session| scope.spawn(|| recognize_remaining(session)))
                .collect();
            handles
                .into_iter()
                .map(|handle| handle.join().expect("a recognition thread panicked"))
                .collect()
        });
        let mut lines: Vec<Line> = batches?.into_iter().flatten().collect();
        lines.sort_by(|first, second| {
            let (first, second) = (first.text_box.center, second.text_box.center);
            first
                .y
                .total_cmp(&second.y)
                .then(first.x.total_cmp(&second.x))
        });
        Ok(lines)
    }
}

fn recognize_line(
    session: &mut Session,
    alphabet: &Alphabet,
    image: &RgbImage,
    text_box: TextBox,
) -> ort::Result<Line> {
    let outputs = session.run(ort::inputs![crop_text_box(image, &text_box)?])?;
    let (_, probabilities) = outputs[0].try_extract_tensor::<f32>()?;
    Ok(Line {
        text_box,
        text: alphabet.decode_line(probabilities),
    })
}
