//! The production binary, as separate processes on a database, store and SMTP server of their own.

use std::fs::File;
use std::net::TcpListener;
use std::process::{Child, Command, ExitStatus};
use std::sync::Arc;

use serde_json::json;
use tempfile::{NamedTempFile, TempDir};
use uuid::Uuid;

use super::*;

pub const SERVER_PROGRAM: &str = env!("CARGO_BIN_EXE_tallyfold-server");

pub struct Deployment {
    pub client: ApiClient,
    pub database: TestDatabase,
    pub storage_directory: TempDir,
    pub smtp: Arc<SmtpServer>,
    /// The environment of the processes that start from now on. A later entry overrides an earlier one.
    pub variables: Vec<(&'static str, String)>,
}

impl Deployment {
    pub async fn create() -> Self {
        let (database, storage_directory) = (TestDatabase::create().await, TempDir::new().unwrap());
        let smtp = SmtpServer::start().await;
        let address = format!("127.0.0.1:{}", find_free_port());
        let mut variables = list_default_variables(&database, storage_directory.path(), &address);
        variables.extend([
            ("SMTP_URL", smtp.get_url()),
            ("MAIL_FROM", "Tallyfold <hello@example.com>".to_owned()),
            (
                "OCR_MODEL_DIRECTORY",
                env!("OCR_MODEL_DIRECTORY").to_owned(),
            ),
            (
                "OCR_RUNTIME_DIRECTORY",
                env!("OCR_RUNTIME_DIRECTORY").to_owned(),
            ),
        ]);
        Self {
            client: ApiClient::new(&format!("http://{address}")),
            database,
            storage_directory,
            smtp,
            variables,
        }
    }

    pub fn set_variable(&mut self, name: &'static str, value: impl ToString) {
        self.variables.push((name, value.to_string()));
    }

    pub fn spawn_process(&self, role: &str) -> ServerProcess {
        self.spawn_command(Command::new(SERVER_PROGRAM), role)
    }

    /// Spawns a process and waits until it serves its role.
    pub async fn start_process(&self, role: &str) -> ServerProcess {
        self.start_command(Command::new(SERVER_PROGRAM), role).await
    }

    /// Starts a worker that can use only the CPU core `core_index`. Needs Linux's `taskset`.
    pub async fn start_pinned_worker(&self, core_index: usize) -> ServerProcess {
        let mut command = Command::new("taskset");
        command.args(["--cpu-list", &core_index.to_string(), SERVER_PROGRAM]);
        self.start_command(command, "worker").await
    }

    fn spawn_command(&self, mut command: Command, role: &str) -> ServerProcess {
        let log_file = NamedTempFile::new().unwrap();
        let open_log = || File::options().append(true).open(log_file.path()).unwrap();
        let child = command
            .args(["serve", "--role", role])
            .env_clear()
            .envs(self.variables.clone())
            .stdout(open_log())
            .stderr(open_log())
            .spawn()
            .unwrap();
        ServerProcess { child, log_file }
    }

    async fn start_command(&self, command: Command, role: &str) -> ServerProcess {
        let mut process = self.spawn_command(command, role);
        let expected_message = if role == "worker" {
            "worker started"
        } else {
            "API listening"
        };
        wait_until("the server has started", async || {
            assert!(
                process.child.try_wait().unwrap().is_none(),
                "the server exited: {}",
                process.read_log()
            );
            process.read_log().contains(expected_message).then_some(())
        })
        .await;
        process
    }

    /// Signs in with a new address, through the SMTP server.
    pub async fn create_user(&self) -> TestUser {
        let email = format!("user-{}@example.com", Uuid::new_v4().simple());
        self.client
            .post("/auth/code", json!({ "email": email }))
            .await
            .expect_status(204);
        let code = find_code(&self.smtp.get_latest_message());
        let response = self
            .client
            .post("/auth/verify", json!({ "email": email, "code": code }))
            .await;
        TestUser::from_session(&self.client, response.expect_status(200)).await
    }

    /// Like `create_user`, with the paid plan's quota.
    pub async fn create_paid_user(&self) -> TestUser {
        let user = self.create_user().await;
        let statement = format!(
            "UPDATE workspaces SET plan = 'paid' WHERE id = '{}'",
            user.workspace_id
        );
        self.database.execute_sql(&statement).await;
        user
    }
}

pub struct ServerProcess {
    pub child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    pub fn read_log(&self) -> String {
        std::fs::read_to_string(self.log_file.path()).unwrap()
    }

    /// Sends SIGKILL.
    pub fn kill(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }

    pub fn send_sigterm(&self) {
        assert!(
            Command::new("kill")
                .arg(self.child.id().to_string())
                .status()
                .unwrap()
                .success()
        );
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_until("the server has exited", async || {
            self.child.try_wait().unwrap()
        })
        .await
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.kill();
    }
}

pub fn find_free_port() -> u16 {
    TcpListener::bind("127.0.0.1:0")
        .unwrap()
        .local_addr()
        .unwrap()
        .port()
}
