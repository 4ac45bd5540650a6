// The company's modules, branding and settings.

export const setModuleEnabled = (api, module, isEnabled) =>
  api.put(`/company/modules/${module}`, { isEnabled });
