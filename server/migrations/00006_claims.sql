-- +goose Up
CREATE TABLE claims (
    id            uuid PRIMARY KEY,
    place_id      uuid NOT NULL REFERENCES places,
    user_id       uuid NOT NULL REFERENCES users,
    claimant_role text NOT NULL,
    phone_e164    text NOT NULL,
    status        text NOT NULL CHECK (status IN ('submitted', 'approved', 'rejected')),
    reason_code   text NOT NULL DEFAULT '',
    reason_note   text NOT NULL DEFAULT '',
    reviewed_at   timestamptz,
    created_at    timestamptz NOT NULL
);
CREATE UNIQUE INDEX claims_one_approved_per_place ON claims (place_id) WHERE status = 'approved';
CREATE UNIQUE INDEX claims_one_submitted_per_user ON claims (place_id, user_id) WHERE status = 'submitted';
CREATE INDEX claims_by_user ON claims (user_id, created_at DESC, id DESC);
CREATE INDEX claims_queue ON claims (created_at, id) WHERE status = 'submitted';
