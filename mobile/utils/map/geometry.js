// Planar geometry on GeoJSON coordinates: a point is [lng, lat], and a ring ends with its first point.

const getEdges = (ring) => ring.slice(1).map((end, index) => [ring[index], end]);

/** The area is positive for a counterclockwise ring. */
export const getSignedArea = (ring) =>
  getEdges(ring).reduce((sum, [[x1, y1], [x2, y2]]) => sum + (x1 * y2 - x2 * y1) / 2, 0);

export const getBounds = (multiPolygon) => {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lng, lat] of multiPolygon.flatMap(([outerRing]) => outerRing)) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
};

/** Returns the longitudes, west to east, at which the parallel `lat` crosses the rings of `polygon`. */
const getCrossings = (polygon, lat) =>
  polygon
    .flatMap(getEdges)
    .filter(([start, end]) => start[1] > lat !== end[1] > lat)
    .map(([[x1, y1], [x2, y2]]) => x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1))
    .sort((first, second) => first - second);

/** A position inside a hole is not contained. */
export const containsPosition = (multiPolygon, { lat, lng }) =>
  multiPolygon.some(
    (polygon) => getCrossings(polygon, lat).filter((crossing) => crossing < lng).length % 2 === 1,
  );

export const compareByDescendingArea = ([firstRing], [secondRing]) =>
  Math.abs(getSignedArea(secondRing)) - Math.abs(getSignedArea(firstRing));

/** Returns a position inside the largest polygon. A centroid can fall in a hole or outside a crescent. */
export const getInteriorPosition = (multiPolygon) => {
  const [polygon] = [...multiPolygon].sort(compareByDescendingArea);
  const { south, north } = getBounds([polygon]);
  const lat = (south + north) / 2;
  const crossings = getCrossings(polygon, lat);
  const spans = crossings.flatMap((west, index) => (index % 2 === 0 ? [[west, crossings[index + 1]]] : []));
  const [[west, east]] = spans.sort((first, second) => second[1] - second[0] - (first[1] - first[0]));
  return { lat, lng: (west + east) / 2 };
};

export const translateNorth = (polygon, degrees) =>
  polygon.map((ring) => ring.map(([lng, lat]) => [lng, lat + degrees]));

/** Outer rings become counterclockwise and holes clockwise, so neighbours pass a shared edge in opposite directions. */
const orientRings = (polygon) =>
  polygon.map((ring, index) => (getSignedArea(ring) > 0 === (index === 0) ? ring : [...ring].reverse()));

/** Returns the outer boundary of `polygons`, which share their borders vertex by vertex. */
export const mergePolygons = (polygons) => {
  const endsByStart = new Map();
  for (const [start, end] of polygons.flatMap(orientRings).flatMap(getEdges)) {
    const [startKey, endKey] = [start.join(), end.join()];
    const isShared = endsByStart.get(endKey)?.delete(startKey);
    if (!isShared) endsByStart.set(startKey, (endsByStart.get(startKey) ?? new Map()).set(endKey, end));
  }

  const rings = [];
  for (const firstEnds of endsByStart.values()) {
    const ring = [];
    let ends = firstEnds;
    while (ends?.size > 0) {
      const [[endKey, end]] = ends;
      ends.delete(endKey);
      ring.push(end);
      ends = endsByStart.get(endKey);
    }
    if (ring.length > 0) rings.push([...ring, ring[0]]);
  }
  return rings.filter((ring) => getSignedArea(ring) > 0).map((ring) => [ring]);
};

/** Returns the flat SVG path of `multiPolygon`, with `origin` at 0 0 and `scale` units a degree. */
export const toSvgPath = (multiPolygon, origin, scale) => {
  const toPoint = ([lng, lat]) =>
    `${Math.round((lng - origin.lng) * scale)} ${Math.round((origin.lat - lat) * scale)}`;
  return multiPolygon
    .flat()
    .map((ring) => `M${ring.map(toPoint).join(' ')}Z`)
    .join('');
};
