// Fake camera, resizer and file system over one Map of URI to { width, height, size }.
import uuid from 'react-native-uuid';

const CACHE_DIRECTORY = 'file:///cache/';
const DOCUMENTS_DIRECTORY = 'file:///documents/';
const DEFAULT_PHOTO = { width: 4032, height: 3024, size: 3_500_000 };

export const readFakeFile = (fileEntries, uri) => {
  if (!fileEntries.has(uri)) {
    throw new Error(`file "${uri}" does not exist`);
  }
  return fileEntries.get(uri);
};

export const createFakeMedia = fileEntries => {
  const queuedPickResults = [];
  const deniedSources = new Set();
  let resizeError = null;

  const writeCacheFile = metadata => {
    const uri = `${CACHE_DIRECTORY}${uuid.v4()}.jpg`;
    fileEntries.set(uri, metadata);
    return { uri, ...metadata };
  };

  const pickImage = async ({ source }) => {
    if (deniedSources.has(source)) {
      return { status: 'denied' };
    }
    const result = queuedPickResults.shift() ?? { status: 'picked' };
    if (result instanceof Error) {
      throw result;
    }
    if (result.status !== 'picked') {
      return result;
    }
    const image = { ...DEFAULT_PHOTO, fileName: 'photo.jpg', ...result.image };
    return { status: 'picked', image: writeCacheFile(image) };
  };

  // The output size scales with the pixel count and `quality` (0 to 100).
  const resizeImage = async (uri, { maxEdge, quality = 100 }) => {
    if (resizeError) {
      throw resizeError;
    }
    const { width, height, size } = readFakeFile(fileEntries, uri);
    const scale = Math.min(1, maxEdge / Math.max(width, height));
    return writeCacheFile({
      width: Math.round(width * scale),
      height: Math.round(height * scale),
      size: Math.round((size * scale * scale * quality) / 100),
    });
  };

  const getDocumentUri = storedName => `${DOCUMENTS_DIRECTORY}${storedName}`;

  return {
    images: { pickImage, resizeImage },
    files: {
      copyToDocuments: async uri => {
        const storedName = `${uuid.v4()}.jpg`;
        fileEntries.set(getDocumentUri(storedName), readFakeFile(fileEntries, uri));
        return storedName;
      },
      getDocumentUri,
      deleteDocument: async storedName => {
        fileEntries.delete(getDocumentUri(storedName));
      },
      deleteFile: async uri => {
        fileEntries.delete(uri);
      },
    },
    controls: {
      /** @param result An Error, `{ status: 'cancelled' }` or `{ status: 'picked', image: { width, height, size } }`. */
      queuePickResult: result => queuedPickResults.push(result),
      denyPermission: source => deniedSources.add(source),
      grantPermission: source => deniedSources.delete(source),
      /** @param error Thrown by every resize until reset with `null`. */
      setResizeError: error => {
        resizeError = error;
      },
      purgeCacheDirectory: () =>
        [...fileEntries.keys()]
          .filter(uri => uri.startsWith(CACHE_DIRECTORY))
          .forEach(uri => fileEntries.delete(uri)),
    },
  };
};
