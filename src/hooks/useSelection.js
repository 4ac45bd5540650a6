// The ticked items of a list. An item that leaves the list, or whose key changes, is unticked.
import { useCallback, useState } from 'react';

/** `toggleItem` keeps its identity while `getKey` does, so that memoised rows can take it. */
export const useSelection = (items, getKey) => {
  const [keys, setKeys] = useState(() => new Set());
  const isSelected = item => keys.has(getKey(item));
  const selectedItems = items.filter(isSelected);
  const areAllSelected = items.length > 0 && selectedItems.length === items.length;

  const toggleItem = useCallback(
    item =>
      setKeys(current => {
        const next = new Set(current);
        return next.delete(getKey(item)) ? next : next.add(getKey(item));
      }),
    [getKey],
  );

  return {
    selectedItems,
    areAllSelected,
    isSelected,
    toggleItem,
    toggleAll: () => setKeys(new Set(areAllSelected ? [] : items.map(getKey))),
    clearSelection: () => setKeys(new Set()),
  };
};
