// Leave operations.

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['LeaveRequestList']>} */
export const listLeaveRequests = (api, params) => api.get('/leave-requests', { params });

/** @returns {Promise<Schemas['LeaveRequestDetail']>} */
export const getLeaveRequest = (api, id) => api.get(`/leave-requests/${id}`);

/**
 * @param {Schemas['NewLeaveRequest']} request
 * @returns {Promise<Schemas['LeaveRequest']>}
 */
export const createLeaveRequest = (api, request) => api.post('/leave-requests', request);

/** @returns {Promise<Schemas['LeaveRequest']>} */
export const cancelLeaveRequest = (api, id) => api.post(`/leave-requests/${id}/cancel`);

/** @returns {Promise<Schemas['LeavePlanner']>} */
export const getLeavePlanner = api => api.get('/leave-planner');

/** @returns {Promise<Schemas['TeamCalendar']>} */
export const getTeamCalendar = (api, params) => api.get('/team-calendar', { params });
