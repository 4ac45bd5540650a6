import { buildLeaveRequest } from '../testing/leaveBuilders';
import { canCancelLeave, groupLeaveRequests } from './leaveStatus';

const TODAY = '2027-01-11';
const buildOneDayRequest = (status, date) =>
  buildLeaveRequest({ status, startDate: date, endDate: date });

describe('canCancelLeave', () => {
  it.each([
    ['pending', '2027-01-04', true],
    ['approved', '2027-01-12', true],
    ['approved', TODAY, false],
    ['rejected', '2027-01-12', false],
  ])('%s from %s is %s', (status, date, expected) => {
    expect(canCancelLeave(buildOneDayRequest(status, date), TODAY)).toBe(expected);
  });
});

describe('groupLeaveRequests', () => {
  it.each([
    ['pending', '2027-01-04', 'upcoming'],
    ['approved', TODAY, 'upcoming'],
    ['rejected', '2027-02-01', 'upcoming'],
    ['approved', '2027-01-08', 'past'],
    ['cancelled', '2027-02-01', 'past'],
  ])('lists %s on %s as %s', (status, date, group) => {
    expect(groupLeaveRequests([buildOneDayRequest(status, date)], TODAY)[group]).toHaveLength(1);
  });

  it('orders upcoming requests soonest first', () => {
    const requests = ['2027-03-01', '2027-02-01'].map(date => buildOneDayRequest('approved', date));

    expect(groupLeaveRequests(requests, TODAY).upcoming).toEqual([requests[1], requests[0]]);
  });
});
