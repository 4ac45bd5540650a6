// Operations on sickness, unpaid leave and parental leave.

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AbsenceList']>} */
export const listAbsences = (api, params) => api.get('/absences', { params });

/** @returns {Promise<Schemas['AbsenceDetail']>} */
export const getAbsence = (api, id) => api.get(`/absences/${id}`);

/** @param {Schemas['NewAbsence']} absence */
export const createAbsence = (api, absence) => api.post('/absences', absence);

/** @param {Schemas['SicknessDates']} dates */
export const updateSickness = (api, id, dates) => api.put(`/absences/${id}`, dates);

export const withdrawAbsence = (api, id) => api.post(`/absences/${id}/withdraw`);

/** @param {Schemas['SicknessReview']} review */
export const reviewSickness = (api, id, review) => api.post(`/absences/${id}/review`, review);
