import { listDates } from '../../src/rules/dates';
import { doPeriodsOverlap } from '../../src/rules/leavePreview';
import seed from '../seed.json';
import { createState } from './state';

const states = listDates('2027-01-01', '2028-12-31')
  .filter((_, index) => index % 5 === 0)
  .map(date => createState(seed, { now: new Date(`${date}T12:00:00Z`) }));

const listFaults = isFaulty =>
  states.flatMap(({ leaveRequests }) =>
    leaveRequests.filter(request => isFaulty(request, leaveRequests)),
  );

it('seeds no request that crosses a leave year, whatever the date', () => {
  expect(
    listFaults(({ startDate, endDate }) => startDate.slice(0, 4) !== endDate.slice(0, 4)),
  ).toEqual([]);
});

it('seeds no overlapping requests, whatever the date', () => {
  const hasOverlap = (request, requests) =>
    requests.some(
      other =>
        other !== request &&
        other.employeeId === request.employeeId &&
        doPeriodsOverlap(request, other),
    );

  expect(listFaults(hasOverlap)).toEqual([]);
});
