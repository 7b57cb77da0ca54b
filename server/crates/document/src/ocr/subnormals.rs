//! Sets the detection model's negligible weights to zero while it is loaded.
//!
//! Its unused channels have subnormal weights, on which Intel processors are so slow that detection
//! takes three times as long.

use prost::Message;

use super::OcrError;
use super::onnx::{FLOAT_DATA_TYPE, Model};

/// The product of two larger values is not subnormal either.
const MIN_WEIGHT_MAGNITUDE: f32 = 1e-15;

pub fn flush_negligible_weights(file: &[u8]) -> Result<Vec<u8>, OcrError> {
    let mut model = Model::decode(file)?;
    for tensor in &mut model.graph.initializers {
        if tensor.data_type == FLOAT_DATA_TYPE {
            flush_values(&mut tensor.raw_data);
        }
    }
    Ok(model.encode_to_vec())
}

fn flush_values(raw_data: &mut [u8]) {
    let (values, _) = raw_data.as_chunks_mut();
    for value in values {
        if f32::from_le_bytes(*value).abs() < MIN_WEIGHT_MAGNITUDE {
            *value = 0_f32.to_le_bytes();
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn only_negligible_values_become_zero() {
        let mut raw_data = [0.5, 1e-40, -1e-20, -1e-9].map(f32::to_le_bytes).concat();
        flush_values(&mut raw_data);
        let expected = [0.5, 0.0, 0.0, -1e-9].map(f32::to_le_bytes).concat();
        assert_eq!(raw_data, expected);
    }
}
