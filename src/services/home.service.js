// The Home operation, which also supplies the employee, the company and its modules.

/** @returns {Promise<import('./api').components['schemas']['Home']>} */
export const getHome = api => api.get('/home');
