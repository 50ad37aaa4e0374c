import { getDegreesPerPoint, toRadians } from './camera';

// Estimates for a compact MapLabel, in points.
const LABEL_HEIGHT = 15;
const LABEL_PADDING = 8;
const CHARACTER_WIDTH = { en: 5.6, am: 7.4 };

/** Returns the `labels` ({ lat, lng, text }) that overlap no earlier one under `camera`. */
export const dropOverlappingLabels = (labels, camera, language) => {
  const degreesPerPoint = getDegreesPerPoint(camera.zoom);
  const getWidth = ({ text }) => text.length * CHARACTER_WIDTH[language] + LABEL_PADDING;
  const doOverlap = (first, second) =>
    Math.abs(first.lng - second.lng) / degreesPerPoint < (getWidth(first) + getWidth(second)) / 2 &&
    (Math.abs(first.lat - second.lat) / degreesPerPoint) * Math.cos(toRadians(camera.pitch)) < LABEL_HEIGHT;
  return labels.reduce(
    (kept, label) => (kept.some((other) => doOverlap(label, other)) ? kept : [...kept, label]),
    [],
  );
};
