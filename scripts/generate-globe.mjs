// Writes the globe's bundled assets: low-detail countries from world-atlas (Natural Earth, public
// domain), and a copy of the server's diaspora table.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { geoArea, geoCentroid, geoDistance } from 'd3-geo';
import { feature, transform } from 'topojson-client';

const ETHIOPIA_ID = '231';
const TOLERANCE_DEGREES = 0.42;
const ETHIOPIA_TOLERANCE_DEGREES = 0.1;
const MIN_AREA_STERADIANS = 0.0002;

const resolvePath = (path) => new URL(`../${path}`, import.meta.url);
const roundTo = (value, decimalCount) => Number(value.toFixed(decimalCount));

const getDistanceToChord = ([x, y], [startX, startY], [endX, endY]) => {
  const length = Math.hypot(endX - startX, endY - startY);
  if (length === 0) return Math.hypot(x - startX, y - startY);
  return Math.abs((endX - startX) * (startY - y) - (startX - x) * (endY - startY)) / length;
};

/** Douglas-Peucker. */
const simplifyArc = (arc, tolerance) => {
  const distances = arc.map((point) => getDistanceToChord(point, arc[0], arc.at(-1)));
  const maxDistance = Math.max(...distances);
  if (maxDistance <= tolerance) return [arc[0], arc.at(-1)];
  const index = distances.indexOf(maxDistance);
  return [
    ...simplifyArc(arc.slice(0, index + 1), tolerance),
    ...simplifyArc(arc.slice(index), tolerance).slice(1),
  ];
};

/** Simplifies the topology's arcs, which neighbours share, so that no gap opens between countries. */
const getCountries = (topology, tolerance) => {
  const decode = transform(topology.transform);
  const arcs = topology.arcs.map((arc) => simplifyArc(arc.map(decode), tolerance));
  return feature({ arcs }, topology.objects.countries).features;
};

const getOuterRings = ({ geometry }) =>
  (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates).map(
    ([outerRing]) => outerRing,
  );

const isLargeEnough = (ring) => {
  const area = geoArea({ type: 'Polygon', coordinates: [ring] });
  return area >= MIN_AREA_STERADIANS && area < Math.PI;
};

/** A ring with the spherical cap that contains it, which lets a frame skip a ring on the far side. */
const encodeRing = (ring) => {
  const center = geoCentroid({ type: 'Polygon', coordinates: [ring] });
  return {
    center: center.map((degrees) => roundTo(degrees, 1)),
    radiusRadians: roundTo(Math.max(...ring.map((point) => geoDistance(center, point))), 3),
    points: ring.slice(1).map((point) => point.map((degrees) => roundTo(degrees, 1))),
  };
};

const topologyPath = createRequire(import.meta.url).resolve('world-atlas/countries-110m.json');
const topology = JSON.parse(await readFile(topologyPath, 'utf8'));
const ethiopia = getCountries(topology, ETHIOPIA_TOLERANCE_DEGREES).find(({ id }) => id === ETHIOPIA_ID);
const world = {
  land: getCountries(topology, TOLERANCE_DEGREES)
    .flatMap(getOuterRings)
    .filter(isLargeEnough)
    .map(encodeRing),
  ethiopia: getOuterRings(ethiopia).map(encodeRing),
};

await writeFile(resolvePath('mobile/assets/globe/world.json'), `${JSON.stringify(world)}\n`);
await copyFile(
  resolvePath('server/internal/diaspora/diaspora.json'),
  resolvePath('mobile/assets/globe/diaspora.json'),
);
