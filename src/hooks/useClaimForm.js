// State of the claim form: its values, the duplicate warning, and saving through the outbox.
import { useRef } from 'react';
import { z } from 'zod/v3';

import { usePlatform } from '../context/PlatformContext';
import { formatAmount, formatAmountNumber, i18n } from '../i18n';
import { createClaimSchema, parseClaimAmount } from '../rules/claimForm';
import { getDateInTimeZone } from '../rules/dates';
import { useCachedClaims } from './useExpenses';
import { useHome } from './useHome';
import { useOutboxItems } from './useOutbox';
import { useOutboxForm } from './useOutboxForm';

const FIELDS_BY_CODE = {
  receipt_required: 'receipt',
  file_unavailable: 'receipt',
  file_too_large: 'receipt',
  image_too_large: 'receipt',
  invalid_image: 'receipt',
};

// A photo on the phone has a `uri`. One on the server has an `id`, if the app knows it.
const toReceipt = ({ receiptId, keepReceipt }, photoUri) => {
  if (photoUri) {
    return { uri: photoUri };
  }
  return receiptId || keepReceipt ? { id: receiptId, isKept: keepReceipt } : null;
};

const toValues = (claim, photoUri) => ({
  amount: claim.amountMinor ? formatAmountNumber(claim.amountMinor, claim.currency) : '',
  currency: claim.currency,
  category: claim.category ?? '',
  date: claim.date,
  description: claim.description ?? '',
  receipt: toReceipt(claim, photoUri),
});

const useLooksLikeDuplicate = (values, claimId, editedItem) => {
  const storedClaims = useCachedClaims().filter(
    claim => claim.id !== claimId && claim.clientId !== editedItem?.clientId,
  );
  const queuedClaims = useOutboxItems('expense')
    .filter(item => item.id !== editedItem?.id)
    .map(item => item.payload);
  const amountMinor = parseClaimAmount(values, i18n.language);
  return [...storedClaims, ...queuedClaims].some(
    claim =>
      claim.status !== 'draft' &&
      claim.date === values.date &&
      claim.currency === values.currency &&
      claim.amountMinor === amountMinor,
  );
};

/** Edits the stored `claim`, or the outbox's `editedItem`, or with neither starts a new claim. */
export const useClaimForm = ({ claim, editedItem }) => {
  const { files } = usePlatform();
  const home = useHome().data;
  const outboxItems = useOutboxItems('expense');
  const statusRef = useRef('submitted');
  const { currencyDefault, timeZone } = home.company;
  // Home's date is out of date on a phone that has been offline overnight.
  const [, today] = [home.today, getDateInTimeZone(new Date(), timeZone)].sort();
  const claimId = claim?.id ?? editedItem?.payload.claimId;
  // Kept from the first render, because delivering the item deletes its photo.
  const queuedPhotoUri = useRef(
    editedItem?.photoName && files.getDocumentUri(editedItem.photoName),
  ).current;

  const toItem = ({ amountMinor, currency, category, date, description, receipt }) => {
    const isPhotoDelivered =
      Boolean(queuedPhotoUri) &&
      receipt?.uri === queuedPhotoUri &&
      !outboxItems.some(item => item.id === editedItem.id);
    return {
      photoUri: isPhotoDelivered ? undefined : receipt?.uri,
      payload: {
        claimId,
        status: statusRef.current,
        amountMinor: amountMinor ?? undefined,
        currency,
        category: category || undefined,
        date,
        description,
        receiptId: receipt?.id,
        keepReceipt: isPhotoDelivered || receipt?.isKept,
      },
    };
  };

  const { form, outcome, deleteDraft } = useOutboxForm({
    kind: 'expense',
    draftId: claimId,
    editedItem,
    initialValues: toValues(
      claim ?? editedItem?.payload ?? { currency: currencyDefault, date: today },
      queuedPhotoUri,
    ),
    // Lazy, because the rules depend on the button that was pressed.
    schema: z.lazy(() =>
      createClaimSchema({
        isDraft: statusRef.current === 'draft',
        companyCurrency: currencyDefault,
        today,
        locale: i18n.language,
        formatLimit: formatAmount,
      }),
    ),
    fieldsByCode: FIELDS_BY_CODE,
    toItem,
  });

  const saveClaim = status => {
    if (!form.isSubmitting) {
      statusRef.current = status;
    }
    return form.submitForm();
  };

  const isSaving = form.isSubmitting || Boolean(outcome);
  return {
    form,
    outcome,
    deleteDraft,
    saveClaim,
    claimId,
    today,
    savingStatus: isSaving ? statusRef.current : null,
    // While it is being saved, the claim would match itself.
    isDuplicate: useLooksLikeDuplicate(form.values, claimId, editedItem) && !isSaving,
  };
};
