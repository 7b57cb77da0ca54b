//! The real server, in this process, with its own database and store and a fake parser and mailer.

use std::net::TcpListener;
use std::path::{Path, PathBuf};
use std::sync::{Arc, LazyLock};

use serde_json::json;
use sqlx::PgPool;
use tallyfold_server::config::{Config, Variables};
use tallyfold_server::state::{AppState, Services};
use tallyfold_server::{maintenance, server};
use tempfile::TempDir;
use tokio::runtime::Runtime;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::{ApiClient, FakeParser, Mailbox, TestDatabase, TestUser};

pub const SECRET_KEY: &str = "a-secret-key-for-tests-0123456789";

/// Servers run here, so that they can finish shutting down after their test has ended.
static SERVER_RUNTIME: LazyLock<Runtime> = LazyLock::new(|| Runtime::new().unwrap());

type ServicesEdit = Box<dyn FnOnce(&mut Services)>;

#[derive(Default)]
pub struct TestOptions {
    /// Environment variables to set or override.
    pub variables: Vec<(&'static str, String)>,
    /// Replaces some of the default services.
    pub edit_services: Option<ServicesEdit>,
    /// Leaves jobs in the queue until `TestApp::start_worker`.
    pub is_worker_stopped: bool,
}

pub struct TestApp {
    pub state: Arc<AppState>,
    /// A client without a session.
    pub client: ApiClient,
    /// The test's own connections.
    pub database: PgPool,
    pub mailbox: Arc<Mailbox>,
    pub parser: Arc<FakeParser>,
    pub test_database: Arc<TestDatabase>,
    pub storage_directory: Arc<TempDir>,
    pub shutdown: CancellationToken,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(TestOptions::default()).await
    }

    pub async fn start_without_worker() -> Self {
        Self::start_with(TestOptions {
            is_worker_stopped: true,
            ..TestOptions::default()
        })
        .await
    }

