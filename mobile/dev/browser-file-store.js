const openCache = () => caches.open('files');

const getUrl = (path) => new URL(`/files/${path}`, window.location.origin).href;

const readFile = async (path) => (await openCache()).match(getUrl(path));

const writeFile = async (path, body) => (await openCache()).put(getUrl(path), new Response(body));

const fetchBlob = async (uri) => {
  // A response that an <img> element cached has no CORS header.
  const response = await fetch(uri, { cache: 'no-store' });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.blob();
};

const copyFile = async (uri, path) => writeFile(path, await fetchBlob(uri));

/** The stand-in for adapters/file-store.js, on the browser's Cache Storage. */
export const browserFileStore = {
  readText: async (path) => (await readFile(path))?.text() ?? null,
  writeText: writeFile,
  copyFile,
  downloadFile: copyFile,
  getUri: async (path) => {
    const file = await readFile(path);
    return file ? URL.createObjectURL(await file.blob()) : null;
  },
  createUploadPart: fetchBlob,
  deleteDirectory: async (path) => {
    const cache = await openCache();
    const requests = (await cache.keys()).filter(({ url }) => url.startsWith(getUrl(`${path}/`)));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },
};
