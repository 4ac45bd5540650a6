import fc from 'fast-check';
import cases from '../../server/internal/leave/testdata/leave-days.json';
import { addDays } from './dates';
import { countLeaveDays, getLeaveYearStart, validateLeaveDates } from './leaveDays';

const PROPERTY_OPTIONS = { seed: 20270607, numRuns: 200 };

describe('cases shared with the server', () => {
  it.each(cases.filter(testCase => !testCase.expectedError))('counts $name', testCase => {
    expect([validateLeaveDates(testCase), countLeaveDays(testCase)]).toEqual([
      null,
      testCase.expectedDays,
    ]);
  });

  it.each(cases.filter(testCase => testCase.expectedError))('refuses $name', testCase => {
    expect(validateLeaveDates(testCase)).toBe(testCase.expectedError);
  });
});

describe('countLeaveDays', () => {
  const dateArbitrary = fc
    .integer({ min: 0, max: 730 })
    .map(dayOffset => addDays('2027-01-01', dayOffset));
  const scheduleArbitrary = fc.record({
    workingDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    publicHolidays: fc.array(dateArbitrary, { maxLength: 60 }),
  });

  it('gives the same total when a period is split at noon', () => {
    fc.assert(
      fc.property(
        scheduleArbitrary,
        dateArbitrary,
        fc.nat(40),
        fc.nat(40),
        (schedule, splitDate, daysBefore, daysAfter) => {
          const startDate = addDays(splitDate, -daysBefore);
          const endDate = addDays(splitDate, daysAfter);
          const firstPart = countLeaveDays({
            ...schedule,
            startDate,
            endDate: splitDate,
            halfEnd: true,
          });
          const secondPart = countLeaveDays({
            ...schedule,
            startDate: splitDate,
            endDate,
            halfStart: true,
          });

          expect(firstPart + secondPart).toBe(countLeaveDays({ ...schedule, startDate, endDate }));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('counts each working day once in any seven days without a public holiday', () => {
    fc.assert(
      fc.property(scheduleArbitrary, dateArbitrary, ({ workingDays }, startDate) => {
        const request = {
          startDate,
          endDate: addDays(startDate, 6),
          workingDays,
          publicHolidays: [],
        };

        expect(countLeaveDays(request)).toBe(workingDays.length);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getLeaveYearStart', () => {
  it.each([
    ['2027-03-31', 4, '2026-04-01'],
    ['2027-04-01', 4, '2027-04-01'],
    ['2027-12-31', 1, '2027-01-01'],
  ])('charges %s with start month %i to %s', (date, leaveYearStartMonth, expected) => {
    expect(getLeaveYearStart(date, leaveYearStartMonth)).toBe(expected);
  });
});
