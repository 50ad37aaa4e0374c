-- +goose Up
-- One row: the words that the name generator learned at the last import (naming.Vocabulary).
-- Each change increments version, which keys the generators of all server instances.
CREATE TABLE name_vocabulary (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    version      bigint NOT NULL,
    content      jsonb NOT NULL
);
INSERT INTO name_vocabulary (version, content) VALUES (1, '{}');
