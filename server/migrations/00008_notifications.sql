-- +goose Up
CREATE TABLE notifications (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind        text NOT NULL CHECK (kind IN (
        'answer', 'owner_reply', 'new_review', 'claim_approved', 'claim_rejected', 'place_approved', 'place_rejected')),
    place_id    uuid REFERENCES places,
    review_id   uuid REFERENCES reviews ON DELETE CASCADE,
    question_id uuid REFERENCES questions ON DELETE CASCADE,
    answer_id   uuid REFERENCES answers ON DELETE CASCADE,
    read_at     timestamptz,
    created_at  timestamptz NOT NULL
);
CREATE INDEX notifications_by_user ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_review_id ON notifications (review_id) WHERE review_id IS NOT NULL;
CREATE INDEX notifications_question_id ON notifications (question_id) WHERE question_id IS NOT NULL;
CREATE INDEX notifications_answer_id ON notifications (answer_id) WHERE answer_id IS NOT NULL;
