-- +goose Up
-- A cached translation of one post. Deleting the post deletes it.
CREATE TABLE translations (
    review_id   uuid REFERENCES reviews ON DELETE CASCADE,
    question_id uuid REFERENCES questions ON DELETE CASCADE,
    answer_id   uuid REFERENCES answers ON DELETE CASCADE,
    target_lang text NOT NULL CHECK (target_lang IN ('am', 'en')),
    text        text NOT NULL,
    created_at  timestamptz NOT NULL,
    CHECK (num_nonnulls(review_id, question_id, answer_id) = 1),
    UNIQUE (review_id, target_lang),
    UNIQUE (question_id, target_lang),
    UNIQUE (answer_id, target_lang)
);

-- Only reviews can be edited. An edit deletes the translations of the former text.
-- +goose StatementBegin
CREATE FUNCTION delete_review_translations() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM translations WHERE review_id = OLD.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER reviews_text_changed AFTER UPDATE OF text ON reviews
    FOR EACH ROW WHEN (OLD.text <> NEW.text) EXECUTE FUNCTION delete_review_translations();
