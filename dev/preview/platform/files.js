// The documents directory on Cache Storage, which survives a reload. Other files are object URLs, which do not.
const DOCUMENTS_PATH = '/documents/';

export const readBlob = async uri => (await fetch(uri)).blob();

export const createFiles = async () => {
  const cache = await caches.open('documents');
  // getDocumentUri is synchronous, so every stored document gets its object URL up front.
  const uriByStoredName = new Map();
  for (const request of await cache.keys()) {
    const blob = await (await cache.match(request)).blob();
    uriByStoredName.set(request.url.split('/').pop(), URL.createObjectURL(blob));
  }

  return {
    copyToDocuments: async uri => {
      const blob = await readBlob(uri);
      const storedName = crypto.randomUUID();
      await cache.put(DOCUMENTS_PATH + storedName, new Response(blob));
      uriByStoredName.set(storedName, URL.createObjectURL(blob));
      return storedName;
    },
    getDocumentUri: storedName => uriByStoredName.get(storedName),
    deleteDocument: async storedName => {
      await cache.delete(DOCUMENTS_PATH + storedName);
      URL.revokeObjectURL(uriByStoredName.get(storedName));
      uriByStoredName.delete(storedName);
    },
    deleteFile: async uri => URL.revokeObjectURL(uri),
  };
};
