-- +goose Up
-- Texts that differ only in letter case, white space, zero-width characters or punctuation have one digest.
CREATE FUNCTION compute_text_digest(content text) RETURNS bytea LANGUAGE sql STABLE
    RETURN sha256(convert_to(lower(regexp_replace(content, '[\s!-/:-@\u1360-\u1368\u2000-\u206f]', '', 'g')), 'UTF8'));

-- Reports or a moderator hid a question, an answer or an owner's reply with this text. The row outlives the
-- post and the account, so that the address cannot post the text again.
CREATE TABLE post_holds (
    author_fingerprint text NOT NULL,
    text_digest        bytea NOT NULL,
    PRIMARY KEY (author_fingerprint, text_digest)
);

INSERT INTO post_holds
SELECT DISTINCT email_fingerprint, compute_text_digest(text)
FROM reportable_content JOIN users ON users.id = author_id
WHERE status = 'hidden' AND target_type <> 'review';
