// Expense claim and payment operations.

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ExpenseClaimList']>} */
export const listExpenseClaims = (api, params) => api.get('/expenses', { params });

/** @returns {Promise<Schemas['ExpenseClaim']>} */
export const getExpenseClaim = (api, id) => api.get(`/expenses/${id}`);

/** @param {Schemas['ExpenseClaimInput']} input */
export const createExpenseClaim = (api, input) => api.post('/expenses', input);

/** @param {Schemas['ExpenseClaimInput']} input */
export const updateExpenseClaim = (api, id, input) => api.put(`/expenses/${id}`, input);

export const withdrawClaim = (api, id) => api.post(`/expenses/${id}/withdraw`);

export const deleteExpenseClaim = (api, id) => api.delete(`/expenses/${id}`);

/** @returns {Promise<Schemas['FileLink']>} */
export const getReceiptLink = (api, id) => api.get(`/expenses/${id}/receipt-link`);

/** @returns {Promise<Schemas['ExpensePaymentList']>} */
export const listExpensePayments = api => api.get('/expense-payments');

export const payExpenseClaims = (api, claimIds) => api.post('/expense-payments', { claimIds });

/** @returns {Promise<Schemas['FileLink']>} */
export const exportExpenseClaims = (api, claimIds) =>
  api.post('/expense-payments/export', { claimIds });
