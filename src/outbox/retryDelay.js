// The back-off of the outbox and of the live connection.

const FIRST_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 15_000;

/**
 * Doubles with each failed attempt, up to the cap. The upper half is random, so that phones which
 * lost the same server do not return to it at the same moment.
 */
export const calculateRetryDelayMs = (attemptCount, randomFraction = Math.random()) => {
  const ceilingMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_DELAY_MS * 2 ** (attemptCount - 1));
  return Math.round((ceilingMs * (1 + randomFraction)) / 2);
};
