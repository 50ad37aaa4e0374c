-- +goose Up
-- True for a place of the landmark list, written by search.IndexPlaces.
ALTER TABLE search_entries ADD COLUMN is_notable boolean NOT NULL DEFAULT false;
UPDATE search_entries SET is_notable = true FROM places WHERE id = place_id AND source = 'curated';
