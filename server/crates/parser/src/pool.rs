//! A bounded set of identical subprocesses, which start on demand and serve requests in order.

use std::sync::{Mutex, MutexGuard};

use tokio::sync::Semaphore;

use crate::ParseFailure;
use crate::process::{Process, ProcessError, ProcessSettings};
use crate::protocol::{Request, Response};

pub struct Pool {
    settings: ProcessSettings,
    permits: Semaphore,
    idle_processes: Mutex<Vec<Process>>,
}

impl Pool {
    pub fn new(settings: ProcessSettings, max_process_count: usize) -> Self {
        Self {
            settings,
            permits: Semaphore::new(max_process_count),
            idle_processes: Mutex::default(),
        }
    }

    /// Starts one subprocess ahead of the first request.
    pub async fn warm_up(&self) -> Result<(), ProcessError> {
        let process = Process::start(&self.settings).await?;
        self.lock_idle_processes().push(process);
        Ok(())
    }

    /// Never returns `Response::Failed` or `Response::Error`: those become a `ParseFailure`.
    pub async fn execute(
        &self,
        request: &Request,
        file: &[u8],
    ) -> Result<(Response, Vec<u8>), ParseFailure> {
        match self.send_request(request, file).await {
            Ok((Response::Failed(failure), _)) => Err(failure),
            Ok((Response::Error(message), _)) => {
                tracing::error!(message, "a parser task failed");
                Err(ParseFailure::Internal)
            }
            Ok(reply) => Ok(reply),
            Err(error) => {
                tracing::error!(%error, "a parser subprocess was discarded");
                Err(error.classify_failure())
            }
        }
    }

    async fn send_request(
        &self,
        request: &Request,
        file: &[u8],
    ) -> Result<(Response, Vec<u8>), ProcessError> {
        let _permit = self
            .permits
            .acquire()
            .await
            .expect("the semaphore is never closed");
        if let Some(process) = self.take_idle_process() {
            match self.use_process(process, request, file).await {
                // Memory that earlier files left allocated is not this file's fault.
                Err(error) if error.is_abort() => {}
                result => return result,
            }
        }
        self.use_process(Process::start(&self.settings).await?, request, file)
            .await
    }

    /// A process returns to the pool only after a complete reply. An error or a cancellation
    /// drops it, and the next request starts its replacement.
    async fn use_process(
        &self,
        mut process: Process,
        request: &Request,
        file: &[u8],
    ) -> Result<(Response, Vec<u8>), ProcessError> {
        let reply = process.send_request(request, file).await?;
        if !matches!(reply.0, Response::Error(_)) {
            self.lock_idle_processes().push(process);
        }
        Ok(reply)
    }

    fn take_idle_process(&self) -> Option<Process> {
        let mut processes = self.lock_idle_processes();
        processes.retain_mut(Process::is_running);
        processes.pop()
    }

    fn lock_idle_processes(&self) -> MutexGuard<'_, Vec<Process>> {
        self.idle_processes
            .lock()
            .expect("no holder of the lock panics")
    }
}
