// Mutations for HR's changes to leave, which refetch every leave query.
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../context/SessionContext';
import { LEAVE_TOPIC } from './useLeave';

/** `operation` is a service function that takes the mutation's variables. */
export const useLeaveChange = operation => {
  const api = useApi();
  return useMutation({
    mutationFn: input => operation(api, input),
    meta: { invalidates: [LEAVE_TOPIC, 'approvals'] },
  });
};

/**
 * For an `operation` that takes `preview: true`. `run(input)` loads the preview and, if
 * `needsConfirmation(preview)`, waits for `sheetProps.onConfirm`. It resolves to the stored result,
 * or to null if the sheet is dismissed.
 */
export const usePreviewedChange = (operation, needsConfirmation = () => true) => {
  const api = useApi();
  const change = useLeaveChange(operation);
  const [question, setQuestion] = useState(null);

  const run = async input => {
    const preview = await operation(api, { ...input, preview: true });
    try {
      const isConfirmed =
        !needsConfirmation(preview) ||
        (await new Promise(resolve => setQuestion({ preview, resolve })));
      return isConfirmed ? await change.mutateAsync(input) : null;
    } finally {
      setQuestion(null);
    }
  };

  return {
    run,
    preview: question?.preview,
    sheetProps: {
      loading: change.isPending,
      onConfirm: () => question.resolve(true),
      onDismiss: () => question.resolve(false),
    },
  };
};
