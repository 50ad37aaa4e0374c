import { getMediaUrl } from '../utils/media-url';

const FORMAT_VERSION = 1;

/**
 * @typedef {object} Snapshot A saved place as the device holds it.
 * @property {import('../types/api').components['schemas']['PlaceDetail']} place
 * @property {number} fetchedAt
 * @property {Record<string, string>} thumbnailUris By media key. Only files that exist are listed.
 * @property {boolean} isComplete Whether every thumbnail is on the device.
 */

const getAccountDirectory = (accountId) => `saved/${accountId}`;

const listMediaKeys = ({ coverKey, photoKeys, reviews }) => [
  ...new Set(
    [coverKey, ...photoKeys, ...reviews.items.flatMap((review) => review.photoKeys)].filter(Boolean),
  ),
];

export const deleteAccountSnapshots = (fileStore, accountId) =>
  fileStore.deleteDirectory(getAccountDirectory(accountId));

/** Returns the operations on one saved place's files. Each place has its own, so damage costs one snapshot. */
export const openSnapshotFiles = ({ fileStore, apiUrl }, accountId, placeId) => {
  const directory = `${getAccountDirectory(accountId)}/${placeId}`;
  const snapshotPath = `${directory}/snapshot.json`;
  const getThumbnailPath = (key) => `${directory}/${key}/thumbnail.jpg`;

  /** @returns {Promise<Snapshot | null>} null if the file is absent, corrupt or of an unknown version. */
  const readSnapshot = async () => {
    try {
      const { version, place, fetchedAt } = JSON.parse(await fileStore.readText(snapshotPath));
      if (version !== FORMAT_VERSION) return null;
      const keys = listMediaKeys(place);
      const uris = await Promise.all(keys.map((key) => fileStore.getUri(getThumbnailPath(key))));
      const thumbnailUris = Object.fromEntries(
        keys.map((key, index) => [key, uris[index]]).filter(([, uri]) => uri),
      );
      return { place, fetchedAt, thumbnailUris, isComplete: uris.every(Boolean) };
    } catch {
      return null;
    }
  };

  const writePlace = async (place, fetchedAt) => {
    const previous = await readSnapshot();
    await fileStore.writeText(snapshotPath, JSON.stringify({ version: FORMAT_VERSION, fetchedAt, place }));
    const currentKeys = listMediaKeys(place);
    const unusedKeys = Object.keys(previous?.thumbnailUris ?? {}).filter((key) => !currentKeys.includes(key));
    await Promise.all(unusedKeys.map((key) => fileStore.deleteDirectory(`${directory}/${key}`)));
  };

  /** A failed download leaves the snapshot incomplete, and the next sync repeats it. */
  const downloadThumbnails = ({ place, thumbnailUris }) =>
    Promise.allSettled(
      listMediaKeys(place)
        .filter((key) => !thumbnailUris[key])
        .map((key) => fileStore.downloadFile(getMediaUrl(apiUrl, key, 'thumbnail'), getThumbnailPath(key))),
    );

  return {
    readSnapshot,
    writePlace,
    downloadThumbnails,
    deleteFiles: () => fileStore.deleteDirectory(directory),
  };
};
