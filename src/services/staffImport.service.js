// The staff import: its draft, its preview, and the invites that follow it.

export const getStaffImport = api => api.get('/staff-import');

export const exportStaffTemplate = api => api.post('/staff-import/template');

export const inviteImportedStaff = api => api.post('/staff-import/invites');

export const deleteStaffImport = (api, id) => api.delete(`/staff-imports/${id}`);

export const setStaffImportOptions = (api, id, options) =>
  api.put(`/staff-imports/${id}/options`, options);

export const listStaffImportRows = (api, id, params) =>
  api.get(`/staff-imports/${id}/rows`, { params });

export const confirmStaffImport = (api, id, fingerprint) =>
  api.post(`/staff-imports/${id}/confirmation`, { fingerprint });
