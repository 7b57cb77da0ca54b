//! Locates and loads ONNX Runtime and the model files.

use std::num::NonZeroUsize;
use std::path::PathBuf;

use ort::environment::Environment;
use ort::session::Session;
use ort::session::builder::SessionBuilder;
use serde::{Deserialize, Serialize};

const DETECTION_MODEL_FILE_NAME: &str = "PP-OCRv6_det_small.onnx";
const RECOGNITION_MODEL_FILE_NAME: &str = "PP-OCRv6_rec_small.onnx";

/// The shared library's file name is this prefix, a version and a platform's extension.
const LIBRARY_PREFIX: &str = "libonnxruntime.";

/// Each thread holds a copy of the recognition model, and detection gains little from more.
const MAX_DEFAULT_THREAD_COUNT: NonZeroUsize = NonZeroUsize::new(4).unwrap();

#[derive(Debug, thiserror::Error)]
pub enum OcrError {
    #[error(
        "the OCR file {0} is missing: run `npm run install:server`, or set OCR_MODEL_DIRECTORY and OCR_RUNTIME_DIRECTORY"
    )]
    MissingFile(PathBuf),
    #[error("ONNX Runtime failed to load: {0}")]
    Library(#[from] ort::LoadDynamicError),
    #[error("reading an OCR model failed: {0}")]
    UnreadableModel(#[from] std::io::Error),
    #[error("an OCR model is not an ONNX file: {0}")]
    MalformedModel(#[from] prost::DecodeError),
    #[error("the recognition model has no `character` metadata")]
    MissingAlphabet,
    #[error("ONNX Runtime failed: {0}")]
    Inference(#[from] ort::Error),
}

#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct OcrSettings {
    /// Holds the detection and recognition weights.
    pub model_directory: PathBuf,
    /// Holds the ONNX Runtime shared library.
    pub runtime_directory: PathBuf,
    pub thread_count: NonZeroUsize,
}

impl OcrSettings {
    /// Uses one thread for each core, up to `MAX_DEFAULT_THREAD_COUNT`.
    pub fn new(model_directory: PathBuf, runtime_directory: PathBuf) -> Self {
        let core_count = std::thread::available_parallelism().unwrap_or(NonZeroUsize::MIN);
        Self {
            model_directory,
            runtime_directory,
            thread_count: core_count.min(MAX_DEFAULT_THREAD_COUNT),
        }
    }

    /// Fails with `OcrError::MissingFile` unless the library and both models exist.
    pub fn check_files(&self) -> Result<(), OcrError> {
        self.find_model(DETECTION_MODEL_FILE_NAME)?;
        self.find_model(RECOGNITION_MODEL_FILE_NAME)?;
        self.find_library().map(drop)
    }

    fn find_model(&self, file_name: &str) -> Result<PathBuf, OcrError> {
        let path = self.model_directory.join(file_name);
        if path.is_file() {
            Ok(path)
        } else {
            Err(OcrError::MissingFile(path))
        }
    }

    fn find_library(&self) -> Result<PathBuf, OcrError> {
        let entries = self
            .runtime_directory
            .read_dir()
            .into_iter()
            .flatten()
            .flatten();
        entries
            .filter(|entry| {
                entry
                    .file_name()
                    .to_string_lossy()
                    .starts_with(LIBRARY_PREFIX)
            })
            .map(|entry| entry.path())
            .max()
            .ok_or_else(|| {
                OcrError::MissingFile(self.runtime_directory.join(format!("{LIBRARY_PREFIX}*")))
            })
    }
}

pub struct Runtime<'a> {
    environment: Environment,
    settings: &'a OcrSettings,
}

impl<'a> Runtime<'a> {
    pub fn load(settings: &'a OcrSettings) -> Result<Self, OcrError> {
        let environment = ort::init_from(settings.find_library()?)?
            .with_telemetry(false)
            .build()?;
        Ok(Self {
            environment,
            settings,
        })
    }

    pub fn read_detection_model(&self) -> Result<Vec<u8>, OcrError> {
        let path = self.settings.find_model(DETECTION_MODEL_FILE_NAME)?;
        Ok(std::fs::read(path)?)
    }

    /// Detection is one large inference, which uses all threads.
    pub fn create_detection_session(&self, model: &[u8]) -> ort::Result<Session> {
        self.configure_session(self.settings.thread_count.get())?
            .commit_from_memory(model)
    }

    pub fn read_recognition_model(&self) -> Result<Vec<u8>, OcrError> {
        let path = self.settings.find_model(RECOGNITION_MODEL_FILE_NAME)?;
        Ok(std::fs::read(path)?)
    }

    /// Recognition is many small inferences, so each thread has a session of its own.
    pub fn create_recognition_sessions(&self, model: &[u8]) -> ort::Result<Vec<Session>> {
        (0..self.settings.thread_count.get())
            .map(|_| self.configure_session(1)?.commit_from_memory(model))
            .collect()
    }

    fn configure_session(&self, thread_count: usize) -> ort::Result<SessionBuilder> {
        Ok(Session::builder(&self.environment)?
            .with_intra_threads(thread_count)?
            .with_intra_op_spinning(false)?
            // A memory pattern is valid for one input shape, and the shape varies with each call.
            .with_memory_pattern(false)?)
    }
}
