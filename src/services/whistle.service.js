// Whistle-blower cases. A reporter's calls take the client without tokens, unless the report is named.

/** The report is anonymous if it has `reportingKey`. */
export const createCase = (api, { recipientIds, photos, ...fields }) =>
  api.upload('/whistle/cases', {
    fields: { ...fields, recipientIds: recipientIds.join(',') },
    files: photos.map(({ uri }) => ({ fieldName: 'photos', uri, type: 'image/jpeg' })),
  });

/** @returns {Promise<import('./api').components['schemas']['ReporterCase']>} */
export const lookUpCase = (api, credentials) => api.post('/whistle/lookup', credentials);

export const replyToCase = (api, reply) => api.post('/whistle/reply', reply);

/** @returns {Promise<import('./api').components['schemas']['CaseList']>} */
export const listCases = (api, params) => api.get('/whistle/cases', { params });

/** @returns {Promise<import('./api').components['schemas']['RecipientCase']>} */
export const getCase = (api, id) => api.get(`/whistle/cases/${id}`);

export const getCasePhoto = (api, id, index) => api.get(`/whistle/cases/${id}/photos/${index}`);

export const createCaseMessage = (api, id, message) =>
  api.post(`/whistle/cases/${id}/messages`, message);

export const setCaseStatus = (api, id, status) =>
  api.put(`/whistle/cases/${id}/status`, { status });

export const addCaseRecipient = (api, id, employeeId) =>
  api.post(`/whistle/cases/${id}/recipients`, { employeeId });

export const deleteCase = (api, id) => api.delete(`/whistle/cases/${id}`);
