// A form whose result goes through the outbox, and whose values are kept as a draft until then.
import { useEffect, useState } from 'react';

import { useDraft } from './useDraft';
import { useForm } from './useForm';
import { useOutbox } from './useOutbox';

/**
 * Takes `useForm`'s options, with `toItem(parsedValues)` returning `{ payload, photoUri? }` in
 * place of `onSubmit`. `editedItem` is the outbox item that the form replaces, if any.
 * Returns `{ form, outcome, deleteDraft }`; `outcome` is `submitItem`'s result once it succeeded.
 */
export const useOutboxForm = ({ kind, draftId = kind, editedItem, toItem, ...formOptions }) => {
  const { submitItem } = useOutbox();
  const { savedValues, saveDraft, deleteDraft } = useDraft(editedItem?.id ?? draftId);
  const [outcome, setOutcome] = useState(null);

  const form = useForm({
    ...formOptions,
    onSubmit: async values => setOutcome(await submitItem({ kind, editedItem, ...toItem(values) })),
  });
  const { values, dirty, isSubmitting, setValues } = form;

  // Restored as a change, so that leaving the form still asks first.
  useEffect(() => {
    if (savedValues) {
      setValues(savedValues);
    }
  }, [savedValues, setValues]);

  // While submitting, the outbox has the values; a draft beside them could be sent twice.
  const hasDraft = dirty && !isSubmitting && !outcome;
  useEffect(() => {
    if (hasDraft) {
      saveDraft(values);
    } else {
      deleteDraft();
    }
  }, [hasDraft, values, saveDraft, deleteDraft]);

  return { form, outcome, deleteDraft };
};
