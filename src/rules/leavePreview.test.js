import { buildLeaveBalance, buildLeavePlanner } from '../testing/leaveBuilders';
import { doPeriodsOverlap, getInitialDate, previewLeaveRequest } from './leavePreview';

const WEEK = { startDate: '2027-06-07', endDate: '2027-06-11' };
const MONDAY = { startDate: '2027-06-07', endDate: '2027-06-07' };
const MORNING = { ...MONDAY, halfEnd: true };
const AFTERNOON = { ...MONDAY, halfStart: true };

describe('doPeriodsOverlap', () => {
  it.each([
    ['a morning and an afternoon', MORNING, AFTERNOON, false],
    ['an afternoon and a morning', AFTERNOON, MORNING, false],
    ['two mornings', MORNING, MORNING, true],
    ['a morning and the whole day', MORNING, MONDAY, true],
    ['a morning and a week that starts at noon', MORNING, { ...WEEK, halfStart: true }, false],
    ['consecutive days', MONDAY, { startDate: '2027-06-08', endDate: '2027-06-08' }, false],
  ])('compares %s', (_name, first, second, expected) => {
    expect(doPeriodsOverlap(first, second)).toBe(expected);
  });
});

describe('getInitialDate', () => {
  it('is the first day of an employment that has not started', () => {
    expect(getInitialDate(buildLeavePlanner({ employmentStartDate: '2027-03-01' }))).toBe(
      '2027-03-01',
    );
  });
});

describe('previewLeaveRequest', () => {
  const buildPlannerWithDaysLeft = remainingDays =>
    buildLeavePlanner({
      balances: [
        buildLeaveBalance({ remainingDays }),
        buildLeaveBalance({ yearStart: '2028-01-01', yearEnd: '2028-12-31', remainingDays: 25 }),
      ],
    });

  it('accepts a request that uses exactly the days left', () => {
    expect(previewLeaveRequest(WEEK, buildPlannerWithDaysLeft(5))).toMatchObject({
      days: 5,
      remainingDays: 0,
      errorCode: null,
    });
  });

  it('refuses a request half a day over the allowance', () => {
    expect(previewLeaveRequest(WEEK, buildPlannerWithDaysLeft(4.5)).errorCode).toBe(
      'insufficient_allowance',
    );
  });

  it('charges next year when this year has no days left', () => {
    const period = { startDate: '2028-02-07', endDate: '2028-02-11' };

    expect(previewLeaveRequest(period, buildPlannerWithDaysLeft(0))).toMatchObject({
      balance: { yearStart: '2028-01-01' },
      remainingDays: 20,
      errorCode: null,
    });
  });

  it('names the boundary of a crossed leave year', () => {
    expect(
      previewLeaveRequest({ startDate: '2027-12-30', endDate: '2028-01-04' }, buildLeavePlanner()),
    ).toEqual({
      errorCode: 'crosses_leave_year',
      boundaryDate: '2028-01-01',
    });
  });

  it('refuses an overlap with an existing request', () => {
    expect(previewLeaveRequest(WEEK, buildLeavePlanner({ requests: [MONDAY] })).errorCode).toBe(
      'leave_overlap',
    );
  });

  it.each([{ employmentStartDate: '2027-06-08' }, { employmentEndDate: '2027-06-10' }])(
    'refuses dates outside %j',
    employment => {
      expect(previewLeaveRequest(WEEK, buildLeavePlanner(employment)).errorCode).toBe(
        'outside_employment',
      );
    },
  );
});
