//! The `Parser` trait and its implementation on a pool of resource-limited subprocesses.

mod command;
mod interface;
mod limits;
mod pipeline;
mod pool;
mod process;
mod protocol;
mod subprocess;
mod subprocess_parser;

pub use command::{OcrArguments, ParseArguments, run_parse_command};
pub use interface::{ParseFailure, ParsedDocument, Parser, ScanLength, TextLayerOutcome};
pub use pipeline::{ParsedFile, parse_file};
pub use subprocess::{SUBPROCESS_COMMAND, SubprocessArguments, run_subprocess};
pub use subprocess_parser::{ParserSettings, StartError, SubprocessParser};
pub use tallyfold_document::{FileType, OcrSettings, detect_file_type};
