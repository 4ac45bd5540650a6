// What can be queued. A kind has the query `topics` that a delivery changes, and
// `send(api, { payload, clientId, isEditedAfterAttempt, photoUri, onProgress })`, which must be
// safe to repeat. If `isEditedAfterAttempt`, the server may answer with an earlier version: `send`
// then applies the edit or throws `already_sent`.
import { leaveKind } from './leave';

export const outboxKinds = {
  leave: leaveKind,
};
