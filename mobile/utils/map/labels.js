import { clamp, getDegreesPerPoint, toRadians } from './camera';

// Sizes of a compact MapLabel, in points. Its width is an estimate.
export const LABEL_LINE_HEIGHT = 15;
/** A pin's name wraps to a second line at this width. */
export const PIN_LABEL_WIDTH = 88;
const LABEL_PADDING = 8;
const CHARACTER_WIDTH = { en: 6, am: 8 };
const PIN_RADIUS = 16;
const PIN_EXTENT = { halfWidth: PIN_RADIUS, above: PIN_RADIUS, below: PIN_RADIUS };
/** From the camera to its target, in points, for a 30° field of view on a phone's height. */
const CAMERA_DISTANCE = 1400;

const getLabelWidth = (text, language) => text.length * CHARACTER_WIDTH[language] + LABEL_PADDING;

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
      above: LABEL_LINE_HEIGHT / 2,
      below: LABEL_LINE_HEIGHT / 2,
    });
  return labels.reduce(
    (kept, label) =>
      kept.some((other) => doBoxesOverlap(getBox(label), getBox(other))) ? kept : [...kept, label],
    [],
  );
};

/** The extent includes the pin, since a native marker takes the taps on its whole rectangle. */
const getLabelledPinExtent = (name, side, language) => {
  const width = getLabelWidth(name, language);
  const lineCount = width > PIN_LABEL_WIDTH ? 2 : 1;
  return {
    ...PIN_EXTENT,
    halfWidth: clamp(width / 2, PIN_RADIUS, PIN_LABEL_WIDTH / 2),
    [side]: PIN_RADIUS + lineCount * LABEL_LINE_HEIGHT,
  };
};

/**
 * Returns for each of `pins` ({ lat, lng, name }) the side that has room for its name under `camera`:
 * 'below', 'above' or undefined. A pin without `name` only takes room. Earlier pins have priority.
 */
export const chooseLabelSides = (pins, camera, language) => {
  const boxes = pins.map((pin) => createBox(pin, camera, PIN_EXTENT));
  return pins.map((pin, index) => {
    if (!pin.name) return undefined;
    const getBox = (side) => createBox(pin, camera, getLabelledPinExtent(pin.name, side, language));
    const isFree = (box) =>
      boxes.every((other, otherIndex) => otherIndex === index || !doBoxesOverlap(box, other));
    const freeSide = ['below', 'above'].find((side) => isFree(getBox(side)));
    if (freeSide) boxes[index] = getBox(freeSide);
    return freeSide;
  });
};
