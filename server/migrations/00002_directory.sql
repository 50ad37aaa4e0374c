-- +goose Up
CREATE TABLE areas (
    id           text PRIMARY KEY,
    level        text NOT NULL CHECK (level IN ('region', 'zone', 'city', 'sub_city', 'neighbourhood')),
    name_en      text NOT NULL,
    name_am      text NOT NULL,
    -- Former names and alternative spellings, in either script.
    aliases      jsonb NOT NULL DEFAULT '[]',
    region_id    text,
    zone_id      text,
    city_id      text,
    lat          double precision NOT NULL,
    lng          double precision NOT NULL,
    population   integer NOT NULL DEFAULT 0,
    is_schematic boolean NOT NULL DEFAULT false
);

-- GeoJSON geometries of zones and sub-cities.
CREATE TABLE area_shapes (
    area_id  text PRIMARY KEY REFERENCES areas ON DELETE CASCADE,
    -- Full precision, for assigning a position to an area.
    boundary jsonb NOT NULL,
    -- Simplified, for the map.
    outline  jsonb NOT NULL
);

CREATE TABLE places (
    id               uuid PRIMARY KEY,
    source           text NOT NULL CHECK (source IN ('osm', 'registry', 'curated', 'community', 'sample')),
    source_id        text NOT NULL,
    name_en          text NOT NULL,
    name_am          text NOT NULL,
    name_en_origin   text NOT NULL CHECK (name_en_origin IN ('source', 'generated', 'owner')),
    name_am_origin   text NOT NULL CHECK (name_am_origin IN ('source', 'generated', 'owner')),
    aliases          jsonb NOT NULL DEFAULT '[]',
    category         text NOT NULL CHECK (category IN (
        'restaurant', 'cafe', 'hotel', 'hospital', 'pharmacy', 'bank', 'school', 'market', 'fuel', 'landmark')),
    -- NULL in a disputed zone.
    region_id        text REFERENCES areas,
    zone_id          text NOT NULL REFERENCES areas,
    city_id          text NOT NULL REFERENCES areas,
    sub_city_id      text REFERENCES areas,
    neighbourhood_id text REFERENCES areas,
    street_en        text NOT NULL DEFAULT '',
    street_am        text NOT NULL DEFAULT '',
    landmark_en      text NOT NULL DEFAULT '',
    landmark_am      text NOT NULL DEFAULT '',
    lat              double precision NOT NULL,
    lng              double precision NOT NULL,
    phones           jsonb NOT NULL DEFAULT '[]',
    -- NULL means unknown, never closed.
    hours            jsonb,
    description      text NOT NULL DEFAULT '',
    -- Field groups that an owner or a moderator set. An import does not overwrite them.
    edited_fields    jsonb NOT NULL DEFAULT '[]',
    owner_id         uuid REFERENCES users,
    owner_cover_key  text,
    review_cover_key text,
    review_count     integer NOT NULL DEFAULT 0,
    avg_rating       double precision NOT NULL DEFAULT 0,
    status           text NOT NULL CHECK (status IN ('active', 'closed', 'removed')),
    -- An import removed the place because its source no longer lists it. Only such a place is ever restored.
    is_withdrawn     boolean NOT NULL DEFAULT false,
    created_at       timestamptz NOT NULL,
    updated_at       timestamptz NOT NULL
);
CREATE INDEX places_owner_id ON places (owner_id) WHERE owner_id IS NOT NULL;
CREATE INDEX places_removed ON places (id) WHERE status = 'removed';
CREATE INDEX places_position ON places USING gist (point(lng, lat));

-- One row. Every change to areas or to the listed fields of a place increments version,
-- which keys the caches of all server instances.
CREATE TABLE directory_state (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    version      bigint NOT NULL
);
INSERT INTO directory_state (version) VALUES (1);
