// Expense claims in the in-memory API.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { resolveDate } from '../demo/dates';
import { findEmployee } from './employees';
import { describeDecision } from './leaveRequests';

// Every seeded claim shows this one photo. The Go server draws a receipt for each.
const DEMO_RECEIPT_PATH = 'dev/demo/receipt.jpg';

/** Stores an image, and returns its id. Its link is a data URL, which needs no file route. */
export const storeImage = (state, content) => {
  const id = randomUUID();
  state.imageUrls.set(id, `data:image/jpeg;base64,${content.toString('base64')}`);
  return id;
};

export const seedExpenseClaims = (state, entries) => {
  const receiptId = storeImage(state, fs.readFileSync(DEMO_RECEIPT_PATH));
  return entries.map(({ employee: key, merchant, status = 'submitted', ...entry }) => {
    const employee = state.employees.find(candidate => candidate.key === key);
    const date = resolveDate(entry.date, state.today);
    const timestamp = `${date}T09:00:00Z`;
    return {
      currency: state.company.currencyDefault,
      ...entry,
      ...(!['draft', 'submitted'].includes(status) &&
        describeDecision(employee.manager, timestamp)),
      id: randomUUID(),
      clientId: randomUUID(),
      employeeId: employee.id,
      date,
      status,
      receiptId: merchant && receiptId,
      submittedAt: timestamp,
      updatedAt: timestamp,
    };
  });
};

/** Returns the claims whose owner passes `isOwnerSelected`, latest date first. */
export const listClaims = (state, isOwnerSelected) =>
  state.expenseClaims
    .filter(claim => isOwnerSelected(findEmployee(state, claim.employeeId)))
    .sort((first, second) => second.date.localeCompare(first.date));

export const sumAmounts = (claims, status, currency) =>
  claims
    .filter(claim => claim.status === status && claim.currency === currency)
    .reduce((sum, claim) => sum + claim.amountMinor, 0);

export const toClaimResponse = (state, claim) => ({
  ...claim,
  isDuplicate: state.expenseClaims.some(
    other =>
      other !== claim &&
      other.status !== 'draft' &&
      ['employeeId', 'date', 'amountMinor', 'currency'].every(name => other[name] === claim[name]),
  ),
});
