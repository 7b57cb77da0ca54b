//! The fields of the ONNX file format (`onnx.proto`) that the models need.
//!
//! Messages that stay unchanged are kept as bytes. Decoding drops the declared shapes of the
//! outputs and of the intermediate values, which ONNX Runtime then infers.

use prost::Message;

/// The `Tensor::data_type` of little-endian 32-bit floats.
pub const FLOAT_DATA_TYPE: i32 = 1;

#[derive(Message)]
pub struct Model {
    #[prost(int64, tag = "1")]
    ir_version: i64,
    #[prost(message, required, tag = "7")]
    pub graph: Graph,
    #[prost(bytes = "vec", repeated, tag = "8")]
    operator_sets: Vec<Vec<u8>>,
    #[prost(message, repeated, tag = "14")]
    metadata: Vec<MetadataEntry>,
}

impl Model {
    pub fn find_metadata(&self, key: &str) -> Option<&str> {
        let entry = self.metadata.iter().find(|entry| entry.key == key)?;
        Some(&entry.value)
    }
}

#[derive(Message)]
pub struct Graph {
    #[prost(bytes = "vec", repeated, tag = "1")]
    nodes: Vec<Vec<u8>>,
    #[prost(string, tag = "2")]
    name: String,
    #[prost(message, repeated, tag = "5")]
    pub initializers: Vec<Tensor>,
    #[prost(bytes = "vec", repeated, tag = "11")]
    inputs: Vec<Vec<u8>>,
    #[prost(message, repeated, tag = "12")]
    outputs: Vec<Output>,
}

#[derive(Message)]
pub struct Tensor {
    #[prost(uint64, repeated, tag = "1")]
    pub dimensions: Vec<u64>,
    #[prost(int32, tag = "2")]
    pub data_type: i32,
    #[prost(string, tag = "8")]
    name: String,
    /// The values in row-major order.
    #[prost(bytes = "vec", tag = "9")]
    pub raw_data: Vec<u8>,
}

#[derive(Message)]
struct Output {
    #[prost(string, tag = "1")]
    name: String,
}

#[derive(Message)]
struct MetadataEntry {
    #[prost(string, tag = "1")]
    key: String,
    #[prost(string, tag = "2")]
    value: String,
}
