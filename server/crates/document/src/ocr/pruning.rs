//! Restricts the recognition model's output layer to the permitted characters while it is loaded.
//!
//! The model has 18,710 classes, and computing all of them takes an eighth of its time.

use prost::Message;

use super::OcrError;
use super::onnx::{Model, Tensor};

/// Latin-1 and Latin Extended-A end here. The model also knows scripts that no vocabulary covers.
const FIRST_EXCLUDED_CHARACTER: char = '\u{180}';
const EXTRA_CHARACTERS: &str = "€₹‘’“”–—•™−";

/// The metadata entry that lists the model's characters, one on each line.
const CHARACTER_LIST_KEY: &str = "character";

pub struct PrunedModel {
    /// An ONNX model whose classes are the blank, each of `characters`, and the space.
    pub file: Vec<u8>,
    pub characters: Vec<char>,
}

/// The classes of `file` are the blank, each line of its character list, and the space.
pub fn prune_model(file: &[u8]) -> Result<PrunedModel, OcrError> {
    let mut model = Model::decode(file)?;
    let character_list = model
        .find_metadata(CHARACTER_LIST_KEY)
        .ok_or(OcrError::MissingAlphabet)?;
    let space_class = character_list.lines().count() + 1;
    let (character_classes, characters): (Vec<usize>, Vec<char>) = (1..)
        .zip(character_list.lines())
        .filter_map(|(class, line)| Some((class, line.parse::<char>().ok()?)))
        .filter(|&(_, character)| is_permitted(character))
        .unzip();
    let kept_classes = [&[0], character_classes.as_slice(), &[space_class]].concat();
    let class_count = space_class + 1;
    // Only the output layer's weights and biases have one column for each class.
    for tensor in &mut model.graph.initializers {
        if tensor.dimensions.last() == Some(&(class_count as u64)) {
            keep_columns(tensor, class_count, &kept_classes);
        }
    }
    Ok(PrunedModel {
        file: model.encode_to_vec(),
        characters,
    })
}

fn is_permitted(character: char) -> bool {
    (character < FIRST_EXCLUDED_CHARACTER || EXTRA_CHARACTERS.contains(character))
        && !character.is_whitespace()
}

fn keep_columns(tensor: &mut Tensor, column_count: usize, column_indexes: &[usize]) {
    let (values, _) = tensor.raw_data.as_chunks::<{ size_of::<f32>() }>();
    tensor.raw_data = values
        .chunks_exact(column_count)
        .flat_map(|row| column_indexes.iter().flat_map(|&index| row[index]))
        .collect();
    tensor.dimensions.pop();
    tensor.dimensions.push(column_indexes.len() as u64);
}
