// The operations of openapi/notification.yaml.
/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NotificationList']>} */
export const listNotifications = (api, params) => api.get('/notifications', { params });

export const markNotificationRead = (api, id) => api.post(`/notifications/${id}/read`);

export const markAllNotificationsRead = api => api.post('/notifications/read');

/** @returns {Promise<Schemas['MailSettings']>} */
export const getMailSettings = api => api.get('/me/mail-settings');

/** @param {Schemas['MailSettingChange']} change */
export const updateMailSettings = (api, change) => api.patch('/me/mail-settings', change);
