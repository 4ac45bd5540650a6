// Allowance operations, for HR admins.

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AllowanceList']>} */
export const listAllowances = (api, params) => api.get('/allowances', { params });

/** @returns {Promise<Schemas['AllowanceDetail']>} */
export const getAllowance = (api, id, params) => api.get(`/allowances/${id}`, { params });

export const setAllowance = (api, { id, yearStart, ...allowance }) =>
  api.put(`/allowances/${id}`, allowance, { params: { yearStart } });

/** @returns {Promise<Schemas['LeavePlanner']>} */
export const getEmployeePlanner = (api, id) => api.get(`/allowances/${id}/planner`);

/** @returns {Promise<Schemas['LeaveRequest']>} */
export const recordLeave = (api, { id, ...leave }) =>
  api.post(`/allowances/${id}/leave-requests`, leave);

export const cancelLeaveOnBehalf = (api, { id, reason }) =>
  api.post(`/leave-requests/${id}/cancel-on-behalf`, { reason });

/** @returns {Promise<Schemas['AllowanceChangeList']>} */
export const setAllowancesInBulk = (api, { yearStart, preview, ...input }) =>
  api.post('/allowance-changes/bulk', input, { params: { yearStart, preview } });

/** @returns {Promise<Schemas['AllowanceChangeList']>} */
export const carryOverAllowances = (api, params) =>
  api.post('/allowance-changes/carry-over', undefined, { params });

/** @returns {Promise<Schemas['FileLink']>} */
export const exportAllowances = (api, params) =>
  api.post('/allowance-exports', undefined, { params });
