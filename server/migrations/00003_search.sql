-- +goose Up
-- One row per active place, written by search.IndexPlaces.
CREATE TABLE search_entries (
    place_id         uuid PRIMARY KEY REFERENCES places ON DELETE CASCADE,
    lat              double precision NOT NULL,
    lng              double precision NOT NULL,
    avg_rating       double precision NOT NULL,
    review_count     integer NOT NULL,
    category         text COLLATE "C" NOT NULL,
    region_id        text COLLATE "C",
    zone_id          text COLLATE "C" NOT NULL,
    city_id          text COLLATE "C" NOT NULL,
    sub_city_id      text COLLATE "C",
    neighbourhood_id text COLLATE "C",
    -- The topics that visible reviews mention, written by search.IndexReviews.
    review_topics    text[] COLLATE "C" NOT NULL DEFAULT '{}',
    -- Minutes after Monday 00:00 in Addis Ababa.
    open_minutes     int4multirange NOT NULL,
    -- Every normalized name, separated by "|".
    names            text NOT NULL,
    -- Compared by equality only, so no result depends on the database's locale.
    terms            text[] COLLATE "C" NOT NULL
);
CREATE INDEX search_entries_terms ON search_entries USING gin (terms) WITH (fastupdate = off);
CREATE INDEX search_entries_position ON search_entries USING gist (point(lng, lat));
CREATE INDEX search_entries_category ON search_entries (category) INCLUDE (place_id, review_count, avg_rating);
CREATE INDEX search_entries_unreviewed ON search_entries (category) INCLUDE (place_id) WHERE review_count = 0;
CREATE INDEX search_entries_open ON search_entries USING gist (open_minutes);
CREATE INDEX search_entries_region ON search_entries (region_id, category) INCLUDE (place_id, review_count, avg_rating);
CREATE INDEX search_entries_zone ON search_entries (zone_id, category) INCLUDE (place_id, review_count, avg_rating);
CREATE INDEX search_entries_city ON search_entries (city_id, category) INCLUDE (place_id, review_count, avg_rating);
CREATE INDEX search_entries_sub_city ON search_entries (sub_city_id, category) INCLUDE (place_id, review_count, avg_rating);
CREATE INDEX search_entries_neighbourhood ON search_entries (neighbourhood_id) WHERE neighbourhood_id IS NOT NULL;

-- One row. Every transaction that changes a place or its entry increments version,
-- which keys the cached result pages of all server instances.
CREATE TABLE search_state (
    is_singleton   boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    version        bigint NOT NULL,
    transaction_id xid8 NOT NULL
);
INSERT INTO search_state (version, transaction_id) VALUES (1, pg_current_xact_id());

-- +goose StatementBegin
CREATE FUNCTION increment_search_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE search_state SET version = version + 1, transaction_id = pg_current_xact_id()
    WHERE transaction_id <> pg_current_xact_id();
    RETURN NULL;
END $$;
-- +goose StatementEnd

-- Deferred, so that the row of search_state is the last lock of a transaction and cannot deadlock.
CREATE CONSTRAINT TRIGGER increment_search_version AFTER UPDATE OR DELETE ON places
    DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION increment_search_version();
CREATE CONSTRAINT TRIGGER increment_search_version AFTER UPDATE ON search_entries
    DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION increment_search_version();

-- +goose StatementBegin
CREATE FUNCTION copy_rating_to_search_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE search_entries SET review_count = NEW.review_count, avg_rating = NEW.avg_rating WHERE place_id = NEW.id;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER copy_rating_to_search_entry AFTER UPDATE ON places FOR EACH ROW
    WHEN (OLD.review_count <> NEW.review_count OR OLD.avg_rating <> NEW.avg_rating)
    EXECUTE FUNCTION copy_rating_to_search_entry();
