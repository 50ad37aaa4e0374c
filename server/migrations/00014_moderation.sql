-- +goose Up
-- Every item that can be reported. A case whose item was deleted has no row here, and leaves the queue.
CREATE VIEW reportable_content (target_type, target_id, author_id, place_id, text, status) AS
    SELECT 'review'::text, id, author_id, place_id, text, status FROM reviews
    UNION ALL
    SELECT 'owner_reply', reviews.id, places.owner_id, reviews.place_id, reviews.owner_reply, reviews.owner_reply_status
    FROM reviews JOIN places ON places.id = reviews.place_id
    WHERE reviews.owner_reply IS NOT NULL
    UNION ALL
    SELECT 'question', id, author_id, place_id, text, status FROM questions
    UNION ALL
    SELECT 'answer', answers.id, answers.author_id, questions.place_id, answers.text, answers.status
    FROM answers JOIN questions ON questions.id = answers.question_id
    UNION ALL
    SELECT 'guide_answer', id, NULL, NULL, answer, status FROM guide_messages;

-- A case groups the reports on one item until a moderator decides.
CREATE TABLE report_cases (
    id          uuid PRIMARY KEY,
    target_type text NOT NULL,
    target_id   uuid NOT NULL,
    status      text NOT NULL CHECK (status IN ('open', 'hidden', 'restored')),
    created_at  timestamptz NOT NULL
);
CREATE UNIQUE INDEX report_cases_one_unrestored ON report_cases (target_type, target_id) WHERE status <> 'restored';
CREATE INDEX report_cases_queue ON report_cases (status, created_at, id);
CREATE INDEX report_cases_by_target ON report_cases (target_id);

CREATE TABLE reports (
    id                   uuid PRIMARY KEY,
    case_id              uuid NOT NULL REFERENCES report_cases ON DELETE CASCADE,
    reporter_id          uuid NOT NULL REFERENCES users,
    -- Copy of users.email_fingerprint, so that registering again does not give a second report.
    reporter_fingerprint text NOT NULL,
    reason               text NOT NULL,
    note                 text NOT NULL,
    created_at           timestamptz NOT NULL,
    UNIQUE (case_id, reporter_fingerprint)
);

-- A missing place. On approval the place takes this id.
CREATE TABLE suggestions (
    id          uuid PRIMARY KEY,
    author_id   uuid NOT NULL REFERENCES users,
    name        text NOT NULL,
    category    text NOT NULL,
    lat         double precision NOT NULL,
    lng         double precision NOT NULL,
    -- For display only. It has no foreign key, because an import can remove a city.
    city_id     text NOT NULL,
    status      text NOT NULL CHECK (status IN ('submitted', 'approved', 'rejected')),
    reason_code text NOT NULL DEFAULT '',
    reason_note text NOT NULL DEFAULT '',
    created_at  timestamptz NOT NULL
);
CREATE INDEX suggestions_by_author ON suggestions (author_id, created_at DESC, id DESC);
CREATE INDEX suggestions_queue ON suggestions (created_at, id) WHERE status = 'submitted';

CREATE TABLE corrections (
    id         uuid PRIMARY KEY,
    place_id   uuid NOT NULL REFERENCES places,
    author_id  uuid NOT NULL REFERENCES users,
    kind       text NOT NULL CHECK (kind IN ('closed', 'duplicate', 'private_home', 'wrong')),
    changes    jsonb NOT NULL,
    note       text NOT NULL,
    status     text NOT NULL CHECK (status IN ('submitted', 'approved', 'rejected')),
    created_at timestamptz NOT NULL
);
CREATE INDEX corrections_queue ON corrections (created_at, id) WHERE status = 'submitted';

CREATE TABLE moderation_actions (
    id           uuid PRIMARY KEY,
    moderator_id uuid NOT NULL REFERENCES users,
    kind         text NOT NULL,
    -- No foreign key: the entry outlives its target.
    target_id    text NOT NULL,
    label        text NOT NULL,
    place_id     uuid REFERENCES places,
    user_id      uuid REFERENCES users,
    reason_code  text NOT NULL,
    reason_note  text NOT NULL,
    created_at   timestamptz NOT NULL
);
CREATE INDEX moderation_actions_log ON moderation_actions (created_at DESC, id DESC);
