//! A database for one test.

use std::sync::atomic::{AtomicBool, Ordering};

use sqlx::postgres::PgPoolOptions;
use sqlx::{AssertSqlSafe, PgPool};
use tokio::sync::{Semaphore, SemaphorePermit};
use url::Url;

use super::{database_server, wait_until};

const SCHEMA_KEYWORDS: [&str; 3] = ["ALTER ", "CREATE ", "DROP "];
const POOL_SIZE: u32 = 3;

/// Keeps the tests within PostgreSQL's default of 100 connections on a machine with many cores.
static DATABASE_PERMITS: Semaphore = Semaphore::const_new(4);

pub struct TestDatabase {
    pub url: Url,
    pub pool: PgPool,
    name: String,
    is_schema_changed: AtomicBool,
    _permit: SemaphorePermit<'static>,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let permit = DATABASE_PERMITS.acquire().await.unwrap();
        let name = database_server::create_database().await;
        let url = database_server::build_url(&name);
        let pool = PgPoolOptions::new()
            .max_connections(POOL_SIZE)
            .connect_lazy(url.as_str())
            .unwrap();
        Self {
            url,
            pool,
            name,
            is_schema_changed: AtomicBool::new(false),
            _permit: permit,
        }
    }

    /// Change the schema only through this method, so that no other test reuses the database.
    pub async fn execute_sql(&self, statement: &str) {
        if SCHEMA_KEYWORDS
            .iter()
            .any(|keyword| statement.contains(keyword))
        {
            self.is_schema_changed.store(true, Ordering::Relaxed);
        }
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

    pub async fn terminate_connections(&self) {
        let mut connection = database_server::connect_to("postgres").await;
        database_server::terminate_connections(&mut connection, &self.name).await;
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
        let (name, is_schema_changed) = (self.name.clone(), *self.is_schema_changed.get_mut());
        // The test's runtime cannot run a future while it runs this destructor.
        let thread = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build()
                .unwrap();
            runtime.block_on(database_server::release_database(&name, is_schema_changed));
        });
        thread.join().ok();
    }
}
