// How outbox items relate to the server's records.

/**
 * Leaves out the items that are already among `records`, which happens when a response was lost.
 * An item edited since then stays, because the server has only its earlier version.
 */
export const omitDeliveredItems = (items, records) =>
  items.filter(
    item => item.isEditedAfterAttempt || !records.some(record => record.clientId === item.clientId),
  );
