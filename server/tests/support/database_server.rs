//! Creates and releases test databases on the PostgreSQL server that `DATABASE_URL` names.
//!
//! `DROP DATABASE` waits for a checkpoint, which takes longer than most tests. A released database
//! is therefore renamed, which keeps its previous servers out, and is emptied for a later test.

use sha2::{Digest, Sha256};
use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool};
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost/tallyfold";
/// A larger database, such as a benchmark's, is dropped.
const MAX_REUSED_BYTES: i64 = 32 * 1024 * 1024;

/// Returns the name of an empty, migrated database.
pub async fn create_database() -> String {
    let name = build_unique_name("test");
    let mut connection = connect_to("postgres").await;
    // The lock is held until the connection closes.
    sqlx::query("SELECT pg_advisory_lock(hashtext($1))")
        .bind(get_name_prefix())
        .execute(&mut connection)
        .await
        .unwrap();
    let template_name = prepare_template(&mut connection).await;
    match list_idle_databases(&mut connection, true).await.pop() {
        Some(idle_name) => {
            let statement = format!(
                r#"ALTER DATABASE "{idle_name}" RENAME TO "{name}"; ALTER DATABASE "{name}" ALLOW_CONNECTIONS true"#
            );
            execute(&mut connection, statement).await.unwrap();
            delete_rows(&name).await;
        }
        None => {
            let statement = format!(r#"CREATE DATABASE "{name}" TEMPLATE "{template_name}""#);
            execute(&mut connection, statement).await.unwrap();
            store_migrations_hash(&mut connection, &name).await;
        }
    }
    name
}

pub async fn release_database(name: &str, is_schema_changed: bool) {
    let mut connection = connect_to("postgres").await;
    let byte_count: i64 = sqlx::query_scalar("SELECT pg_database_size($1::name)")
        .bind(name)
        .fetch_one(&mut connection)
        .await
        .unwrap();
    let is_reusable = !is_schema_changed && byte_count <= MAX_REUSED_BYTES;
    if !is_reusable || rename_to_idle(&mut connection, name).await.is_err() {
        drop_database(&mut connection, name).await;
    }
}

/// Ends every connection to the database `name`, and to no other.
pub async fn terminate_connections(connection: &mut PgConnection, name: &str) {
    sqlx::query("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user")
        .bind(name)
        .execute(connection)
        .await
        .unwrap();
}

pub async fn connect_to(name: &str) -> PgConnection {
    let connection = PgConnection::connect(build_url(name).as_str()).await;
    connection.expect("cannot connect to the PostgreSQL server at DATABASE_URL")
}

pub fn build_url(name: &str) -> Url {
    let mut url = get_configured_url();
    url.set_path(name);
    url
}

/// Fails if a connection to the database remains.
async fn rename_to_idle(connection: &mut PgConnection, name: &str) -> sqlx::Result<()> {
    execute(
        connection,
        format!(r#"ALTER DATABASE "{name}" ALLOW_CONNECTIONS false"#),
    )
    .await?;
    terminate_connections(connection, name).await;
    let idle_name = build_unique_name("idle");
    execute(
        connection,
        format!(r#"ALTER DATABASE "{name}" RENAME TO "{idle_name}""#),
    )
    .await
}

async fn delete_rows(name: &str) {
    let mut connection = connect_to(name).await;
    let statements: String = sqlx::query_scalar(
        "SELECT string_agg(format('DELETE FROM %I.%I', schemaname, tablename), ';') FROM pg_tables
         WHERE schemaname IN ('public', 'apalis') AND tablename <> '_sqlx_migrations'",
    )
    .fetch_one(&mut connection)
    .await
    .unwrap();
    // These two tables go first, because their foreign keys do not cascade.
    let statements = format!("DELETE FROM workspaces; DELETE FROM apalis.jobs; {statements}");
    execute(&mut connection, statements).await.unwrap();
}

/// Returns the name of a migrated database, which is faster to copy than migrating is.
async fn prepare_template(connection: &mut PgConnection) -> String {
    let name = format!("{}_test_template", get_name_prefix());
    let stored_hash: Option<String> = sqlx::query_scalar(
        "SELECT (SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = $1)",
    )
    .bind(&name)
    .fetch_one(&mut *connection)
    .await
    .unwrap();
    if stored_hash != Some(compute_migrations_hash()) {
        for stale_name in list_idle_databases(connection, false).await {
            drop_database(connection, &stale_name).await;
        }
        drop_database(connection, &name).await;
        execute(connection, format!(r#"CREATE DATABASE "{name}""#))
            .await
            .unwrap();
        let pool = PgPool::connect(build_url(&name).as_str()).await.unwrap();
        tallyfold_server::database::migrate(&pool).await.unwrap();
        pool.close().await;
        store_migrations_hash(connection, &name).await;
    }
    name
}

/// Lists the released databases that have the current migrations, or those that do not.
async fn list_idle_databases(connection: &mut PgConnection, is_current: bool) -> Vec<String> {
    sqlx::query_scalar(
        "SELECT datname::text FROM pg_database
         WHERE starts_with(datname, $1) AND (shobj_description(oid, 'pg_database') = $2) = $3",
    )
    .bind(format!("{}_idle_", get_name_prefix()))
    .bind(compute_migrations_hash())
    .bind(is_current)
    .fetch_all(connection)
    .await
    .unwrap()
}

async fn store_migrations_hash(connection: &mut PgConnection, name: &str) {
    let statement = format!(
        r#"COMMENT ON DATABASE "{name}" IS '{}'"#,
        compute_migrations_hash()
    );
    execute(connection, statement).await.unwrap();
}

fn compute_migrations_hash() -> String {
    let checksums: Vec<u8> = sqlx::migrate!()
        .iter()
        .flat_map(|migration| migration.checksum.to_vec())
        .collect();
    hex::encode(Sha256::digest(checksums))
}

async fn drop_database(connection: &mut PgConnection, name: &str) {
    let statement = format!(r#"DROP DATABASE IF EXISTS "{name}" WITH (FORCE)"#);
    execute(connection, statement).await.unwrap();
}

async fn execute(connection: &mut PgConnection, statement: String) -> sqlx::Result<()> {
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(connection)
        .await?;
    Ok(())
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

fn build_unique_name(state: &str) -> String {
    format!("{}_{state}_{}", get_name_prefix(), Uuid::new_v4().simple())
}
