//! The parser without the server: the same `parse` command, and the subprocess for this crate's tests.

use std::process::ExitCode;

use clap::Parser;
use tallyfold_parser::{
    ParseArguments, SUBPROCESS_COMMAND, SubprocessArguments, run_parse_command, run_subprocess,
};

#[derive(Parser)]
enum Command {
    /// Prints one JSON line for each file.
    Parse(ParseArguments),
    #[command(name = SUBPROCESS_COMMAND, hide = true)]
    Subprocess(SubprocessArguments),
}

#[tokio::main(flavor = "current_thread")]
async fn main() -> ExitCode {
    let result = match Command::parse() {
        Command::Parse(arguments) => run_parse_command(arguments).await,
        Command::Subprocess(arguments) => run_subprocess(arguments),
    };
    if let Err(error) = result {
        eprintln!("{error}");
        return ExitCode::FAILURE;
    }
    ExitCode::SUCCESS
}
