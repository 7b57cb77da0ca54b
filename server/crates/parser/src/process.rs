//! The server's handle on one subprocess.

use std::io::{self, ErrorKind};
use std::os::unix::process::ExitStatusExt;
use std::path::PathBuf;
use std::process::{ExitStatus, Stdio};
use std::time::Duration;

use rustix::process::Signal;
use tallyfold_document::OcrSettings;
use tokio::io::AsyncWriteExt;
use tokio::process::{Child, ChildStdin, ChildStdout, Command};

use crate::limits::{BASE_CPU_TIME_LIMIT, TIMEOUT_FACTOR};
use crate::protocol::{Request, Response, Task, encode_message, read_response};
use crate::{ParseFailure, SUBPROCESS_COMMAND};

const PANIC_EXIT_CODE: i32 = 101;

/// An exceeded CPU time limit, a failed allocation and a stack overflow end with these signals.
const EXHAUSTION_SIGNALS: [Signal; 4] = [Signal::XCPU, Signal::ABORT, Signal::SEGV, Signal::BUS];

#[derive(Debug, thiserror::Error)]
pub enum ProcessError {
    #[error("the parser subprocess failed to start: {0}")]
    Start(String),
    #[error("the parser subprocess did not answer within {0:?}")]
    Timeout(Duration),
    #[error("the parser subprocess ended with {0}")]
    Exit(ExitStatus),
    #[error("communication with the parser subprocess failed: {0}")]
    Io(#[from] io::Error),
}

impl ProcessError {
    /// Whether the subprocess aborted, as it does when an allocation fails.
    pub fn is_abort(&self) -> bool {
        matches!(self, Self::Exit(status) if status.signal() == Some(Signal::ABORT.as_raw()))
    }

    /// Blames the file only for what a file can cause. `SIGKILL`, for example, comes from outside.
    pub fn classify_failure(&self) -> ParseFailure {
        let Self::Exit(status) = self else {
            return ParseFailure::Internal;
        };
        let signal = status.signal().and_then(Signal::from_named_raw);
        if signal.is_some_and(|signal| EXHAUSTION_SIGNALS.contains(&signal)) {
            ParseFailure::TooComplex
        } else if status.code() == Some(PANIC_EXIT_CODE) {
            ParseFailure::Damaged
        } else {
            ParseFailure::Internal
        }
    }
}

#[derive(Debug, Clone)]
pub struct ProcessSettings {
    pub program: PathBuf,
    pub ocr: Option<OcrSettings>,
    pub niceness: i32,
}

/// An initialized subprocess. Dropping it kills the subprocess.
pub struct Process {
    child: Child,
    input: ChildStdin,
    output: ChildStdout,
}

impl Process {
    pub async fn start(settings: &ProcessSettings) -> Result<Self, ProcessError> {
        let mut process =
            Self::spawn(settings).map_err(|error| ProcessError::Start(error.to_string()))?;
        let request = Request {
            task: Task::Initialize(settings.ocr.clone()),
            cpu_time_limit: BASE_CPU_TIME_LIMIT,
        };
        match process.send_request(&request, &[]).await {
            Ok((Response::Error(message), _)) => Err(ProcessError::Start(message)),
            Ok(_) => Ok(process),
            Err(error) => Err(ProcessError::Start(error.to_string())),
        }
    }

    pub fn is_running(&mut self) -> bool {
        matches!(self.child.try_wait(), Ok(None))
    }

    /// After an error the process is unusable.
    pub async fn send_request(
        &mut self,
        request: &Request,
        file: &[u8],
    ) -> Result<(Response, Vec<u8>), ProcessError> {
        let timeout = request.cpu_time_limit * TIMEOUT_FACTOR;
        tokio::time::timeout(timeout, self.exchange_messages(request, file))
            .await
            .map_err(|_| ProcessError::Timeout(timeout))?
    }

    async fn exchange_messages(
        &mut self,
        request: &Request,
        file: &[u8],
    ) -> Result<(Response, Vec<u8>), ProcessError> {
        let exchange = async {
            self.input
                .write_all(&encode_message(request, file)?)
                .await?;
            read_response(&mut self.output).await
        };
        match exchange.await {
            Err(error)
                if matches!(
                    error.kind(),
                    ErrorKind::BrokenPipe | ErrorKind::UnexpectedEof
                ) =>
            {
                Err(ProcessError::Exit(self.child.wait().await?))
            }
            result => Ok(result?),
        }
    }

    fn spawn(settings: &ProcessSettings) -> io::Result<Self> {
        let mut child = Command::new(&settings.program)
            .args([
                SUBPROCESS_COMMAND,
                "--niceness",
                &settings.niceness.to_string(),
            ])
            // The environment holds the server's secrets.
            .env_clear()
            // Ctrl-C reaches only the server, which lets running tasks finish.
            .process_group(0)
            .stdin(Stdio::piped())
            .stdout(Stdio::piped())
            .kill_on_drop(true)
            .spawn()?;
        Ok(Self {
            input: child.stdin.take().expect("stdin is piped"),
            output: child.stdout.take().expect("stdout is piped"),
            child,
        })
    }
}
