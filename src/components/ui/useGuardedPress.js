// Ignores further presses while `isBusy`, or until the promise that `onPress` returned settles.
import { useRef } from 'react';

export const useGuardedPress = (onPress, isBusy) => {
  const isPendingRef = useRef(false);
  return async () => {
    if (isBusy || isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (!result?.then) {
      return;
    }
    isPendingRef.current = true;
    try {
      await result;
    } finally {
      isPendingRef.current = false;
    }
  };
};
