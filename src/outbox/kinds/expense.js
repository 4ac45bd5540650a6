// Delivers a queued claim: first its photo, then the claim. Both steps are safe to repeat. The
// server ignores a `revision` that it already has, and deletes an upload that nothing attached.
import { createExpenseClaim, updateExpenseClaim } from '../../services/expense.service';
import { uploadImage } from '../../services/upload.service';

export const expenseKind = {
  module: 'expenses',
  topics: ['expenses'],
  editRoute: 'ClaimForm',

  /** `payload` is an ExpenseClaimInput, with `claimId` if it replaces a stored claim. */
  send: async (api, { payload, clientId, revision, photoUri, onProgress }) => {
    const { claimId, ...fields } = payload;
    const input = { ...fields, clientId, revision };
    if (photoUri) {
      const upload = await uploadImage(api, { purpose: 'receipt', uri: photoUri, onProgress });
      input.receiptId = upload.id;
    }
    return claimId ? updateExpenseClaim(api, claimId, input) : createExpenseClaim(api, input);
  },
};
