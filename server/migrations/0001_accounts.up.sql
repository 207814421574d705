CREATE TABLE users (
    id         uuid PRIMARY KEY,
    email      text NOT NULL CONSTRAINT users_email_key UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_idx ON sessions (user_id);
CREATE INDEX sessions_expiry_idx ON sessions (expires_at);

-- A row outlives its code by a day, because the rate limit per address counts rows.
CREATE TABLE sign_in_codes (
    id            uuid PRIMARY KEY,
    email         text NOT NULL,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    is_active     boolean NOT NULL,
    sent_at       timestamptz,
    created_at    timestamptz NOT NULL DEFAULT now(),
    expires_at    timestamptz NOT NULL
);
CREATE UNIQUE INDEX sign_in_codes_active_key ON sign_in_codes (email) WHERE is_active;
CREATE INDEX sign_in_codes_email_idx ON sign_in_codes (email, created_at);
CREATE INDEX sign_in_codes_expiry_idx ON sign_in_codes (expires_at);
