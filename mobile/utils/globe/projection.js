// Orthographic projection for the globe. A frame runs as a worklet on the UI thread, where Hermes
// has no JIT: vertices are unit vectors prepared once, and paths have integer coordinates.
// scripts/benchmark-globe.mjs loads this module in Node, so it has no imports.

/** The radius of the unzoomed globe, in path units. The origin is its center. */
export const GLOBE_RADIUS = 1000;

const RADIANS_PER_DEGREE = Math.PI / 180;
const GRATICULE_SPACING = 30;
const GRATICULE_STEP = 7.5;
const ROUTE_SEGMENT_COUNT = 40;
const ROUTE_LIFT = 0.07;
const MIN_BUBBLE_RADIUS = 5;
const BUBBLE_RADIUS_PER_ROOT_PERSON = 0.27;

/** Returns the unit vector of a position: x towards 90° east, y towards the north pole. */
export const toVector = ([lng, lat]) => {
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    cosLat * Math.sin(lng * RADIANS_PER_DEGREE),
    Math.sin(lat * RADIANS_PER_DEGREE),
    cosLat * Math.cos(lng * RADIANS_PER_DEGREE),
  ];
};

const createRange = (start, end, step) =>
  Array.from({ length: Math.floor((end - start) / step) + 1 }, (_, index) => start + index * step);

const prepareRing = ({ center, radiusRadians, points }) => ({
  center: toVector(center),
  minDepth: -Math.sin(radiusRadians),
  vectors: points.flatMap(toVector),
});

const createGraticule = () => {
  const meridians = createRange(0, 360 - GRATICULE_SPACING, GRATICULE_SPACING).map((lng) =>
    createRange(-90, 90, GRATICULE_STEP).flatMap((lat) => toVector([lng, lat])),
  );
  const parallels = createRange(-60, 60, GRATICULE_SPACING).map((lat) =>
    createRange(0, 360, GRATICULE_STEP).flatMap((lng) => toVector([lng, lat])),
  );
  return [...meridians, ...parallels];
};

/** The bubble's area is proportional to `population`, down to the smallest visible size. */
export const createBubble = ({ id, lat, lng, population }) => ({
  id,
  vector: toVector([lng, lat]),
  radius: Math.max(MIN_BUBBLE_RADIUS, Math.sqrt(population) * BUBBLE_RADIUS_PER_ROOT_PERSON),
});

/** Prepares everything that does not change between frames. */
export const createScene = (world, communities) => ({
  land: world.land.map(prepareRing),
  ethiopia: world.ethiopia.map(prepareRing),
  graticule: createGraticule(),
  cities: communities.filter(({ isCountry }) => !isCountry).map(createBubble),
  countries: communities.filter(({ isCountry, hasBubble }) => isCountry && hasBubble).map(createBubble),
});

/** Returns the vectors of the great circle from `from` to `to`, arched above the surface. */
export const createRoute = (from, to) => {
  const [start, end] = [toVector([from.lng, from.lat]), toVector([to.lng, to.lat])];
  const angle = Math.acos(start[0] * end[0] + start[1] * end[1] + start[2] * end[2]);
  return createRange(0, ROUTE_SEGMENT_COUNT, 1).flatMap((index) => {
    const progress = index / ROUTE_SEGMENT_COUNT;
    const scale = (1 + ROUTE_LIFT * angle * Math.sin(progress * Math.PI)) / Math.sin(angle);
    const [startWeight, endWeight] = [Math.sin((1 - progress) * angle), Math.sin(progress * angle)];
    return start.map((value, axis) => (value * startWeight + end[axis] * endWeight) * scale);
  });
};

