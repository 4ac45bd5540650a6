// Onboarding operations: checklists, their tasks and templates.

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['OnboardingChecklist']>} */
export const listOnboardingTasks = api => api.get('/onboarding-tasks');

/** @returns {Promise<Schemas['OnboardingTaskDetail']>} */
export const getOnboardingTask = (api, id) => api.get(`/onboarding-tasks/${id}`);

/** @param {Schemas['OnboardingCompletion']} completion */
export const completeOnboardingTask = (api, id, completion) =>
  api.post(`/onboarding-tasks/${id}/complete`, completion);

export const sendBackOnboardingTask = (api, id, reason) =>
  api.post(`/onboarding-tasks/${id}/send-back`, { reason });

export const deleteOnboardingTask = (api, id) => api.delete(`/onboarding-tasks/${id}`);

/** @returns {Promise<Schemas['OnboardingProgressList']>} */
export const listOnboardingChecklists = (api, params) =>
  api.get('/onboarding-checklists', { params });

/** @returns {Promise<Schemas['OnboardingChecklist']>} */
export const getOnboardingChecklist = (api, employeeId) =>
  api.get(`/onboarding-checklists/${employeeId}`);

/** @returns {Promise<Schemas['OnboardingTemplateList']>} */
export const listOnboardingTemplates = api => api.get('/onboarding-templates');

/** @returns {Promise<Schemas['OnboardingTemplate']>} */
export const getOnboardingTemplate = (api, id) => api.get(`/onboarding-templates/${id}`);

/** @param {Schemas['OnboardingTemplateInput']} template */
export const createOnboardingTemplate = (api, template) =>
  api.post('/onboarding-templates', template);

/** @param {Schemas['OnboardingTemplateInput']} template */
export const updateOnboardingTemplate = (api, id, template) =>
  api.put(`/onboarding-templates/${id}`, template);

export const deleteOnboardingTemplate = (api, id) => api.delete(`/onboarding-templates/${id}`);

export const assignOnboardingTemplate = (api, id, employeeId) =>
  api.post(`/onboarding-templates/${id}/assign`, { employeeId });
