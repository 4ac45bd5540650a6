// The `pdf-link` operation, which several resources have.

/**
 * @param {string} path Such as `/payslips/{id}/pdf-link`.
 * @returns {Promise<import('./api').components['schemas']['PdfLink']>}
 */
export const getPdfLink = (api, path) => api.get(path);