/** Returns the rotation that brings `lat` and `lng` to the center. */
export const createView = (lat, lng, zoom) => {
  'worklet';
  return {
    sinLat: Math.sin(lat * RADIANS_PER_DEGREE),
    cosLat: Math.cos(lat * RADIANS_PER_DEGREE),
    sinLng: Math.sin(lng * RADIANS_PER_DEGREE),
    cosLng: Math.cos(lng * RADIANS_PER_DEGREE),
    radius: GLOBE_RADIUS * zoom,
    // Bubbles grow slower than the globe, so zooming in separates neighbours.
    bubbleScale: Math.sqrt(zoom),
  };
};

/** `depth` is negative on the far side. */
export const projectVector = (vector, view) => {
  'worklet';
  const forward = vector[0] * view.sinLng + vector[2] * view.cosLng;
  return {
    x: (vector[0] * view.cosLng - vector[2] * view.sinLng) * view.radius,
    y: (forward * view.sinLat - vector[1] * view.cosLat) * view.radius,
    depth: forward * view.cosLat + vector[1] * view.sinLat,
  };
};

/** Vertices on the far side move to the horizon, which clips each ring there. */
const drawRings = (rings, view) => {
  'worklet';
  const { sinLat, cosLat, sinLng, cosLng, radius } = view;
  let path = '';
  for (const { center, minDepth, vectors } of rings) {
    if (projectVector(center, view).depth < minDepth) continue;
    let command = 'M';
    // This is projectVector without its allocation, since the loop runs for thousands of vertices.
    for (let index = 0; index < vectors.length; index += 3) {
      const forward = vectors[index] * sinLng + vectors[index + 2] * cosLng;
      const x = vectors[index] * cosLng - vectors[index + 2] * sinLng;
      const y = forward * sinLat - vectors[index + 1] * cosLat;
      const isHidden = forward * cosLat + vectors[index + 1] * sinLat < 0;
      const scale = isHidden ? radius / Math.sqrt(x * x + y * y) : radius;
      path += command + ((x * scale) | 0) + ' ' + ((y * scale) | 0);
      command = ' ';
    }
    path += 'Z';
  }
  return path;
};

const drawLines = (lines, view) => {
  'worklet';
  let path = '';
  for (const vectors of lines) {
    let command = 'M';
    for (let index = 0; index < vectors.length; index += 3) {
      const { x, y, depth } = projectVector([vectors[index], vectors[index + 1], vectors[index + 2]], view);
      if (depth >= 0) path += command + (x | 0) + ' ' + (y | 0);
      command = depth >= 0 ? 'L' : 'M';
    }
  }
  return path;
};

const drawBubbles = (bubbles, view) => {
  'worklet';
  let path = '';
  for (const bubble of bubbles) {
    const { x, y, depth } = projectVector(bubble.vector, view);
    if (depth < 0) continue;
    const radius = Math.round(bubble.radius * view.bubbleScale);
    const arc = `a${radius} ${radius} 0 1 0 `;
    path += `M${(x - radius) | 0} ${y | 0}${arc}${2 * radius} 0${arc}${-2 * radius} 0Z`;
  }
  return path;
};

/** Returns the SVG paths of one frame. `selection` holds the selected `bubbles` and their `routes`. */
export const drawFrame = (scene, selection, view) => {
  'worklet';
  return {
    graticule: drawLines(scene.graticule, view),
    land: drawRings(scene.land, view),
    ethiopia: drawRings(scene.ethiopia, view),
    countries: drawBubbles(scene.countries, view),
    cities: drawBubbles(scene.cities, view),
    route: drawLines(selection.routes, view),
    selected: drawBubbles(selection.bubbles, view),
  };
};

/** Returns the id of the visible bubble with the center nearest to `point`, if its edge is within `tolerance`. */
export const findBubble = (scene, view, point, tolerance) => {
  const hits = [...scene.cities, ...scene.countries].flatMap(({ id, vector, radius }) => {
    const { x, y, depth } = projectVector(vector, view);
    const distance = Math.hypot(x - point.x, y - point.y);
    return depth >= 0 && distance <= radius * view.bubbleScale + tolerance ? [{ id, distance }] : [];
  });
  return hits.sort((first, second) => first.distance - second.distance)[0]?.id;
};
