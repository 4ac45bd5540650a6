// Keeps the event stream open, and reports which query topics are out of date.
import { calculateRetryDelayMs } from '../outbox/retryDelay';
import { openEventStream } from '../services/eventStream';

export const ALL_TOPICS = 'all';
// Events that arrive within this time, such as those of a bulk approval, cause one refetch.
const BATCH_DELAY_MS = 50;

/** @param {{api: object, onChange: (topics: string[]) => void}} options */
export const createLiveConnection = ({ api, onChange }) => {
  const changedTopics = new Set();
  // Identifies the current connection, so that a late callback of an earlier one does nothing.
  let connection = null;
  let failureCount = 0;
  let hasMissedEvents = false;
  let batch = null;

  const flushTopics = () => {
    const topics = [...changedTopics];
    changedTopics.clear();
    batch = null;
    onChange(topics);
  };

  const queueTopic = (topic, delayMs) => {
    changedTopics.add(topic);
    const dueAt = Date.now() + delayMs;
    if (!batch || dueAt < batch.dueAt) {
      clearTimeout(batch?.timerId);
      batch = { dueAt, timerId: setTimeout(flushTopics, delayMs) };
    }
  };

  // A company-wide event sets `spreadMs`, so that thousands of phones do not refetch at once.
  const handleEvent = ({ topic, spreadMs = 0 }) => {
    if (topic !== 'ready') {
      queueTopic(topic, BATCH_DELAY_MS + Math.random() * spreadMs);
      return;
    }
    failureCount = 0;
    if (hasMissedEvents) {
      queueTopic(ALL_TOPICS, BATCH_DELAY_MS);
    }
  };

  const handleClose = async ({ expiredToken }) => {
    const closedConnection = connection;
    hasMissedEvents = true;
    failureCount += 1;
    if (expiredToken) {
      // A refused refresh ends the session, which stops this connection; others are retried.
      await api.refreshAccessToken(expiredToken).catch(() => {});
    }
    if (connection === closedConnection) {
      const timerId = setTimeout(connect, calculateRetryDelayMs(failureCount));
      connection = { close: () => clearTimeout(timerId) };
    }
  };

  const connect = () => {
    connection = { close: openEventStream(api, { onEvent: handleEvent, onClose: handleClose }) };
  };

  return {
    start: () => {
      if (connection) {
        return;
      }
      connect();
      // TanStack Query refetches now too. Waiting for `ready` would repeat its requests.
      if (hasMissedEvents) {
        hasMissedEvents = false;
        onChange([ALL_TOPICS]);
      }
    },

    stop: () => {
      connection?.close();
      connection = null;
      clearTimeout(batch?.timerId);
      batch = null;
      failureCount = 0;
      hasMissedEvents = true;
    },
  };
};
