// Public holiday operations, for HR admins.

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['HolidayCalendarList']>} */
export const listHolidayCalendars = api => api.get('/holiday-calendars');

/** @returns {Promise<Schemas['HolidayCalendarDetail']>} */
export const getHolidayCalendar = (api, id) => api.get(`/holiday-calendars/${id}`);

/** @returns {Promise<Schemas['HolidayCalendarDetail']>} */
export const createHolidayCalendar = (api, calendar) => api.post('/holiday-calendars', calendar);

export const renameHolidayCalendar = (api, { id, name }) =>
  api.put(`/holiday-calendars/${id}`, { name });

export const setDefaultHolidayCalendar = (api, id) =>
  api.post(`/holiday-calendars/${id}/make-default`);

export const deleteHolidayCalendar = (api, id) => api.delete(`/holiday-calendars/${id}`);

/** @returns {Promise<Schemas['LeaveRecount']>} */
export const createPublicHoliday = (api, { calendarId, preview, date, name }) =>
  api.post(`/holiday-calendars/${calendarId}/holidays`, { date, name }, { params: { preview } });

/** @returns {Promise<Schemas['LeaveRecount']>} */
export const updatePublicHoliday = (api, { id, preview, date, name }) =>
  api.put(`/public-holidays/${id}`, { date, name }, { params: { preview } });

/** @returns {Promise<Schemas['LeaveRecount']>} */
export const deletePublicHoliday = (api, { id, preview }) =>
  api.delete(`/public-holidays/${id}`, { params: { preview } });
