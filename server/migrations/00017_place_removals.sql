-- +goose Up
-- The place was closed when the correction was decided. Restoring a removed place returns it to that status.
ALTER TABLE corrections ADD COLUMN was_place_closed boolean NOT NULL DEFAULT false;
CREATE INDEX corrections_removals ON corrections (created_at, id)
    WHERE status = 'approved' AND kind IN ('duplicate', 'private_home');
