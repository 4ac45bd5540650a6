// One employee's outbox and drafts. They outlive token expiry; only signing out deletes them.
import { outboxKinds } from '../outbox/kinds';
import { createOutbox } from '../outbox/outbox';
import { createRecordStore } from '../outbox/recordStore';
import { getIsOnline } from './deviceState';
import { invalidateTopics } from './queryClient';

export const createOfflineData = ({ platform, employeeId, api, queryClient, onError }) => {
  const outbox = createOutbox({
    platform,
    employeeId,
    api,
    kinds: outboxKinds,
    isOnline: getIsOnline,
    onSent: ({ kind }) => invalidateTopics(queryClient, outboxKinds[kind].topics),
    onError,
  });
  const drafts = createRecordStore({
    storage: platform.storage,
    keyPrefix: `draft:${employeeId}:`,
  });

  return {
    outbox,
    drafts,
    load: () => Promise.all([outbox.loadItems(), drafts.loadRecords()]),
    clear: () =>
      Promise.all([
        ...outbox.getItems().map(({ id }) => outbox.discardItem(id)),
        ...drafts.getRecords().map(({ id }) => drafts.updateRecord(id, () => undefined)),
      ]),
  };
};
