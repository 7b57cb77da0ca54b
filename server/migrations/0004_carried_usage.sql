-- The parses of a deleted free workspace, until its owner's next workspace takes them over.
CREATE TABLE carried_usage (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- YYYY-MM in UTC.
    month text NOT NULL,
    parses_used integer NOT NULL
);
CREATE INDEX ON carried_usage (user_id, month);
