/** @jest-environment ./src/testing/timeZoneEnvironment.js */
import cases from '../../server/internal/leave/testdata/leave-days.json';
import { countLeaveDays } from './leaveDays';

const daylightSavingCases = cases.filter(testCase => testCase.name.startsWith('dst_'));

describe.each([
  ['Europe/London', -60],
  ['America/New_York', 240],
  ['America/Santiago', 240],
])('on a device in %s', (timeZone, julyOffsetMinutes) => {
  beforeAll(() => global.setTimeZone(timeZone));

  it('runs with the offset of that zone', () => {
    expect(new Date('2027-07-01T12:00:00Z').getTimezoneOffset()).toBe(julyOffsetMinutes);
  });

  it.each(daylightSavingCases)('counts $name', testCase => {
    expect(countLeaveDays(testCase)).toBe(testCase.expectedDays);
  });
});
