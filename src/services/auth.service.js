// Sign-in operations. All of them take the public client.

/** @typedef {import('./api').components['schemas']['Tokens']} Tokens */

/** @returns {Promise<Tokens>} */
export const signIn = (api, { email, password }) => api.post('/auth/login', { email, password });

export const requestMagicLink = (api, { email }) => api.post('/auth/magic-link', { email });

/** @returns {Promise<Tokens>} */
export const verifyMagicLink = (api, { code }) => api.post('/auth/magic-link/verify', { code });

export const requestPasswordReset = (api, { email }) =>
  api.post('/auth/forgot-password', { email });

/** @returns {Promise<Tokens>} */
export const setPassword = (api, { token, password }) =>
  api.post('/auth/set-password', { token, password });

export const confirmEmailChange = (api, { code }) => api.post('/auth/confirm-email', { code });

/** @returns {Promise<Tokens>} */
export const refreshTokens = (api, { refreshToken }) => api.post('/auth/refresh', { refreshToken });

export const signOut = (api, { refreshToken }) => api.post('/auth/logout', { refreshToken });
