-- Every cursor includes the epoch. Restoring a backup rotates it; see docs/server.md.
CREATE TABLE database_epoch (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO database_epoch DEFAULT VALUES;

-- The columns and indexes that all entities share. There are no foreign keys: every write holds
-- the lock on its users row and has loaded the row's parents, so a check per row would add nothing.
CREATE TABLE row_template (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sequence bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    initial_updated_at timestamptz NOT NULL,
    field_timestamps jsonb,
    deleted_at timestamptz,
    delete_received_at timestamptz,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX ON row_template (user_id, sequence);
CREATE INDEX ON row_template (delete_received_at) WHERE delete_received_at IS NOT NULL;

CREATE TABLE tabs (
    LIKE row_template INCLUDING ALL,
    name text NOT NULL,
    colour text NOT NULL,
    sort_order bigint NOT NULL
);

-- The defaults of the large columns let an upsert of the other columns omit them.
CREATE TABLE pages (
    LIKE row_template INCLUDING ALL,
    tab_id uuid NOT NULL,
    date text NOT NULL,
    title text NOT NULL,
    sort_order bigint NOT NULL,
    version integer NOT NULL,
    conflict_of_page_id uuid,
    body_hash text NOT NULL,
    body_json text NOT NULL DEFAULT '',
    plain_text text NOT NULL DEFAULT ''
);

CREATE TABLE tasks (
    LIKE row_template INCLUDING ALL,
    tab_id uuid NOT NULL,
    page_id uuid,
    title text NOT NULL,
    notes text NOT NULL,
    due_at timestamptz,
    all_day boolean NOT NULL,
    priority text NOT NULL,
    sort_order bigint NOT NULL,
    status text NOT NULL,
    completed_at timestamptz,
    recur_rule text NOT NULL,
    recur_interval integer NOT NULL,
    series_id uuid
);

CREATE TABLE attachments (
    LIKE row_template INCLUDING ALL,
    page_id uuid NOT NULL,
    owner_attachment_id uuid,
    kind text NOT NULL,
    name text NOT NULL,
    mime text NOT NULL,
    size_bytes bigint NOT NULL,
    duration_sec integer,
    created_at timestamptz NOT NULL,
    remote_key uuid UNIQUE
);

CREATE TABLE sketch_docs (
    LIKE row_template INCLUDING ALL,
    strokes_json text NOT NULL DEFAULT '',
    images_json text NOT NULL DEFAULT '',
    labels_json text NOT NULL DEFAULT ''
);

DROP TABLE row_template;

CREATE TABLE tombstones (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    entity text NOT NULL,
    sequence bigint NOT NULL,
    page_date text NOT NULL,
    PRIMARY KEY (user_id, id, entity)
);
CREATE INDEX ON tombstones (user_id, sequence);

-- Kept for the life of the account, because a device can resend a mutation after any delay.
CREATE TABLE applied_mutations (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE media_deletions (
    key_prefix text PRIMARY KEY,
    due_at timestamptz NOT NULL
);
