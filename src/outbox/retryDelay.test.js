import { calculateRetryDelayMs } from './retryDelay';

describe('calculateRetryDelayMs', () => {
  it.each([
    [1, 1_000],
    [2, 2_000],
    [4, 8_000],
    [5, 15_000],
    [2_000, 15_000],
  ])('after %i failed attempts is at most %i ms', (attemptCount, expectedMs) => {
    expect(calculateRetryDelayMs(attemptCount, 1)).toBe(expectedMs);
  });

  it('is at least half of the maximum', () => {
    expect(calculateRetryDelayMs(4, 0)).toBe(4_000);
  });
});
