//! The command line, which the production and development entry points share.

use std::path::PathBuf;
use std::sync::Arc;

use clap::{Args, Parser, Subcommand};
use tallyfold_parser::{
    OcrSettings, ParseArguments, ParserSettings, SUBPROCESS_COMMAND, SubprocessArguments,
    SubprocessParser, run_parse_command, run_subprocess,
};
use tracing_subscriber::EnvFilter;

use crate::config::{Config, Variables};
use crate::openapi;
use crate::operator_commands::OperatorCommand;
use crate::server::ServerRole;

const DEFAULT_LOG_FILTER: &str = "warn,tallyfold=info";

#[derive(Parser)]
#[command(
    name = "tallyfold-server",
    version,
    about = "The Tallyfold API, worker and invoice parser"
)]
struct CommandLine {
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Migrate the database and run the server (the default command)
    Serve(ServeArguments),
    /// Print the OpenAPI document
    Openapi,
    /// Parse files and print one JSON line for each
    Parse(ParseArguments),
    #[command(flatten)]
    Operator(OperatorCommand),
    #[command(name = SUBPROCESS_COMMAND, hide = true)]
    Subprocess(SubprocessArguments),
}

#[derive(Args)]
struct ServeArguments {
    #[arg(long, value_enum, default_value_t = ServerRole::All)]
    role: ServerRole,
}

/// Runs the process's command. The entry point supplies `serve`, which chooses the services.
pub fn run(serve: impl AsyncFnOnce(ServerRole) -> anyhow::Result<()>) -> anyhow::Result<()> {
    match CommandLine::parse().command {
        None => block_on(serve(ServerRole::All)),
        Some(Command::Serve(arguments)) => block_on(serve(arguments.role)),
        Some(Command::Parse(arguments)) => {
            block_on(async { Ok(run_parse_command(arguments).await?) })
        }
        Some(Command::Operator(command)) => block_on(command.run()),
        Some(Command::Subprocess(arguments)) => Ok(run_subprocess(arguments)?),
        Some(Command::Openapi) => {
            println!("{}", openapi::build_document().to_pretty_json()?);
            Ok(())
        }
    }
}

/// Starts the real parser, whose subprocesses run this same executable.
pub async fn start_parser(
    variables: &Variables,
    config: &Config,
    role: ServerRole,
) -> anyhow::Result<Arc<SubprocessParser>> {
    // The API only renders pages, which needs no OCR.
    let ocr = match role {
        ServerRole::Api => None,
        ServerRole::All | ServerRole::Worker => Some(OcrSettings::new(
            variables.get_required::<PathBuf>("OCR_MODEL_DIRECTORY")?,
            variables.get_required::<PathBuf>("OCR_RUNTIME_DIRECTORY")?,
        )),
    };
    let settings = ParserSettings {
        program: std::env::current_exe()?,
        ocr,
        ocr_process_count: config.ocr_process_count,
    };
    Ok(Arc::new(SubprocessParser::start(settings).await?))
}

/// Writes JSON lines to standard output, filtered by `RUST_LOG`.
pub fn init_json_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(filter)
        .init();
}

fn block_on(future: impl Future<Output = anyhow::Result<()>>) -> anyhow::Result<()> {
    tokio::runtime::Runtime::new()?.block_on(future)
}
