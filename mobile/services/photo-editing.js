import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// Under the server's limit of 2,048 pixels: sharp on a phone, and a few hundred kilobytes to send.
const UPLOAD_EDGE_PIXELS = 1600;
const UPLOAD_QUALITY = 0.75;
const WORKING_QUALITY = 0.95;

/** @typedef {{ uri: string, width: number, height: number }} LocalPhoto */

/** Renders `context` to a JPEG file and frees its bitmaps, which can take 50 MB each. */
const saveJpeg = async (context, compress) => {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress });
  } finally {
    image.release();
    context.release();
  }
};

/**
 * Returns the image at `uri` as a JPEG with its EXIF orientation applied, turned clockwise by `degrees`.
 * Its pixel coordinates are then the same on both platforms.
 * @returns {Promise<LocalPhoto>}
 */
export const preparePhoto = (uri, degrees = 0) => {
  const context = ImageManipulator.manipulate(uri);
  return saveJpeg(degrees === 0 ? context : context.rotate(degrees), WORKING_QUALITY);
};

/**
 * Returns `rectangle` of a prepared photo as a JPEG that is small enough to upload.
 * @returns {Promise<LocalPhoto>}
 */
export const cropPhoto = (uri, rectangle) => {
  const scale = Math.min(1, UPLOAD_EDGE_PIXELS / Math.max(rectangle.width, rectangle.height));
  const scaleLength = (length) => Math.max(1, Math.round(length * scale));
  const size = { width: scaleLength(rectangle.width), height: scaleLength(rectangle.height) };
  return saveJpeg(ImageManipulator.manipulate(uri).crop(rectangle).resize(size), UPLOAD_QUALITY);
};
