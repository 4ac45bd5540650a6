// The signed-in employee's outbox. An item with `error` was refused and waits for an edit.
import { useMemo, useSyncExternalStore } from 'react';

import { useSession } from '../context/SessionContext';
import { isUserInput } from '../outbox/kinds';

/** Returns `{ submitItem({ kind, payload, photoUri, editedItem }), discardItem(id) }`. */
export const useOutbox = () => useSession().outbox;

/** Returns the items of `kind`, or all that the user entered, oldest first. */
export const useOutboxItems = kind => {
  const { subscribe, getItems } = useOutbox();
  const items = useSyncExternalStore(subscribe, getItems);
  return useMemo(
    () => items.filter(item => (kind ? item.kind === kind : isUserInput(item))),
    [items, kind],
  );
};

/** Returns the fraction of the item's photo that is uploaded, or undefined between attempts. */
export const useUploadProgress = id => {
  const { subscribeToProgress, getProgress } = useOutbox();
  return useSyncExternalStore(subscribeToProgress, () => getProgress(id));
};

/** Returns the item as it was when the screen opened, so that its form outlives its delivery. */
export const useEditedItem = id => {
  const { getItems } = useOutbox();
  return useMemo(() => getItems().find(item => item.id === id), [getItems, id]);
};
