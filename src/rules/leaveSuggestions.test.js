import { buildLeaveBalance, buildLeavePlanner } from '../testing/leaveBuilders';
import { suggestLeave } from './leaveSuggestions';

const EASTER = [
  { date: '2027-03-26', name: 'Good Friday' },
  { date: '2027-03-29', name: 'Easter Monday' },
];

const listSuggestions = overrides =>
  suggestLeave(buildLeavePlanner({ publicHolidays: EASTER, ...overrides })).map(
    ({ period, days, daysOff }) => `${period.startDate} ${period.endDate} ${days}/${daysOff}`,
  );

describe('suggestLeave', () => {
  it('suggests 4 days for 10 off at Easter', () => {
    expect(suggestLeave(buildLeavePlanner({ publicHolidays: EASTER }))).toEqual([
      {
        period: {
          startDate: '2027-03-22',
          endDate: '2027-03-25',
          halfStart: false,
          halfEnd: false,
        },
        timeOff: { startDate: '2027-03-20', endDate: '2027-03-29' },
        days: 4,
        daysOff: 10,
        holidayName: 'Good Friday',
      },
    ]);
  });

  it('suggests the Friday after a Thursday holiday', () => {
    const publicHolidays = [{ date: '2027-05-06', name: 'Ascension Day' }];

    expect(listSuggestions({ publicHolidays })).toEqual(['2027-05-07 2027-05-07 1/4']);
  });

  it('lists the earliest first, whatever its ratio', () => {
    const publicHolidays = [...EASTER, { date: '2027-05-06', name: 'Ascension Day' }];

    expect(listSuggestions({ publicHolidays })).toEqual([
      '2027-03-22 2027-03-25 4/10',
      '2027-05-07 2027-05-07 1/4',
    ]);
  });

  it('avoids an existing request', () => {
    const requests = [{ startDate: '2027-03-23', endDate: '2027-03-23', halfEnd: true }];

    expect(listSuggestions({ requests })).toEqual(['2027-03-30 2027-04-02 4/10']);
  });

  it('suggests nothing that exceeds the balance', () => {
    expect(listSuggestions({ balances: [buildLeaveBalance({ remainingDays: 3.5 })] })).toEqual([]);
  });

  it('counts only the working days of a part-time employee', () => {
    expect(listSuggestions({ workingDays: [1, 2, 3] })).toEqual(['2027-03-30 2027-03-31 2/11']);
  });

  it('ignores a public holiday on a non-working day', () => {
    expect(listSuggestions({ workingDays: [2, 3, 4] })).toEqual([]);
  });

  it('suggests nothing in the past', () => {
    expect(listSuggestions({ today: '2027-04-02' })).toEqual([]);
  });

  it('suggests nothing after the employment ends', () => {
    expect(listSuggestions({ employmentEndDate: '2027-03-19' })).toEqual([]);
  });

  it('counts days off in the next leave year without booking into it', () => {
    const publicHolidays = ['2027-12-27', '2027-12-28', '2028-01-03'].map(date => ({
      date,
      name: 'Bank holiday',
    }));
    const balances = [
      buildLeaveBalance(),
      buildLeaveBalance({ yearStart: '2028-01-01', yearEnd: '2028-12-31' }),
    ];

    expect(listSuggestions({ publicHolidays, balances })).toEqual(['2027-12-29 2027-12-31 3/10']);
  });
});
