// Colleagues, and the details that employees keep about themselves.

/** @typedef {import('./api').components['schemas']} Schemas */

// The operation's x-timeout-seconds, plus time for the response to arrive.
const EXPORT_TIMEOUT_MS = 125_000;

/** @returns {Promise<Schemas['ColleagueList']>} */
export const listColleagues = (api, params) => api.get('/directory', { params });

/** @returns {Promise<Schemas['ColleagueDetail']>} */
export const getColleague = (api, id) => api.get(`/directory/${id}`);

/** @returns {Promise<Schemas['EmployeeContact']>} */
export const getMyContact = api => api.get('/me/contact');

/** @returns {Promise<Schemas['EmployeeContact']>} */
export const getEmployeeContact = (api, id) => api.get(`/employees/${id}/contact`);

export const setMyPhone = (api, { phone }) => api.put('/me/phone', { phone });

export const setMyPhoto = (api, { photoId }) => api.put('/me/photo', { photoId });

export const setMyEmergencyContact = (api, contact) => api.put('/me/emergency-contact', contact);

export const deleteMyEmergencyContact = api => api.delete('/me/emergency-contact');

/** @returns {Promise<Schemas['FileLink']>} */
export const exportMyData = api =>
  api.post('/me/data-export', undefined, { timeoutMs: EXPORT_TIMEOUT_MS });
