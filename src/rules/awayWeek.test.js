import { buildAwayRows, listWeekDates } from './awayWeek';

const WEDNESDAY = '2027-01-13';

const buildPeriod = (startDate, endDate, overrides) => ({
  employee: { id: 'aisha' },
  startDate,
  endDate,
  returnDate: '2027-01-18',
  ...overrides,
});

it.each([
  ['2027-01-11', '2027-01-15', { status: 'backOn', date: '2027-01-18' }],
  ['2027-01-14', '2027-01-15', { status: 'from', date: '2027-01-14' }],
  ['2027-01-15', '2027-01-15', { status: 'onlyOn', date: '2027-01-15' }],
  ['2027-01-08', '2027-01-12', { status: 'wasAway', date: '2027-01-12' }],
])('describes %s to %s on Wednesday as %j', (startDate, endDate, expected) => {
  expect(buildAwayRows([buildPeriod(startDate, endDate)], WEDNESDAY)).toMatchObject([expected]);
});

it('describes a morning off as back today', () => {
  const period = buildPeriod(WEDNESDAY, WEDNESDAY, { returnDate: WEDNESDAY });

  expect(buildAwayRows([period], WEDNESDAY)[0].status).toBe('backToday');
});

it('merges the periods of one employee into one row', () => {
  const periods = [
    buildPeriod('2027-01-15', '2027-01-15'),
    buildPeriod('2027-01-08', '2027-01-11'),
  ];

  expect(buildAwayRows(periods, WEDNESDAY)).toMatchObject([
    { status: 'onlyOn', awayDates: ['2027-01-11', '2027-01-15'] },
  ]);
});

it('sorts a current absence before a finished one', () => {
  const periods = [
    buildPeriod('2027-01-11', '2027-01-11'),
    buildPeriod('2027-01-12', '2027-01-15', { employee: { id: 'jonas' } }),
  ];

  expect(buildAwayRows(periods, WEDNESDAY).map(row => row.employee.id)).toEqual(['jonas', 'aisha']);
});

it('omits the weekend when every period has a weekday', () => {
  expect(listWeekDates([buildPeriod('2027-01-15', '2027-01-19')], WEDNESDAY)).toHaveLength(5);
});

it('includes the weekend when a period lies only on it', () => {
  expect(listWeekDates([buildPeriod('2027-01-16', '2027-01-16')], WEDNESDAY)).toHaveLength(7);
});
