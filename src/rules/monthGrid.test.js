import { buildMonthWeeks } from './monthGrid';

describe('buildMonthWeeks', () => {
  it('puts a first day that is a Sunday in the last column', () => {
    expect(buildMonthWeeks('2027-08')[0]).toEqual([
      null,
      null,
      null,
      null,
      null,
      null,
      '2027-08-01',
    ]);
  });

  it('has no empty row for a month of exactly four weeks', () => {
    expect(buildMonthWeeks('2027-02')).toHaveLength(4);
  });

  it('includes the leap day', () => {
    expect(buildMonthWeeks('2028-02').flat()).toContain('2028-02-29');
  });
});
