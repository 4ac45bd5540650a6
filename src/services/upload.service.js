// Image uploads.

/**
 * Stores the image at `uri`, and resolves to `{ id }` for the request that attaches it.
 * @returns {Promise<import('./api').components['schemas']['Upload']>}
 */
export const uploadImage = (api, { purpose, uri, type = 'image/jpeg', onProgress }) =>
  api.upload(`/uploads?purpose=${purpose}`, {
    files: [{ fieldName: 'file', uri, type }],
    onProgress,
  });
