// Arranges claims and totals for a list.
import { getMonth } from './dates';

/** Splits claims that are sorted by date into `[{ month, claims }]`. */
export const groupClaimsByMonth = claims =>
  [...new Set(claims.map(claim => getMonth(claim.date)))].map(month => ({
    month,
    claims: claims.filter(claim => getMonth(claim.date) === month),
  }));

/** Leaves out the claims that an outbox item is going to replace. */
export const omitReplacedClaims = (claims, outboxItems) =>
  claims.filter(
    claim =>
      !outboxItems.some(
        item => item.payload.claimId === claim.id || item.clientId === claim.clientId,
      ),
  );

/** Returns the totals with the company's currency first. It is listed even without a claim. */
export const sortTotals = (totals, currency) => [
  totals.find(total => total.currency === currency) ?? {
    currency,
    submittedMinor: 0,
    approvedMinor: 0,
    paidMinor: 0,
  },
  ...totals.filter(total => total.currency !== currency),
];

/** Returns `[currency, totalMinor]` for each currency of `payments`. */
export const sumByCurrency = payments => {
  const totals = {};
  payments.forEach(({ currency, totalMinor }) => {
    totals[currency] = (totals[currency] ?? 0) + totalMinor;
  });
  return Object.entries(totals);
};
