-- +goose Up
CREATE TABLE users (
    id                uuid PRIMARY KEY,
    -- NULL after account deletion.
    email             text UNIQUE,
    -- Keyed hash of the address. It outlives deletion, so one address rates a place once.
    email_fingerprint text NOT NULL,
    display_name      text NOT NULL DEFAULT '',
    locale            text NOT NULL CHECK (locale IN ('am', 'en')),
    role              text NOT NULL CHECK (role IN ('member', 'owner', 'moderator')),
    rules_accepted_at timestamptz,
    suspended_at      timestamptz,
    deleted_at        timestamptz,
    created_at        timestamptz NOT NULL
);
CREATE INDEX users_by_fingerprint ON users (email_fingerprint, created_at DESC);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);
CREATE INDEX sessions_expires_at ON sessions (expires_at);

CREATE TABLE blocks (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (user_id, blocked_user_id)
);
CREATE INDEX blocks_blocked_user_id ON blocks (blocked_user_id);
