-- +goose Up
-- An upload is attached to at most one review, place or claim. Deleting that row detaches it,
-- and the cleanup job then removes the row and its objects.
CREATE TABLE media (
    key         text PRIMARY KEY,
    uploader_id uuid NOT NULL REFERENCES users,
    review_id   uuid REFERENCES reviews ON DELETE SET NULL,
    place_id    uuid REFERENCES places ON DELETE SET NULL,
    claim_id    uuid REFERENCES claims ON DELETE SET NULL,
    sort_index  integer NOT NULL DEFAULT 0,
    -- True once the cleanup job has started to delete the objects.
    is_expired  boolean NOT NULL DEFAULT false,
    created_at  timestamptz NOT NULL,
    CHECK (num_nonnulls(review_id, place_id, claim_id) <= 1)
);
CREATE INDEX media_review_id ON media (review_id) WHERE review_id IS NOT NULL;
CREATE INDEX media_place_id ON media (place_id) WHERE place_id IS NOT NULL;
CREATE INDEX media_claim_id ON media (claim_id) WHERE claim_id IS NOT NULL;
CREATE INDEX media_unattached ON media (uploader_id) WHERE num_nonnulls(review_id, place_id, claim_id) = 0;
