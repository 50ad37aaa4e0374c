-- +goose Up
CREATE TABLE questions (
    id         uuid PRIMARY KEY,
    -- NULL for a general question.
    place_id   uuid REFERENCES places,
    author_id  uuid NOT NULL REFERENCES users,
    text       text NOT NULL,
    lang       text NOT NULL CHECK (lang IN ('am', 'en')),
    status     text NOT NULL CHECK (status IN ('visible', 'hidden')),
    created_at timestamptz NOT NULL
);
CREATE INDEX questions_by_place ON questions (place_id, created_at DESC, id DESC);
CREATE INDEX questions_by_author ON questions (author_id, created_at DESC, id DESC);
CREATE INDEX questions_feed ON questions (created_at DESC, id DESC) WHERE status = 'visible';

CREATE TABLE answers (
    id          uuid PRIMARY KEY,
    question_id uuid NOT NULL REFERENCES questions ON DELETE CASCADE,
    author_id   uuid NOT NULL REFERENCES users,
    text        text NOT NULL,
    lang        text NOT NULL CHECK (lang IN ('am', 'en')),
    status      text NOT NULL CHECK (status IN ('visible', 'hidden')),
    created_at  timestamptz NOT NULL
);
CREATE INDEX answers_by_question ON answers (question_id, created_at, id);
CREATE INDEX answers_by_author ON answers (author_id, created_at DESC, id DESC);
