//! The main function of a parser subprocess, the only kind of process that opens users' files.

use std::io::{self, Write};
use std::sync::mpsc::{self, Receiver};
use std::{process, thread};

use tallyfold_document::{Document, OcrEngine, ReadError, Source};
use tallyfold_extraction::{ExtractionOptions, extract_invoice};

use crate::pipeline::{ParsedFile, Reading, read_file};
use crate::protocol::{Request, Response, Task, encode_message, read_request};
use crate::{ParseFailure, ParsedDocument, limits};

/// The hidden subcommand under which `ParserSettings::program` must call `run_subprocess`.
pub const SUBPROCESS_COMMAND: &str = "parser-subprocess";

#[derive(Debug, clap::Args)]
pub struct SubprocessArguments {
    /// Lowers the scheduling priority by this amount.
    #[arg(long, default_value_t = 0)]
    niceness: i32,
}

/// Answers the requests on standard input until it closes. Nothing else may use standard output.
pub fn run_subprocess(arguments: SubprocessArguments) -> io::Result<()> {
    rustix::process::nice(arguments.niceness)?;
    limits::limit_memory()?;
    let mut engine = None;
    let mut output = io::stdout().lock();
    for (request, file) in receive_requests() {
        limits::limit_cpu_time(request.cpu_time_limit)?;
        let (response, payload) = run_task(request.task, &file, &mut engine)
            .unwrap_or_else(|error| (convert_error(error), Vec::new()));
        output.write_all(&encode_message(&response, &payload)?)?;
        output.flush()?;
    }
    Ok(())
}

/// Reads on a thread of its own, so that the process ends with the server, even during a task.
fn receive_requests() -> Receiver<(Request, Vec<u8>)> {
    let (sender, receiver) = mpsc::channel();
    thread::spawn(move || {
        while let Ok(message) = read_request(&mut io::stdin()) {
            if sender.send(message).is_err() {
                break;
            }
        }
        process::exit(0);
    });
    receiver
}

fn run_task(
    task: Task,
    file: &[u8],
    engine: &mut Option<OcrEngine>,
) -> Result<(Response, Vec<u8>), ReadError> {
    match task {
        Task::Initialize(settings) => {
            // Loads the extraction models ahead of the first file.
            extract_invoice(&Document::default(), &ExtractionOptions::default());
            *engine = settings.as_ref().map(OcrEngine::load).transpose()?;
            Ok((Response::Done, Vec::new()))
        }
        Task::Parse(options) => {
            let response = match read_file(file, &options, engine.as_mut())? {
                Reading::Complete(parsed) => Response::Parsed(convert_parsed_file(parsed)),
                Reading::WithoutLetterhead(parsed, ReadError::OcrRequired { page_count }) => {
                    Response::OcrRequired {
                        page_count,
                        fallback: Some(convert_parsed_file(parsed)),
                    }
                }
                Reading::WithoutLetterhead(_, error) => convert_error(error),
            };
            Ok((response, Vec::new()))
        }
        Task::RenderPage(page_index) => {
            Ok((Response::Done, Source::open(file)?.render_page(page_index)?))
        }
    }
}

fn convert_parsed_file(parsed: ParsedFile) -> Box<ParsedDocument> {
    Box::new(ParsedDocument {
        page_count: parsed.document.pages.len(),
        invoice: parsed.invoice,
    })
}

fn convert_error(error: ReadError) -> Response {
    match error {
        ReadError::UnsupportedType => Response::Failed(ParseFailure::UnsupportedType),
        ReadError::PasswordProtected => Response::Failed(ParseFailure::PasswordProtected),
        ReadError::Damaged => Response::Failed(ParseFailure::Damaged),
        ReadError::TooManyPages => Response::Failed(ParseFailure::TooManyPages),
        ReadError::TooComplex => Response::Failed(ParseFailure::TooComplex),
        ReadError::OcrRequired { page_count } => Response::OcrRequired {
            page_count,
            fallback: None,
        },
        ReadError::PageOutOfRange(_) | ReadError::Ocr(_) => Response::Error(error.to_string()),
    }
}
