const URI_PREFIX = 'file:///documents/';

/** Returns a file store whose `files` map a path to its content. A copied file holds its source URI. */
const createMemoryFileStore = () => {
  const files = new Map();
  const writeFile = async (path, content) => {
    files.set(path, content);
  };
  return {
    files,
    readText: async (path) => files.get(path) ?? null,
    writeText: writeFile,
    copyFile: (sourceUri, path) => writeFile(path, sourceUri),
    downloadFile: (url, path) => writeFile(path, url),
    getUri: async (path) => (files.has(path) ? `${URI_PREFIX}${path}` : null),
    createUploadPart: async (uri) => files.get(uri.replace(URI_PREFIX, '')) ?? uri,
    deleteDirectory: async (path) => {
      [...files.keys()].filter((key) => key.startsWith(`${path}/`)).forEach((key) => files.delete(key));
    },
  };
};

const createMemoryTokenStore = () => {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
};

/** Returns adapters that reach `server` and keep everything in memory. Reuse them to simulate a restart. */
export const createMemoryAdapters = (server) => ({
  apiUrl: 'http://sefer.test',
  httpAdapter: server.httpAdapter,
  fileStore: createMemoryFileStore(),
  map: { isAvailable: true, hasStreets: true, MapView: () => null },
  tokenStore: createMemoryTokenStore(),
  crashReporter: {
    report: (error) => {
      throw error;
    },
  },
});