    pub async fn start_with_variables(variables: &[(&'static str, &str)]) -> Self {
        let variables = variables
            .iter()
            .map(|(name, value)| (*name, value.to_string()))
            .collect();
        Self::start_with(TestOptions {
            variables,
            ..TestOptions::default()
        })
        .await
    }

    pub async fn start_with_services(edit_services: impl FnOnce(&mut Services) + 'static) -> Self {
        Self::start_with(TestOptions {
            edit_services: Some(Box::new(edit_services)),
            ..TestOptions::default()
        })
        .await
    }

    pub async fn start_with(options: TestOptions) -> Self {
        Self::start_on(
            Arc::new(TestDatabase::create().await),
            Arc::new(TempDir::new().unwrap()),
            options,
        )
        .await
    }

    /// Starts another instance on the same database and store.
    pub async fn start_second_instance(&self, options: TestOptions) -> Self {
        Self::start_on(
            self.test_database.clone(),
            self.storage_directory.clone(),
            options,
        )
        .await
    }

    pub async fn start_on(
        test_database: Arc<TestDatabase>,
        storage_directory: Arc<TempDir>,
        options: TestOptions,
    ) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let address = listener.local_addr().unwrap();
        let mut variables = Variables::default();
        let defaults = list_default_variables(
            &test_database,
            storage_directory.path(),
            &address.to_string(),
        );
        for (name, value) in defaults.into_iter().chain(options.variables) {
            variables.set(name, value);
        }
        let config = Config::from_variables(&variables).unwrap();

        let (mailbox, parser) = (
            Arc::new(Mailbox::default()),
            Arc::new(FakeParser::default()),
        );
        let mut services = Services {
            mailer: mailbox.clone(),
            parser: parser.clone(),
            identity_providers: Default::default(),
            stores: Default::default(),
        };
        if let Some(edit_services) = options.edit_services {
            edit_services(&mut services);
        }
        let runtime = SERVER_RUNTIME.handle();
        let connect = move || runtime.block_on(AppState::connect(config, services));
        let state = runtime.spawn_blocking(connect).await.unwrap().unwrap();

        let shutdown = CancellationToken::new();
        runtime.spawn(server::run_api(
            state.clone(),
            listener,
            None,
            shutdown.clone(),
        ));
        let client = ApiClient::new(&format!("http://{address}"));
        let database = test_database.pool.clone();
        let app = Self {
            state,
            client,
            database,
            mailbox,
            parser,
            test_database,
            storage_directory,
            shutdown,
        };
        if !options.is_worker_stopped {
            app.start_worker();
        }
        app
    }

    pub fn start_worker(&self) {
        SERVER_RUNTIME.spawn(server::run_worker(
            self.state.clone(),
            self.shutdown.clone(),
        ));
    }

    /// Requests a sign-in code for `email`, and returns it.
    pub async fn request_code(&self, email: &str) -> String {
        self.client
            .post("/auth/code", json!({ "email": email }))
            .await
            .expect_status(204);
        self.mailbox.get_latest_code(email)
    }

    pub async fn sign_in(&self, email: &str) -> TestUser {
        let code = self.request_code(email).await;
        let response = self
            .client
            .post("/auth/verify", json!({ "email": email, "code": code }))
            .await;
        TestUser::from_session(&self.client, response.expect_status(200)).await
    }

    /// Signs in with a new address.
    pub async fn create_user(&self) -> TestUser {
        self.sign_in(&format!("user-{}@example.com", Uuid::new_v4().simple()))
            .await
    }

    /// Returns a new user who is an active member of `owner`'s workspace, and acts on it.
    pub async fn create_member(&self, owner: &TestUser) -> TestUser {
        let member = self.create_user().await;
        self.execute_sql(&format!(
            "INSERT INTO memberships (id, workspace_id, user_id, invited_email, role, status)
             VALUES (gen_random_uuid(), '{}', '{}', '{}', 'member', 'active')",
            owner.workspace_id, member.id, member.email
        ))
        .await;
        TestUser {
            workspace_id: owner.workspace_id,
            ..member
        }
    }

    pub async fn create_tag(&self, user: &TestUser, name: &str) -> Uuid {
        sqlx::query_scalar(
            "INSERT INTO tags VALUES (gen_random_uuid(), $1, $2, '#336699') RETURNING id",
        )
        .bind(user.workspace_id)
        .bind(name)
        .fetch_one(&self.database)
        .await
        .unwrap()
    }

    pub async fn execute_sql(&self, statement: &str) {
        self.test_database.execute_sql(statement).await;
    }

    pub async fn count_rows(&self, source: &str) -> i64 {
        self.test_database.count_rows(source).await
    }

    /// Purges and deletes everything that is due.
    pub async fn run_maintenance(&self) {
        maintenance::run_once(&self.state).await.unwrap();
    }

    pub fn list_stored_files(&self) -> Vec<PathBuf> {
        list_files(self.storage_directory.path())
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.shutdown.cancel();
        self.parser.release_held_files();
    }
}

pub fn list_default_variables(
    database: &TestDatabase,
    storage_directory: &Path,
    address: &str,
) -> Vec<(&'static str, String)> {
    vec![
        ("DATABASE_URL", database.url.to_string()),
        ("DATABASE_POOL_SIZE", "8".to_owned()),
        ("BIND_ADDRESS", address.to_owned()),
        ("PUBLIC_URL", format!("http://{address}")),
        ("SECRET_KEY", SECRET_KEY.to_owned()),
        (
            "STORAGE_URL",
            format!("file://{}", storage_directory.display()),
        ),
    ]
}

/// Lists the files under `path`, recursively.
pub fn list_files(path: &Path) -> Vec<PathBuf> {
    match path.read_dir() {
        Ok(entries) => entries
            .flat_map(|entry| list_files(&entry.unwrap().path()))
            .collect(),
        Err(_) => vec![path.to_owned()],
    }
}
