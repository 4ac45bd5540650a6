// One attempt to deliver an outbox item, and what its result does to the stored item.
import uuid from 'react-native-uuid';

import { ApiError } from '../services/ApiError';

const isTransient = error => error.isConnectionError || error.status >= 500;

const toStoredError = error =>
  error instanceof ApiError
    ? { code: error.code, fields: error.fields, params: error.params }
    : { code: 'unknown' };

/**
 * Returns a function that attempts an item and resolves to one of:
 * `{ status: 'sent', result }`, `{ status: 'refused', error }`, `{ status: 'waiting' }` (retry
 * with back-off) and `{ status: 'paused' }` (retry after the next sign-in).
 */
export const createItemAttempt = ({
  api,
  kinds,
  store,
  files,
  deletePhoto,
  onProgress,
  onSent,
  onError,
}) => {
  /** Resolves to false, and changes nothing, if the item was edited or discarded meanwhile. */
  const settleItem = async (item, update) => {
    const isUnchanged = current => current?.revision === item.revision;
    const previous = await store.updateRecord(item.id, current =>
      isUnchanged(current) ? update(current) : current,
    );
    return isUnchanged(previous);
  };

  const handleSuccess = async (item, result) => {
    onSent(item);
    if (!(await settleItem(item, () => undefined))) {
      return { status: 'waiting' };
    }
    await deletePhoto(item);
    return { status: 'sent', result };
  };

  const handleFailure = async (item, error) => {
    onError(error);
    if (error.status === 401) {
      return { status: 'paused' };
    }
    if (isTransient(error)) {
      return { status: 'waiting' };
    }
    // The earlier version owns the clientId, so sending this one again needs a new one.
    const isSuperseded = error.code === 'already_sent';
    if (isSuperseded) {
      onSent(item);
    }
    const isSettled = await settleItem(item, current => ({
      ...current,
      ...(isSuperseded && { clientId: uuid.v4(), isEditedAfterAttempt: false }),
      attempts: 0,
      error: toStoredError(error),
    }));
    return isSettled ? { status: 'refused', error } : { status: 'waiting' };
  };

  const sendRequest = async item =>
    kinds[item.kind].send(api, {
      ...item,
      photoUri: item.photoName && files.getDocumentUri(item.photoName),
      onProgress: (sentBytes, totalBytes) => onProgress(item.id, sentBytes / totalBytes),
    });

  return async ({ id }) => {
    try {
      // Counted before the request, because the app can be killed while the server commits it.
      const item = await store.updateRecord(
        id,
        current => current && { ...current, attempts: current.attempts + 1 },
      );
      return item
        ? await sendRequest(item).then(
            result => handleSuccess(item, result),
            error => handleFailure(item, error),
          )
        : { status: 'waiting' };
    } catch (storageError) {
      onError(storageError);
      return { status: 'waiting' };
    } finally {
      onProgress(id, undefined);
    }
  };
};
