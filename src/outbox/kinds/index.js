// What can be queued. A kind has its `module`, the query `topics` that a delivery changes, the
// `editRoute` that opens an item from the parameter `outboxId`, and
// `send(api, { payload, clientId, revision, isEditedAfterAttempt, photoUri, onProgress })`, which must
// be safe to repeat. If `isEditedAfterAttempt`, the server may answer with an earlier version: `send`
// then applies the edit or throws `already_sent`.
import { expenseKind } from './expense';
import { leaveKind } from './leave';
import { announcementReadKind, notificationReadKind } from './readMarks';
import { surveyKind } from './survey';

export const outboxKinds = {
  leave: leaveKind,
  survey: surveyKind,
  expense: expenseKind,
  announcementRead: announcementReadKind,
  notificationRead: notificationReadKind,
};

/** An item whose kind has no `editRoute` holds nothing that the user entered, and is never shown. */
export const isUserInput = item => Boolean(outboxKinds[item.kind].editRoute);
