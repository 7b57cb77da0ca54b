//! The messages on a subprocess's standard input and output.
//!
//! A message is two frames: a JSON header and a payload, which holds the file or the page image.
//! A frame is a big-endian `u32` length and that many bytes.

use std::io::{self, Read};
use std::time::Duration;

use serde::{Deserialize, Serialize};
use tallyfold_document::OcrSettings;
use tallyfold_extraction::ExtractionOptions;
use tokio::io::{AsyncRead, AsyncReadExt};

use crate::{ParseFailure, ParsedDocument};

/// Bounds what the server allocates for the reply of a corrupted subprocess.
const MAX_FRAME_LENGTH: u32 = 64 << 20;

#[derive(Debug, Serialize, Deserialize)]
pub struct Request {
    pub task: Task,
    pub cpu_time_limit: Duration,
}

#[derive(Debug, Clone, Serialize, Deserialize)]
pub enum Task {
    /// The first task of every subprocess. With settings, it loads the OCR models.
    Initialize(Option<OcrSettings>),
    Parse(ExtractionOptions),
    RenderPage(usize),
}

#[derive(Debug, Serialize, Deserialize)]
pub enum Response {
    /// The task succeeded, and its result, if any, is the payload.
    Done,
    Parsed(Box<ParsedDocument>),
    OcrRequired {
        page_count: usize,
        /// The text layer's result, if only the letterhead needs OCR.
        fallback: Option<Box<ParsedDocument>>,
    },
    Failed(ParseFailure),
    /// A fault of the server, with its technical cause.
    Error(String),
}

pub fn encode_message(header: &impl Serialize, payload: &[u8]) -> io::Result<Vec<u8>> {
    let mut message = Vec::new();
    for frame in [&serde_json::to_vec(header)?, payload] {
        let length = u32::try_from(frame.len()).map_err(io::Error::other)?;
        message.extend(length.to_be_bytes());
        message.extend(frame);
    }
    Ok(message)
}

pub fn read_request(input: &mut impl Read) -> io::Result<(Request, Vec<u8>)> {
    let mut read_frame = || -> io::Result<Vec<u8>> {
        let mut length = [0; 4];
        input.read_exact(&mut length)?;
        let mut frame = vec![0; u32::from_be_bytes(length) as usize];
        input.read_exact(&mut frame)?;
        Ok(frame)
    };
    Ok((serde_json::from_slice(&read_frame()?)?, read_frame()?))
}

pub async fn read_response(
    input: &mut (impl AsyncRead + Unpin),
) -> io::Result<(Response, Vec<u8>)> {
    let header = read_response_frame(input).await?;
    Ok((
        serde_json::from_slice(&header)?,
        read_response_frame(input).await?,
    ))
}

async fn read_response_frame(input: &mut (impl AsyncRead + Unpin)) -> io::Result<Vec<u8>> {
    let length = input.read_u32().await?;
    if length > MAX_FRAME_LENGTH {
        return Err(io::Error::other(format!(
            "frame length {length} exceeds {MAX_FRAME_LENGTH}"
        )));
    }
    let mut frame = vec![0; length as usize];
    input.read_exact(&mut frame).await?;
    Ok(frame)
}
