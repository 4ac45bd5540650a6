// The operations of openapi/announcement.yaml.
/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AnnouncementList']>} */
export const listAnnouncements = (api, params) => api.get('/announcements', { params });

/** @returns {Promise<Schemas['Announcement']>} */
export const getAnnouncement = (api, id) => api.get(`/announcements/${id}`);

/** @param {Schemas['AnnouncementInput']} input */
export const createAnnouncement = (api, input) => api.post('/announcements', input);

/** @param {Schemas['AnnouncementInput']} input */
export const updateAnnouncement = (api, id, input) => api.put(`/announcements/${id}`, input);

export const deleteAnnouncement = (api, id) => api.delete(`/announcements/${id}`);

export const markAnnouncementRead = (api, id) => api.post(`/announcements/${id}/read`);
