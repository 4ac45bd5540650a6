import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from './useCountdown';

const renderCountdown = durationMs => {
  const endTime = Date.now() + durationMs;
  return renderHook(() => useCountdown(endTime)).result;
};

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

it('counts down each second', () => {
  const result = renderCountdown(900_000);

  act(() => jest.advanceTimersByTime(2000));

  expect(result.current).toBe(898);
});

it('includes time spent in the background', () => {
  const result = renderCountdown(900_000);
  jest.setSystemTime(Date.now() + 3_600_000);

  act(() => jest.advanceTimersByTime(1000));

  expect(result.current).toBe(0);
});
