-- +goose Up
CREATE TABLE clips (
    id           text PRIMARY KEY,
    title_en     text NOT NULL,
    title_am     text NOT NULL,
    media_key    text NOT NULL UNIQUE,
    -- A recording of the Amharic interface, if the clip has one.
    media_key_am text,
    poster_key   text,
    duration_sec integer NOT NULL,
    created_at   timestamptz NOT NULL
);

-- Its files are embedded in the server, so every install has it.
INSERT INTO clips VALUES (
    'add-photo', 'Add a photo to a review', 'በአስተያየት ላይ ፎቶ መጨመር',
    'add-photo-en.mp4', 'add-photo-am.mp4', 'add-photo.jpg', 21, '2027-01-10T00:00:00Z'
);
