-- +goose Up
-- The coordinates of a GeoJSON Polygon or MultiPolygon, as those of a MultiPolygon.
CREATE FUNCTION list_polygons(geometry jsonb) RETURNS jsonb LANGUAGE sql IMMUTABLE
    RETURN CASE geometry ->> 'type' WHEN 'Polygon' THEN jsonb_build_array(geometry -> 'coordinates') ELSE geometry -> 'coordinates' END;

CREATE FUNCTION compute_bounding_box(geometry jsonb) RETURNS box LANGUAGE sql IMMUTABLE RETURN (
    SELECT box(point(min(lng), min(lat)), point(max(lng), max(lat)))
    FROM jsonb_path_query(list_polygons(geometry), 'strict $[*][*][*]') AS vertex,
        LATERAL (SELECT (vertex -> 0)::double precision, (vertex -> 1)::double precision) AS coordinates (lng, lat));

-- Selects the boundaries around a position without reading them.
ALTER TABLE area_shapes ADD COLUMN bounding_box box GENERATED ALWAYS AS (compute_bounding_box(boundary)) STORED;
