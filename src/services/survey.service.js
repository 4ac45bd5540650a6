// The operations of openapi/survey.yaml.
/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SurveyList']>} */
export const listSurveys = (api, params) => api.get('/surveys', { params });

/** @returns {Promise<Schemas['SurveyList']>} */
export const listManagedSurveys = (api, params) => api.get('/managed-surveys', { params });

/** @returns {Promise<Schemas['Survey']>} */
export const getSurvey = (api, id) => api.get(`/surveys/${id}`);

/** @param {Schemas['SurveyInput']} survey */
export const createSurvey = (api, survey) => api.post('/surveys', survey);

/** @param {Schemas['SurveyInput']} survey */
export const updateSurvey = (api, id, survey) => api.put(`/surveys/${id}`, survey);

export const deleteSurvey = (api, id) => api.delete(`/surveys/${id}`);

export const closeSurvey = (api, id) => api.post(`/surveys/${id}/close`);

/** @param {Schemas['SurveyAnswer'][]} answers */
export const submitSurveyResponse = (api, id, answers) =>
  api.post(`/surveys/${id}/responses`, { answers });

/** @returns {Promise<Schemas['SurveyResults']>} */
export const getSurveyResults = (api, id) => api.get(`/surveys/${id}/results`);

/** @returns {Promise<Schemas['SurveyTextList']>} */
export const listSurveyTexts = (api, id, params) => api.get(`/surveys/${id}/texts`, { params });

/** @returns {Promise<Schemas['FileLink']>} */
export const exportSurveyResults = (api, id) => api.post(`/surveys/${id}/export`);
