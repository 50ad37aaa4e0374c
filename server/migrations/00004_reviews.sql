-- +goose Up
CREATE TABLE reviews (
    id                 uuid PRIMARY KEY,
    place_id           uuid NOT NULL REFERENCES places,
    author_id          uuid NOT NULL REFERENCES users,
    -- Copy of users.email_fingerprint.
    author_fingerprint text NOT NULL,
    rating             integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
    text               text NOT NULL,
    lang               text NOT NULL CHECK (lang IN ('am', 'en')),
    status             text NOT NULL CHECK (status IN ('visible', 'hidden', 'pending')),
    -- Why status is not 'visible'; empty otherwise.
    status_reason      text NOT NULL DEFAULT '',
    -- The moderator's explanation, while status_reason is 'moderator'.
    moderator_reason_code text NOT NULL DEFAULT '',
    moderator_reason_note text NOT NULL DEFAULT '',
    -- True until the feed and the owner have been told of the review, which happens once.
    is_announcement_due boolean NOT NULL DEFAULT false,
    owner_reply        text,
    owner_reply_status text NOT NULL DEFAULT 'visible' CHECK (owner_reply_status IN ('visible', 'hidden')),
    owner_replied_at   timestamptz,
    edited_at          timestamptz,
    created_at         timestamptz NOT NULL,
    UNIQUE (place_id, author_fingerprint)
);
CREATE INDEX reviews_by_place ON reviews (place_id, created_at DESC, id DESC);
CREATE INDEX reviews_ratings ON reviews (place_id, rating) WHERE status = 'visible';
CREATE INDEX reviews_by_author ON reviews (author_id, created_at DESC, id DESC);
CREATE INDEX reviews_feed ON reviews (created_at DESC, id DESC) WHERE status = 'visible';
CREATE INDEX reviews_pending ON reviews (created_at, id) WHERE status = 'pending';

-- Reports or a moderator hid this address's review of this place. The row outlives the review and the
-- account, so that a review that replaces it waits for a moderator.
CREATE TABLE review_holds (
    place_id           uuid NOT NULL REFERENCES places,
    author_fingerprint text NOT NULL,
    PRIMARY KEY (place_id, author_fingerprint)
);
