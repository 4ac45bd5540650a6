// Operations on company documents.

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DocumentList']>} */
export const listDocuments = api => api.get('/documents');

/** @param {Schemas['DocumentInput']} document */
export const createDocument = (api, document) => api.post('/documents', document);

/** @param {Schemas['DocumentInput']} document */
export const updateDocument = (api, id, document) => api.put(`/documents/${id}`, document);

export const deleteDocument = (api, id) => api.delete(`/documents/${id}`);

export const acknowledgeDocument = (api, id, fileId) =>
  api.post(`/documents/${id}/acknowledge`, { fileId });

/** @returns {Promise<Schemas['DocumentReaderList']>} */
export const listDocumentReaders = (api, id, params) =>
  api.get(`/documents/${id}/readers`, { params });
