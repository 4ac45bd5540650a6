// The company's set-up, modules, branding, settings and audit log.

export const getSetupStatus = api => api.get('/setup');

export const listHolidayRegions = (api, params) => api.get('/holiday-regions', { params });

export const requestCompanySetup = (api, setup) => api.post('/setup', setup);

export const confirmCompanySetup = (api, confirmation) => api.post('/setup/confirm', confirmation);

export const hideSetupChecklist = api => api.delete('/company/setup-checklist');

export const setModuleEnabled = (api, module, isEnabled) =>
  api.put(`/company/modules/${module}`, { isEnabled });

/** @returns {Promise<import('./api').components['schemas']['Branding']>} */
export const getBranding = api => api.get('/company/branding');

export const updateBranding = (api, branding) => api.put('/company/branding', branding);

export const getLogoData = (api, logoUrl) => api.get(`${logoUrl}/data`);

/** @returns {Promise<import('./api').components['schemas']['CompanySettings']>} */
export const getCompanySettings = api => api.get('/company/settings');

export const updateCompanySettings = (api, settings) => api.put('/company/settings', settings);

export const listTimeZones = api => api.get('/time-zones');

/** @returns {Promise<import('./api').components['schemas']['AuditEntryList']>} */
export const listAuditEntries = (api, params) => api.get('/audit-entries', { params });
