-- +goose Up
CREATE TABLE guide_messages (
    id         uuid PRIMARY KEY,
    -- NULL for a visitor, whose history is found by device_id.
    user_id    uuid REFERENCES users,
    device_id  text NOT NULL,
    question   text NOT NULL,
    answer     text NOT NULL,
    place_ids  jsonb NOT NULL,
    status     text NOT NULL CHECK (status IN ('visible', 'hidden')),
    created_at timestamptz NOT NULL
);
CREATE INDEX guide_messages_by_user ON guide_messages (user_id, created_at DESC) WHERE user_id IS NOT NULL;
CREATE INDEX guide_messages_by_device ON guide_messages (device_id, created_at DESC) WHERE user_id IS NULL;

-- The questions of one day in Addis Ababa. subject is a keyed hash of an account, a device or a client address.
CREATE TABLE guide_usage (
    day            date NOT NULL,
    subject        text NOT NULL,
    question_count integer NOT NULL,
    PRIMARY KEY (day, subject)
);
