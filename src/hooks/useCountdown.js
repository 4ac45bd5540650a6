// Counts down to a time. It reads the clock on each tick, because timers stop in the background.
import { useEffect, useReducer } from 'react';

/** Returns the whole seconds until `endTime`, in epoch milliseconds, or 0 once it has passed. */
export const useCountdown = (endTime = 0) => {
  const [, rerender] = useReducer(tickCount => tickCount + 1, 0);
  const secondsLeft = Math.max(0, Math.ceil((endTime - Date.now()) / 1000));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    const timerId = isRunning ? setInterval(rerender, 1000) : undefined;
    return () => clearInterval(timerId);
  }, [isRunning]);

  return secondsLeft;
};
