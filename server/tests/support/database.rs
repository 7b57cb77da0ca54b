//! A database for one test, on the server that `DATABASE_URL` names.

use sha2::{Digest, Sha256};
use sqlx::postgres::PgPoolOptions;
use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool};
use tokio::sync::{Semaphore, SemaphorePermit};
use url::Url;
use uuid::Uuid;

use super::wait_until;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost/tallyfold";
const POOL_SIZE: u32 = 3;

/// Keeps the tests within PostgreSQL's default of 100 connections on a machine with many cores.
static DATABASE_PERMITS: Semaphore = Semaphore::const_new(4);

pub struct TestDatabase {
    pub url: Url,
    pub pool: PgPool,
    name: String,
    _permit: SemaphorePermit<'static>,
}

impl TestDatabase {
    /// Copies a migrated template, which is faster than migrating.
    pub async fn create() -> Self {
        let permit = DATABASE_PERMITS.acquire().await.unwrap();
        let mut connection = connect_to_server().await;
        let template_name = prepare_template(&mut connection).await;
        let name = format!("{}_test_{}", get_name_prefix(), Uuid::new_v4().simple());
        execute(
            &mut connection,
            format!(r#"CREATE DATABASE "{name}" TEMPLATE "{template_name}""#),
        )
        .await;
        let url = build_url(&name);
        let pool = PgPoolOptions::new()
            .max_connections(POOL_SIZE)
            .connect_lazy(url.as_str())
            .unwrap();
        Self {
            url,
            pool,
            name,
            _permit: permit,
        }
    }

    pub async fn execute_sql(&self, statement: &str) {
        sqlx::raw_sql(AssertSqlSafe(statement))
            .execute(&self.pool)
            .await
            .unwrap();
    }

    /// `source` is a table's name, optionally followed by a `WHERE` clause.
    pub async fn count_rows(&self, source: &str) -> i64 {
        let query = AssertSqlSafe(format!("SELECT count(*) FROM {source}"));
        sqlx::query_scalar(query)
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }

    pub async fn wait_for_row_count(&self, source: &str, expected_count: i64) {
        let description = format!("{source} has {expected_count} rows");
        wait_until(&description, async || {
            (self.count_rows(source).await == expected_count).then_some(())
        })
        .await;
    }

    /// Ends every connection to this database, and to no other.
    pub async fn terminate_connections(&self) {
        sqlx::query("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user")
            .bind(&self.name)
            .execute(&mut connect_to_server().await)
            .await
            .unwrap();
    }

    /// Returns every row of every table as text, each prefixed with its table's name.
    pub async fn dump_rows(&self) -> Vec<String> {
        let tables: Vec<String> = sqlx::query_scalar(
            "SELECT schemaname || '.' || tablename FROM pg_tables WHERE schemaname IN ('public', 'apalis')",
        )
        .fetch_all(&self.pool)
        .await
        .unwrap();
        let mut rows = Vec::new();
        for table in tables {
            let query = AssertSqlSafe(format!(
                "SELECT '{table} ' || record::text FROM {table} AS record"
            ));
            rows.extend(
                sqlx::query_scalar::<_, String>(query)
                    .fetch_all(&self.pool)
                    .await
                    .unwrap(),
            );
        }
        rows
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!(r#"DROP DATABASE "{}" WITH (FORCE)"#, self.name);
        // The test's runtime cannot run a future while it runs this destructor.
        let thread = std::thread::spawn(|| {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build()
                .unwrap();
            runtime.block_on(async { execute(&mut connect_to_server().await, statement).await });
        });
        thread.join().ok();
    }
}

/// Returns the template's name. Its comment holds a hash of the migrations that it was built from.
async fn prepare_template(connection: &mut PgConnection) -> String {
    let name = format!("{}_test_template", get_name_prefix());
    let checksums: Vec<u8> = sqlx::migrate!()
        .iter()
        .flat_map(|migration| migration.checksum.to_vec())
        .collect();
    let expected_hash = hex::encode(Sha256::digest(checksums));

    // The lock is held until the connection closes, after the template has been copied.
    sqlx::query("SELECT pg_advisory_lock(hashtext($1))")
        .bind(&name)
        .execute(&mut *connection)
        .await
        .unwrap();
    let stored_hash: Option<String> = sqlx::query_scalar(
        "SELECT (SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = $1)",
    )
    .bind(&name)
    .fetch_one(&mut *connection)
    .await
    .unwrap();
    if stored_hash.as_ref() != Some(&expected_hash) {
        execute(connection, format!(r#"DROP DATABASE IF EXISTS "{name}""#)).await;
        execute(connection, format!(r#"CREATE DATABASE "{name}""#)).await;
        let pool = PgPool::connect(build_url(&name).as_str()).await.unwrap();
        tallyfold_server::database::migrate(&pool).await.unwrap();
        pool.close().await;
        execute(
            connection,
            format!(r#"COMMENT ON DATABASE "{name}" IS '{expected_hash}'"#),
        )
        .await;
    }
    name
}

async fn connect_to_server() -> PgConnection {
    let connection = PgConnection::connect(build_url("postgres").as_str()).await;
    connection.expect("cannot connect to the PostgreSQL server at DATABASE_URL")
}

async fn execute(connection: &mut PgConnection, statement: String) {
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(connection)
        .await
        .unwrap();
}

fn get_configured_url() -> Url {
    std::env::var("DATABASE_URL")
        .unwrap_or(DEFAULT_DATABASE_URL.to_owned())
        .parse()
        .unwrap()
}

/// PostgreSQL truncates a name to 63 bytes.
fn get_name_prefix() -> String {
    get_configured_url()
        .path()
        .chars()
        .skip(1)
        .take(24)
        .collect()
}

fn build_url(database_name: &str) -> Url {
    let mut url = get_configured_url();
    url.set_path(database_name);
    url
}
