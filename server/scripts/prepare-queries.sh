#!/usr/bin/env bash
# Regenerates .sqlx/ by checking every query against a scratch database built from migrations/.
# psql connects through the standard PGHOST, PGPORT, PGUSER and PGPASSWORD variables.
set -euo pipefail
cd "$(dirname "$0")/.."

export PGHOST="${PGHOST:-localhost}" PGUSER="${PGUSER:-postgres}"
database="tallyfold_queries_$$"
output_directory="$(mktemp -d)"
createdb "$database"
trap 'dropdb --force "$database"; rm -rf "$output_directory"' EXIT
cat migrations/*.sql | psql --quiet --set ON_ERROR_STOP=1 "$database"

# apalis has checked queries of its own, so the dependencies are built offline first. The server
# itself fails at this step if it has a new query.
cargo check --workspace --all-targets --keep-going --quiet 2>/dev/null || true
touch src/lib.rs
SQLX_OFFLINE=false SQLX_OFFLINE_DIR="$output_directory" DATABASE_URL="postgres:///$database" \
  cargo check --workspace --all-targets

rm -rf .sqlx
cp -r "$output_directory" .sqlx
chmod 755 .sqlx
