import { EMPTY_PERIOD, selectDate, setEndDate, setStartDate } from './leaveForm';

const buildPeriod = (startDate, endDate = startDate) => ({ ...EMPTY_PERIOD, startDate, endDate });
const MONDAY = buildPeriod('2027-06-07');
const WEEK = buildPeriod('2027-06-07', '2027-06-11');

describe('selectDate', () => {
  it.each([
    ['selects one day on the first tap', EMPTY_PERIOD, '2027-06-07', MONDAY],
    ['extends one day to a later day', MONDAY, '2027-06-11', WEEK],
    ['starts again on an earlier day', MONDAY, '2027-06-01', buildPeriod('2027-06-01')],
    ['starts again after a complete range', WEEK, '2027-06-14', buildPeriod('2027-06-14')],
    ['clears one day that is tapped again', MONDAY, '2027-06-07', EMPTY_PERIOD],
    [
      'drops a morning when the day becomes a range',
      { ...MONDAY, halfEnd: true },
      '2027-06-11',
      WEEK,
    ],
  ])('%s', (_name, period, date, expected) => {
    expect(selectDate(period, date)).toEqual(expected);
  });
});

describe('setStartDate', () => {
  it('keeps a later endDate', () => {
    expect(setStartDate(WEEK, '2027-06-09')).toEqual(buildPeriod('2027-06-09', '2027-06-11'));
  });

  it('moves an earlier endDate', () => {
    expect(setStartDate(WEEK, '2027-06-14')).toEqual(buildPeriod('2027-06-14'));
  });
});

describe('setEndDate', () => {
  it('keeps an earlier startDate', () => {
    expect(setEndDate(MONDAY, '2027-06-11')).toEqual(WEEK);
  });

  it('fills an empty startDate', () => {
    expect(setEndDate(EMPTY_PERIOD, '2027-06-07')).toEqual(MONDAY);
  });
});
