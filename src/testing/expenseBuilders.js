// Builders for expense responses.
import { buildHome, EMPLOYEE_ID } from './builders';

export const buildExpensesHome = (role = 'employee') =>
  buildHome({ modules: ['leave', 'expenses'], employee: { role } });

export const buildClaim = overrides => ({
  id: 'claim-1',
  clientId: 'client-1',
  employeeId: EMPLOYEE_ID,
  status: 'submitted',
  date: '2027-01-07',
  category: 'travel',
  amountMinor: 1420,
  currency: 'GBP',
  description: 'Taxi from station',
  isDuplicate: false,
  submittedAt: '2027-01-08T09:00:00Z',
  updatedAt: '2027-01-08T09:00:00Z',
  ...overrides,
});

export const buildRejectedClaim = () =>
  buildClaim({
    status: 'rejected',
    decisionReason: 'Wrong date',
    decidedByName: 'Daniel Reid',
    decidedAt: '2027-01-09T09:00:00Z',
  });

export const buildClaimPage = (items = [], totals = []) => ({ items, totals });

export const buildExpenseApproval = (id, fullName, claimOverrides) => ({
  id,
  kind: 'expense',
  version: 3,
  employee: { id: `employee-${id}`, fullName },
  createdAt: '2027-01-08T09:00:00Z',
  expense: buildClaim({ id, ...claimOverrides }),
});
