//! Writes the `Document` of each file to `OUTPUT_DIRECTORY/FILE_NAME.json`.
//!
//! ```sh
//! cargo run -p tallyfold-document --example dump_words -- OUTPUT_DIRECTORY FILE...
//! ```

use std::fs;
use std::num::NonZeroUsize;
use std::path::{Path, PathBuf};

use clap::Parser;
use tallyfold_document::{Document, OcrEngine, OcrSettings, Source};

#[derive(Parser)]
struct Arguments {
    output_directory: PathBuf,
    files: Vec<PathBuf>,
    /// Add the words that the first page shows only as graphics.
    #[arg(long)]
    letterhead: bool,
    #[arg(long, default_value = "2")]
    thread_count: NonZeroUsize,
    #[arg(long, env = "OCR_MODEL_DIRECTORY")]
    model_directory: PathBuf,
    #[arg(long, env = "OCR_RUNTIME_DIRECTORY")]
    runtime_directory: PathBuf,
}

fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    let mut engine = OcrEngine::load(&OcrSettings {
        model_directory: arguments.model_directory,
        runtime_directory: arguments.runtime_directory,
        thread_count: arguments.thread_count,
    })?;
    fs::create_dir_all(&arguments.output_directory)?;
    for file in &arguments.files {
        match read_file(file, &mut engine, arguments.letterhead) {
            Ok(document) => {
                let output_path = arguments
                    .output_directory
                    .join(file.file_name().unwrap_or_default());
                fs::write(
                    output_path.with_added_extension("json"),
                    serde_json::to_vec(&document)?,
                )?;
            }
            Err(error) => eprintln!("{}: {error}", file.display()),
        }
    }
    Ok(())
}

fn read_file(
    path: &Path,
    engine: &mut OcrEngine,
    has_letterhead: bool,
) -> anyhow::Result<Document> {
    let file = fs::read(path)?;
    let source = Source::open(&file)?;
    let mut document = source.read_document(Some(engine))?;
    if has_letterhead {
        document.pages[0]
            .words
            .extend(source.read_letterhead(Some(engine))?);
    }
    Ok(document)
}
