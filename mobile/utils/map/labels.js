import { getDegreesPerPoint, toRadians } from './camera';

// Sizes of a compact MapLabel, in points. Its width is an estimate.
export const LABEL_HEIGHT = 16;
export const MAX_LABEL_WIDTH = 136;
const LABEL_PADDING = 8;
const CHARACTER_WIDTH = { en: 6, am: 8 };
const PIN_RADIUS = 17;
/** From the camera to its target, in points, for a 30° field of view on a phone's height. */
const CAMERA_DISTANCE = 1400;

const getLabelWidth = (text, language) =>
  Math.min(text.length * CHARACTER_WIDTH[language] + LABEL_PADDING, MAX_LABEL_WIDTH);

/** Returns the box, in points on the screen, that extends by the given distances from a position. */
const createBox = ({ lat, lng }, camera, { halfWidth, above, below }) => {
  const degreesPerPoint = getDegreesPerPoint(camera.zoom);
  const pitch = toRadians(camera.pitch);
  const north = (lat - camera.lat) / degreesPerPoint;
  const perspectiveScale = CAMERA_DISTANCE / (CAMERA_DISTANCE + north * Math.sin(pitch));
  const x = ((lng - camera.lng) / degreesPerPoint) * perspectiveScale;
  const y = -north * Math.cos(pitch) * perspectiveScale;
  return { left: x - halfWidth, right: x + halfWidth, top: y - above, bottom: y + below };
};

const doBoxesOverlap = (first, second) =>
  first.left < second.right &&
  second.left < first.right &&
  first.top < second.bottom &&
  second.top < first.bottom;

/** Returns the `labels` ({ lat, lng, text }) that overlap no earlier one under `camera`. */
export const dropOverlappingLabels = (labels, camera, language) => {
  const getBox = (label) =>
    createBox(label, camera, {
      halfWidth: getLabelWidth(label.text, language) / 2,
      above: LABEL_HEIGHT / 2,
      below: LABEL_HEIGHT / 2,
    });
  return labels.reduce(
    (kept, label) =>
      kept.some((other) => doBoxesOverlap(getBox(label), getBox(other))) ? kept : [...kept, label],
    [],
  );
};

/**
 * Returns the `pins` ({ lat, lng, name }) that have room for their name below them under `camera`.
 * A pin without `name` is a cluster, which only takes room. Earlier pins have priority.
 */
export const selectLabelledPins = (pins, camera, language) => {
  const pinExtent = { halfWidth: PIN_RADIUS, above: PIN_RADIUS, below: PIN_RADIUS };
  const boxes = pins.map((pin) => createBox(pin, camera, pinExtent));
  const labelledPins = [];
  pins.forEach((pin, index) => {
    if (!pin.name) return;
    // The box includes the pin, since a native marker takes the taps on its whole rectangle.
    const box = createBox(pin, camera, {
      halfWidth: Math.max(getLabelWidth(pin.name, language) / 2, PIN_RADIUS),
      above: PIN_RADIUS,
      below: PIN_RADIUS + LABEL_HEIGHT,
    });
    if (boxes.some((other, otherIndex) => otherIndex !== index && doBoxesOverlap(box, other))) return;
    boxes[index] = box;
    labelledPins.push(pin);
  });
  return labelledPins;
};
