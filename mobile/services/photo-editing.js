import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// Under the server's limit of 2,048 pixels: sharp on a phone, and a few hundred kilobytes to send.
const UPLOAD_EDGE_PIXELS = 1600;
const UPLOAD_QUALITY = 0.75;
// Android cannot draw a bitmap of over 100 MB, which a 50-megapixel photo would be.
const WORKING_EDGE_PIXELS = 3200;
const WORKING_QUALITY = 0.95;

/** @typedef {{ uri: string, width: number, height: number }} LocalPhoto */

/** Returns `size`, scaled down until its long edge is at most `edgePixels`. */
const limitSize = ({ width, height }, edgePixels) => {
  const scale = Math.min(1, edgePixels / Math.max(width, height));
  const scaleLength = (length) => Math.max(1, Math.round(length * scale));
  return { width: scaleLength(width), height: scaleLength(height) };
};

/** Renders `context` to a JPEG file of limited size, and frees its bitmaps without waiting for garbage collection. */
const saveJpeg = async (context, edgePixels, compress) => {
  try {
    const original = await context.renderAsync();
    const size = limitSize(original, edgePixels);
    original.release();
    const resized = await context.resize(size).renderAsync();
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress }).finally(() => resized.release());
  } finally {
    context.release();
  }
};

/**
 * Returns the image at `uri` as a JPEG with its EXIF orientation applied, turned clockwise by `degrees`.
 * Its pixel coordinates are then the same on both platforms.
 * @returns {Promise<LocalPhoto>}
 */
export const preparePhoto = (uri, degrees) => {
  const context = ImageManipulator.manipulate(uri);
  return saveJpeg(degrees === 0 ? context : context.rotate(degrees), WORKING_EDGE_PIXELS, WORKING_QUALITY);
};

/**
 * Returns `rectangle` of a prepared photo as a JPEG that is small enough to upload.
 * @returns {Promise<LocalPhoto>}
 */
export const cropPhoto = (uri, rectangle) =>
  saveJpeg(ImageManipulator.manipulate(uri).crop(rectangle), UPLOAD_EDGE_PIXELS, UPLOAD_QUALITY);
