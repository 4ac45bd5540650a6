// Employee records, for HR admins.

/** @returns {Promise<import('./api').components['schemas']['EmployeeList']>} */
export const listEmployees = (api, params) => api.get('/employees', { params });

/** @returns {Promise<import('./api').components['schemas']['EmployeeDetail']>} */
export const getEmployee = (api, id) => api.get(`/employees/${id}`);

export const inviteEmployee = (api, invite) => api.post('/employees', invite);

export const suggestAllowance = (api, params) => api.get('/allowance-suggestion', { params });

export const updateEmployee = (api, id, input) => api.put(`/employees/${id}`, input);

export const deleteEmployee = (api, id) => api.delete(`/employees/${id}`);

/** @returns {Promise<import('./api').components['schemas']['LeaveRecount']>} */
export const updateSchedule = (api, { id, preview, ...schedule }) =>
  api.put(`/employees/${id}/schedule`, schedule, { params: { preview } });

export const resendInvite = (api, id) => api.post(`/employees/${id}/invite`);

export const revokeInvite = (api, id) => api.delete(`/employees/${id}/invite`);

export const markEmployeeLeft = (api, id, departure) =>
  api.post(`/employees/${id}/departure`, departure);

export const reinstateEmployee = (api, id) => api.delete(`/employees/${id}/departure`);
