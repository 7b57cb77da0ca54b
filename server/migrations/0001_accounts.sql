CREATE TABLE users (
    id uuid PRIMARY KEY,
    -- Trimmed and lowercased.
    email text NOT NULL UNIQUE,
    appearance text NOT NULL DEFAULT 'system' CHECK (appearance IN ('light', 'dark', 'system')),
    default_currency text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    secret_hash text NOT NULL,
    renewable_until timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (renewable_until);

CREATE TABLE email_codes (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    -- A keyed hash of the scope and the subject, so that no address is stored.
    key bytea PRIMARY KEY,
    request_count integer NOT NULL,
    resets_at timestamptz NOT NULL
);

CREATE TABLE workspaces (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    owner_id uuid NOT NULL REFERENCES users,
    plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'paid')),
    plan_renews_at timestamptz,
    -- Incremented first by every write, so that its row lock orders the workspace's commits.
    change_version bigint NOT NULL DEFAULT 0,
    -- The highest change_version among the tombstones that have been removed.
    pruned_change_version bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON workspaces (owner_id);

CREATE TABLE memberships (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    -- Null until the invitation is accepted.
    user_id uuid REFERENCES users ON DELETE CASCADE,
    invited_email text NOT NULL,
    invited_by uuid REFERENCES users ON DELETE SET NULL,
    role text NOT NULL CHECK (role IN ('owner', 'member')),
    status text NOT NULL CHECK (status IN ('invited', 'active')),
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (workspace_id, invited_email),
    UNIQUE (user_id, workspace_id),
    CHECK ((status = 'active') = (user_id IS NOT NULL))
);
CREATE INDEX ON memberships (invited_email) WHERE status = 'invited';
CREATE INDEX ON memberships (invited_by);

CREATE TABLE usage_counters (
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    -- YYYY-MM in UTC.
    month text NOT NULL,
    parses_used integer NOT NULL CHECK (parses_used >= 0),
    PRIMARY KEY (workspace_id, month)
);
