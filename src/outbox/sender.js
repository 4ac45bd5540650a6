// Decides when each waiting item is attempted. Every item has its own request and retry timer,
// so a failing one never blocks another.
import { calculateRetryDelayMs } from './retryDelay';

/**
 * @param {object} dependencies
 * @param {object} dependencies.store The record store of outbox items.
 * @param {(item: object) => Promise<{status: string}>} dependencies.attemptItem Never rejects.
 * @param {() => boolean} dependencies.isOnline
 */
export const createSender = ({ store, attemptItem, isOnline }) => {
  const pendingAttempts = new Map();
  const retryTimers = new Map();
  let isRunning = false;

  const scheduleRetry = id => {
    const item = store.getRecord(id);
    if (isRunning && item) {
      const delayMs = calculateRetryDelayMs(item.attempts);
      retryTimers.set(id, setTimeout(sendItem, delayMs, id));
    }
  };

  const runAttempt = async item => {
    const outcome = await attemptItem(item);
    pendingAttempts.delete(item.id);
    if (outcome.status === 'waiting') {
      scheduleRetry(item.id);
    }
    return outcome;
  };

  /** Attempts the item now, or joins its pending attempt, and resolves to the outcome. */
  const sendItem = async id => {
    clearTimeout(retryTimers.get(id));
    retryTimers.delete(id);
    const item = store.getRecord(id);
    if (!isRunning || !isOnline() || !item || item.error) {
      return { status: 'waiting' };
    }
    if (!pendingAttempts.has(id)) {
      pendingAttempts.set(id, runAttempt(item));
    }
    return pendingAttempts.get(id);
  };

  const sendAllItems = () => store.getRecords().forEach(item => sendItem(item.id));

  return {
    sendItem,
    sendAllItems,

    start: () => {
      isRunning = true;
      sendAllItems();
    },

    stop: () => {
      isRunning = false;
      retryTimers.forEach(timerId => clearTimeout(timerId));
    },
  };
};
