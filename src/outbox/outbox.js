// One employee's queue of writes that must reach the server exactly once. docs/offline.md
// describes the stored format.
import uuid from 'react-native-uuid';

import { ApiError } from '../services/ApiError';
import { createItemAttempt } from './attempt';
import { createRecordStore } from './recordStore';
import { createSender } from './sender';

// How long a form waits for the server's answer before it reports "Waiting to send".
export const SUBMIT_TIMEOUT_MS = 4_000;

const resolveWithin = (promise, timeoutMs, timeoutValue) =>
  new Promise(resolve => {
    const timerId = setTimeout(resolve, timeoutMs, timeoutValue);
    promise.then(resolve).finally(() => clearTimeout(timerId));
  });

const buildItem = (previous, { id, kind, payload, photoName }) => ({
  id,
  kind,
  payload,
  photoName,
  clientId: previous.clientId,
  createdAt: previous.createdAt ?? new Date().toISOString(),
  attempts: previous.attempts,
  revision: (previous.revision ?? 0) + 1,
  isEditedAfterAttempt: Boolean(previous.isEditedAfterAttempt) || previous.attempts > 0,
});

export const createOutbox = ({ employeeId, platform, isOnline, onError, ...attemptOptions }) => {
  const { storage, files } = platform;
  const store = createRecordStore({ storage, keyPrefix: `outbox:${employeeId}:` });
  const progressById = new Map();
  const progressListeners = new Set();

  const onProgress = (id, fraction) => {
    if (fraction === undefined) {
      progressById.delete(id);
    } else {
      progressById.set(id, fraction);
    }
    progressListeners.forEach(listener => listener());
  };

  const deletePhoto = async item => {
    if (item?.photoName) {
      await files.deleteDocument(item.photoName).catch(onError);
    }
  };

  const attemptItem = createItemAttempt({
    ...attemptOptions,
    store,
    files,
    deletePhoto,
    onProgress,
    onError,
  });
  const sender = createSender({ store, attemptItem, isOnline });

  const discardItem = async id => deletePhoto(await store.updateRecord(id, () => undefined));

  // A restored draft can name a photo that the system has deleted since.
  const copyPhoto = photoUri =>
    files.copyToDocuments(photoUri).catch(error => {
      onError(error);
      throw new ApiError({ code: 'file_unavailable' });
    });

  // The system can empty the cache directory at any time, so the item keeps its own copy.
  const storePhoto = async (photoUri, item) => {
    const isStored = item?.photoName && photoUri === files.getDocumentUri(item.photoName);
    return isStored ? item.photoName : photoUri && copyPhoto(photoUri);
  };

  /**
   * Stores a new item, or replaces `editedItem`, and attempts it. Resolves to
   * `{ isSent: true, result }`, or to `{ isSent: false }` if the item is still waiting. Rejects
   * with the server's refusal; a new item is then removed, since its form still has the values.
   */
  const submitItem = async ({ kind, payload, photoUri, editedItem }) => {
    const id = editedItem?.id ?? uuid.v4();
    const photoName = await storePhoto(photoUri, editedItem);
    // An edited item that is no longer stored was sent while its form was open.
    const base = editedItem ? { ...editedItem, attempts: 1 } : { clientId: id, attempts: 0 };
    const previous = await store.updateRecord(id, (current = base) =>
      buildItem(current, { id, kind, payload, photoName }),
    );
    if (previous?.photoName !== photoName) {
      await deletePhoto(previous);
    }

    const { status, result, error } = await resolveWithin(
      sender.sendItem(id),
      SUBMIT_TIMEOUT_MS,
      {},
    );
    if (status === 'refused') {
      if (!editedItem) {
        await discardItem(id);
      }
      throw error;
    }
    return { isSent: status === 'sent', result };
  };

  return {
    loadItems: store.loadRecords,
    getItems: store.getRecords,
    subscribe: store.subscribe,
    getProgress: id => progressById.get(id),
    subscribeToProgress: listener => {
      progressListeners.add(listener);
      return () => progressListeners.delete(listener);
    },
    start: sender.start,
    stop: sender.stop,
    sendAllItems: sender.sendAllItems,
    submitItem,
    discardItem,
  };
};
