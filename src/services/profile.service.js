// Operations on the signed-in employee's own account.

export const updateProfile = (api, { locale }) => api.patch('/me', { locale });

export const changePassword = (api, { currentPassword, newPassword }) =>
  api.put('/me/password', { currentPassword, newPassword });

export const requestEmailChange = (api, { email, password }) =>
  api.post('/me/email', { email, password });
