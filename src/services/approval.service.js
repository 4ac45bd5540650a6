// Approval operations, shared by every kind of request.

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ApprovalList']>} */
export const listApprovals = (api, params) => api.get('/approvals', { params });

/** @returns {Promise<Schemas['ApprovalDetail']>} */
export const getApproval = (api, id) => api.get(`/approvals/${id}`);

/**
 * @param {Schemas['ApprovalDecision']} decision
 * @returns {Promise<Schemas['ApprovalResult']>}
 */
export const decideApproval = (api, id, decision) => api.post(`/approvals/${id}/decide`, decision);

/**
 * @param {Schemas['ApprovalReference'][]} items
 * @returns {Promise<Schemas['ApprovalBatchResult']>}
 */
export const approveRequests = (api, items) => api.post('/approvals/approve', { items });
