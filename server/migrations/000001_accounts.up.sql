CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    last_sequence bigint NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    request_id uuid NOT NULL UNIQUE,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limit_events (
    key text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX rate_limit_events_by_key ON rate_limit_events (key, expires_at);
