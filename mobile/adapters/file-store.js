import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const getFile = (path) => new File(Paths.document, path);

/** Lets `fill` write a temporary file, then moves it to `path`, so a reader never sees a partial file. */
const replaceFile = async (path, fill) => {
  const temporaryFile = new File(Paths.cache, randomUUID());
  await fill(temporaryFile);
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await temporaryFile.move(file, { overwrite: true });
};

/**
 * Files in the app's document directory. Store paths and never URIs: iOS moves the directory on each update.
 */
export const fileStore = {
  /** @returns {Promise<string | null>} null if the file does not exist. */
  readText: async (path) => {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },
  writeText: (path, text) => replaceFile(path, (file) => file.write(text)),
  copyFile: (sourceUri, path) => replaceFile(path, (file) => new File(sourceUri).copy(file)),
  downloadFile: (url, path) => replaceFile(path, (file) => File.downloadFileAsync(url, file)),
  /** @returns {Promise<string | null>} A URI that an image can show, or null if the file does not exist. */
  getUri: async (path) => {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  /** Returns the value that `FormData.append` takes for the JPEG at `uri`. */
  createUploadPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
  deleteDirectory: async (path) => {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
