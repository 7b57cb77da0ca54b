CREATE TABLE tags (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    name text NOT NULL,
    color text NOT NULL
);
CREATE UNIQUE INDEX tags_name_key ON tags (workspace_id, lower(name));

CREATE TABLE vendors (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    -- The normalized name: as first printed, or as last corrected.
    name_key text,
    -- The normalized name that the parser read on the vendor's first invoice.
    printed_name_key text,
    -- What corrections have taught, as JSON.
    profile text,
    corrected_at timestamptz
);
CREATE INDEX ON vendors (workspace_id, name_key);

CREATE TABLE vendor_identifiers (
    workspace_id uuid NOT NULL,
    -- kind:value, such as iban:DE02120300000000202051.
    identifier text NOT NULL,
    vendor_id uuid NOT NULL REFERENCES vendors ON DELETE CASCADE,
    PRIMARY KEY (workspace_id, identifier, vendor_id)
);
CREATE INDEX ON vendor_identifiers (vendor_id);

CREATE TABLE invoices (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    uploaded_by uuid REFERENCES users ON DELETE SET NULL,
    idempotency_key text,
    -- Counts changes to the fields and line items, for conflict detection.
    version integer NOT NULL DEFAULT 1,
    -- The workspace's change_version at the last write, for sync.
    change_version bigint NOT NULL,

    file_key text NOT NULL,
    file_name text NOT NULL,
    mime_type text NOT NULL CHECK (mime_type IN ('application/pdf', 'image/jpeg', 'image/png')),
    file_bytes integer NOT NULL,
    file_sha256 bytea NOT NULL,
    page_count integer,

    status text NOT NULL DEFAULT 'queued'
        CHECK (status IN ('queued', 'extracting', 'parsed', 'needs_review', 'failed')),
    failure_code text,
    failure_reason text,
    review_reasons text[] NOT NULL DEFAULT '{}',
    parse_attempt_count integer NOT NULL DEFAULT 0,
    -- The usage month that holds this invoice's parse; null before the charge and after a refund.
    charged_month text,

    vendor_id uuid REFERENCES vendors ON DELETE SET NULL,
    vendor_name text,
    invoice_number text,
    invoice_date date,
    due_date date,
    currency text,
    is_currency_assumed boolean NOT NULL DEFAULT false,
    subtotal numeric(14, 2),
    tax numeric(14, 2),
    total numeric(14, 2),
    tax_lines jsonb NOT NULL DEFAULT '[]',
    confidence real,
    field_evidence jsonb NOT NULL DEFAULT '[]',
    -- The parser's own result as JSON, which a correction is compared with.
    extraction text,
    edited_by_user boolean NOT NULL DEFAULT false,
    suggested_tag_ids uuid[] NOT NULL DEFAULT '{}',
    -- Kept while the other invoice is deleted, so that restoring it restores the review reason.
    duplicate_of_id uuid REFERENCES invoices ON DELETE SET NULL,

    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz,
    UNIQUE (workspace_id, idempotency_key)
);
CREATE INDEX ON invoices (workspace_id, change_version, id);
CREATE INDEX ON invoices (workspace_id, file_sha256);
CREATE INDEX ON invoices (workspace_id) WHERE status IN ('queued', 'extracting');
CREATE INDEX ON invoices (vendor_id, created_at);
CREATE INDEX ON invoices (vendor_id, total);
CREATE INDEX ON invoices (uploaded_by);
CREATE INDEX ON invoices (duplicate_of_id) WHERE duplicate_of_id IS NOT NULL;
CREATE INDEX ON invoices (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE line_items (
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    invoice_id uuid NOT NULL REFERENCES invoices ON DELETE CASCADE,
    position integer NOT NULL,
    kind text NOT NULL CHECK (kind IN ('item', 'adjustment')),
    description text NOT NULL,
    quantity numeric,
    unit_price numeric,
    amount numeric(14, 2) NOT NULL,
    PRIMARY KEY (invoice_id, position)
);

CREATE TABLE invoice_tags (
    invoice_id uuid NOT NULL REFERENCES invoices ON DELETE CASCADE,
    tag_id uuid NOT NULL REFERENCES tags ON DELETE CASCADE,
    PRIMARY KEY (invoice_id, tag_id)
);
CREATE INDEX ON invoice_tags (tag_id);

-- Content-free records of purged invoices, for devices that have not synced since the deletion.
CREATE TABLE invoice_tombstones (
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    change_version bigint NOT NULL,
    invoice_id uuid NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (workspace_id, change_version, invoice_id)
);
CREATE INDEX ON invoice_tombstones (created_at);

-- Invoices whose stored files are to be deleted: purged ones, and uploads that have not committed.
CREATE TABLE file_deletions (
    invoice_id uuid PRIMARY KEY,
    due_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON file_deletions (due_at);

-- A trigger also covers the rows that a workspace's deletion cascades to.
CREATE FUNCTION schedule_file_deletions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO file_deletions (invoice_id) SELECT id FROM deleted_invoices ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;
CREATE TRIGGER schedule_file_deletions AFTER DELETE ON invoices
    REFERENCING OLD TABLE AS deleted_invoices
    FOR EACH STATEMENT EXECUTE FUNCTION schedule_file_deletions();

-- Makes "INV-0042" equal "inv 0042". Null for a number without letters or digits.
CREATE FUNCTION normalize_invoice_number(invoice_number text) RETURNS text
    LANGUAGE sql IMMUTABLE
    RETURN nullif(regexp_replace(lower(invoice_number), '[^[:alnum:]]', '', 'g'), '');
