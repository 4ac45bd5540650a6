// Sessions of the upload page, on which an HR admin chooses files.

export const createUploadSession = (api, session) => api.post('/upload-sessions', session);

export const getUploadSession = (api, id) => api.get(`/upload-sessions/${id}`);

export const mailUploadLink = (api, id) => api.post(`/upload-sessions/${id}/mail`);
