-- +goose Up
CREATE TABLE saved_places (
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    place_id uuid NOT NULL REFERENCES places,
    saved_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, place_id)
);
