-- +goose Up
-- One row per address: a new code replaces the previous one.
CREATE TABLE sign_in_codes (
    email_fingerprint text PRIMARY KEY,
    code_hash         text NOT NULL,
    attempt_count     integer NOT NULL,
    expires_at        timestamptz NOT NULL
);
