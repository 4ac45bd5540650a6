// The height of the focused screen's pinned footer, which toasts appear above.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId, useState, useSyncExternalStore } from 'react';

const heightsByFooterId = new Map();
const listeners = new Set();

const subscribe = listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

const notifyListeners = () => listeners.forEach(listener => listener());

const getFooterHeight = () => Math.max(0, ...heightsByFooterId.values());

/** Returns 0 on a screen without a footer. */
export const useFooterHeight = () => useSyncExternalStore(subscribe, getFooterHeight);

/** Returns the `onLayout` handler that publishes a footer's height while its screen is focused. */
export const useFooterLayoutHandler = () => {
  const footerId = useId();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      heightsByFooterId.set(footerId, height);
      notifyListeners();
      return () => {
        heightsByFooterId.delete(footerId);
        notifyListeners();
      };
    }, [footerId, height]),
  );
  return event => setHeight(event.nativeEvent.layout.height);
};
