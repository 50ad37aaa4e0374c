-- Rows as schema version 14 stored them.
INSERT INTO users (id, email, email_fingerprint, locale, role, created_at)
VALUES ('00000000-0000-0000-0000-000000000001', 'member@example.org', 'fingerprint', 'am', 'member', now());

INSERT INTO areas (id, level, name_en, name_am, lat, lng)
VALUES ('ET0301', 'zone', 'Central Gondar', 'ማዕከላዊ ጎንደር', 12.6, 37.4), ('gondar', 'city', 'Gondar', 'ጎንደር', 12.6, 37.4);
INSERT INTO area_shapes (area_id, boundary, outline)
SELECT 'ET0301', shape::jsonb, shape::jsonb
FROM (VALUES ('{"type": "Polygon", "coordinates": [[[37, 12], [38, 12], [38, 13], [37, 12]]]}')) AS shapes (shape);

INSERT INTO places (id, source, source_id, name_en, name_am, name_en_origin, name_am_origin, category,
    zone_id, city_id, lat, lng, review_count, avg_rating, status, created_at, updated_at)
VALUES ('00000000-0000-0000-0000-000000000002', 'osm', 'node/1', 'Goro', 'ጎሮ 2ኛ ደረጃ', 'source', 'source', 'school',
    'ET0301', 'gondar', 12.6, 37.4, 1, 5, 'active', now(), now());
INSERT INTO search_entries (place_id, lat, lng, avg_rating, review_count, category, zone_id, city_id, open_minutes, names, terms)
VALUES ('00000000-0000-0000-0000-000000000002', 12.6, 37.4, 5, 1, 'school', 'ET0301', 'gondar', '{}',
    'goro|ጎሮ 2 ኛ ደረጃ', '{goro,ጎሮ,2,ኛ,ደረጃ}');

INSERT INTO reviews (id, place_id, author_id, author_fingerprint, rating, text, lang, status, created_at)
VALUES ('00000000-0000-0000-0000-000000000003', '00000000-0000-0000-0000-000000000002',
    '00000000-0000-0000-0000-000000000001', 'fingerprint', 5, 'The teachers are very kind.', 'en', 'visible', now());
INSERT INTO questions (id, author_id, text, lang, status, created_at)
VALUES ('00000000-0000-0000-0000-000000000004', '00000000-0000-0000-0000-000000000001', 'A hidden question', 'en', 'hidden', now());
INSERT INTO corrections (id, place_id, author_id, kind, changes, note, status, created_at)
VALUES ('00000000-0000-0000-0000-000000000005', '00000000-0000-0000-0000-000000000002',
    '00000000-0000-0000-0000-000000000001', 'duplicate', '{}', '', 'submitted', now());
