// A persistent list of `{ id, createdAt, ... }` records, used for outbox items and for drafts.
// Each record has its own storage key, so a failed write cannot damage another record.

/** @param {{storage: object, keyPrefix: string}} options */
export const createRecordStore = ({ storage, keyPrefix }) => {
  const listeners = new Set();
  let records = [];
  let lastOperation = Promise.resolve();

  const getRecord = id => records.find(record => record.id === id);
  const omitRecord = id => records.filter(record => record.id !== id);

  const publishRecords = nextRecords => {
    records = nextRecords.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
    listeners.forEach(listener => listener());
  };

  // Operations run in call order, so each one reads what the previous one wrote.
  const enqueueOperation = operation => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  };

  return {
    getRecords: () => records,
    getRecord,

    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    loadRecords: () =>
      enqueueOperation(async () => {
        const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
        const values = await Promise.all(keys.map(key => storage.getItem(key)));
        publishRecords(values.map(value => JSON.parse(value)));
      }),

    /**
     * Replaces the record with `update(previous)`; an undefined result deletes it. Subscribers see
     * the change only after storage has it. Resolves to the previous record.
     */
    updateRecord: (id, update) =>
      enqueueOperation(async () => {
        const previous = getRecord(id);
        const next = update(previous);
        if (next === previous) {
          return previous;
        }
        if (next) {
          await storage.setItem(keyPrefix + id, JSON.stringify(next));
          publishRecords([...omitRecord(id), next]);
        } else {
          await storage.removeItem(keyPrefix + id);
          publishRecords(omitRecord(id));
        }
        return previous;
      }),
  };
};
