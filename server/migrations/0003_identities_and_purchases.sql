CREATE TABLE identities (
    provider text NOT NULL CHECK (provider IN ('apple', 'google')),
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Kept only to be revoked when the account is deleted.
    refresh_token text,
    PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

CREATE TABLE identity_nonces (
    nonce_sha256 bytea PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- Refresh tokens of deleted accounts that their provider has not revoked yet.
CREATE TABLE token_revocations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    provider text NOT NULL,
    refresh_token text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- A purchase outlives its workspace, so that it can be restored and a refund is not forgotten.
CREATE TABLE purchases (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    store text NOT NULL CHECK (store IN ('app_store', 'google_play')),
    purchase_key text NOT NULL,
    -- The key of the purchase that this one supersedes.
    previous_key text,
    workspace_id uuid REFERENCES workspaces ON DELETE SET NULL,
    grants_access boolean NOT NULL,
    expires_at timestamptz NOT NULL,
    grace_period_ends_at timestamptz,
    -- A store's reports are ordered by these two columns, and an older report is ignored.
    period_started_at timestamptz NOT NULL,
    reported_at timestamptz NOT NULL,
    next_check_at timestamptz,
    UNIQUE (store, purchase_key)
);
CREATE INDEX ON purchases (workspace_id);
CREATE INDEX ON purchases (store, previous_key) WHERE previous_key IS NOT NULL;
CREATE INDEX ON purchases (next_check_at) WHERE next_check_at IS NOT NULL;

CREATE INDEX ON workspaces (plan_renews_at) WHERE plan = 'paid';
