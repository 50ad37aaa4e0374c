import { clamp } from 'react-native-reanimated';

/**
 * The geometry of a photo that is moved and zoomed behind a fixed frame.
 * At zoom 1 the photo just covers the frame. An offset is the distance between their centres, in points.
 *
 * @typedef {{ width: number, height: number }} Size
 * @typedef {{ zoom: number, x: number, y: number }} Transform
 */

const MAX_ZOOM = 5;

export const IDENTITY_TRANSFORM = { zoom: 1, x: 0, y: 0 };

/** Returns the largest size with `aspectRatio` inside `bounds`. */
export const fitSize = (aspectRatio, bounds) => {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
};

/** Returns the smallest size with `aspectRatio` that covers `frame`. */
export const getCoverSize = (aspectRatio, frame) => {
  const width = Math.max(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
};

/**
 * Limits `transform` so that `content` leaves no gap in `frame`. Along an axis on which it is
 * smaller than the frame, it is centred.
 * @param {Transform} transform
 * @param {Size} content The size at zoom 1.
 * @param {Size} frame
 */
export const clampTransform = (transform, content, frame) => {
  'worklet';
  const zoom = clamp(transform.zoom, 1, MAX_ZOOM);
  const maxX = Math.max(0, (content.width * zoom - frame.width) / 2);
  const maxY = Math.max(0, (content.height * zoom - frame.height) / 2);
  return {
    zoom,
    x: clamp(transform.x, -maxX, maxX),
    y: clamp(transform.y, -maxY, maxY),
  };
};

/** Multiplies the zoom of `transform` by `factor`, around the centre of the frame. */
export const scaleTransform = (transform, factor) => {
  'worklet';
  const zoom = clamp(transform.zoom * factor, 1, MAX_ZOOM);
  const appliedFactor = zoom / transform.zoom;
  return { zoom, x: transform.x * appliedFactor, y: transform.y * appliedFactor };
};

/**
 * Returns the whole pixels of `photo` that show in `frame`.
 * @param {Size} photo In pixels.
 * @param {Size} frame In points.
 * @param {Transform} transform
 */
export const getCropRectangle = (photo, frame, { zoom, x, y }) => {
  const pixelsPerPoint = photo.width / (getCoverSize(photo.width / photo.height, frame).width * zoom);
  const getSpan = (photoLength, frameLength, offset) => {
    const length = clamp(Math.round(frameLength * pixelsPerPoint), 1, photoLength);
    const origin = Math.round((photoLength - length) / 2 - offset * pixelsPerPoint);
    return [clamp(origin, 0, photoLength - length), length];
  };
  const [originX, width] = getSpan(photo.width, frame.width, x);
  const [originY, height] = getSpan(photo.height, frame.height, y);
  return { originX, originY, width, height };
};
