// Payslip and payslip batch operations.

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PayslipList']>} */
export const listPayslips = (api, params) => api.get('/payslips', { params });

/** @returns {Promise<Schemas['PayslipDetail']>} */
export const getPayslip = (api, id) => api.get(`/payslips/${id}`);

export const withdrawPayslip = (api, id) => api.post(`/payslips/${id}/withdraw`);

/** @returns {Promise<Schemas['PublishedPayslipList']>} */
export const listPublishedPayslips = (api, params) => api.get('/published-payslips', { params });

/** @returns {Promise<Schemas['PayslipBatchReview']>} */
export const getPayslipBatch = (api, params) => api.get('/payslip-batch', { params });

/** @param {Schemas['PayDates']} dates */
export const savePayslipBatch = (api, dates) => api.put('/payslip-batch', dates);

export const discardPayslipBatch = api => api.delete('/payslip-batch');

/** @param {Schemas['PayslipTableSettings']} settings */
export const remapPayslipTable = (api, settings) => api.put('/payslip-batch/table', settings);

export const skipPayslipEmployee = (api, employeeId) =>
  api.post('/payslip-batch/skips', { employeeId });

/** @returns {Promise<Schemas['PayslipPublication']>} */
export const publishPayslipBatch = (api, revision) =>
  api.post('/payslip-batch/publish', { revision });

/** @param {Schemas['PayslipFigures']} figures */
export const createPayslipRow = (api, figures) => api.post('/payslip-batch/rows', figures);

export const updatePayslipRow = (api, id, figures) => api.put(`/payslip-batch/rows/${id}`, figures);

export const deletePayslipRow = (api, id) => api.delete(`/payslip-batch/rows/${id}`);

export const assignPayslipRow = (api, id, employeeId) =>
  api.put(`/payslip-batch/rows/${id}/employee`, { employeeId });

export const resolvePayslipDuplicate = (api, id, action) =>
  api.put(`/payslip-batch/rows/${id}/duplicate-action`, { action });

export const deletePayslipFile = (api, id) => api.delete(`/payslip-batch/files/${id}`);

export const assignPayslipFile = (api, id, employeeId) =>
  api.put(`/payslip-batch/files/${id}/employee`, { employeeId });

export const confirmPayslipFile = (api, id, revision) =>
  api.post(`/payslip-batch/files/${id}/confirm`, { revision });
