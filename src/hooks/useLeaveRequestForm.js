// State of the New request form: its values, their preview, and sending.
import { useCallback, useMemo, useState } from 'react';

import { EMPTY_PERIOD, leaveFormSchema } from '../rules/leaveForm';
import { addWaitingRequests, previewLeaveRequest } from '../rules/leavePreview';
import { useOutboxItems } from './useOutbox';
import { useOutboxForm } from './useOutboxForm';

const toValues = ({ note, ...period }) => ({ period, note });

/**
 * `planner` in the result allows for the other waiting requests. `updatePeriod` takes a function
 * of the current period.
 */
export const useLeaveRequestForm = (serverPlanner, editedItem) => {
  const items = useOutboxItems('leave');
  const currentPlanner = useMemo(
    () =>
      addWaitingRequests(
        serverPlanner,
        items.filter(item => item.id !== editedItem?.id),
      ),
    [serverPlanner, items, editedItem],
  );
  const [submittedPlanner, setSubmittedPlanner] = useState(null);

  const { form, outcome, deleteDraft } = useOutboxForm({
    kind: 'leave',
    editedItem,
    initialValues: toValues(editedItem?.payload ?? { ...EMPTY_PERIOD, note: '' }),
    schema: leaveFormSchema,
    toItem: ({ period, note }) => {
      setSubmittedPlanner(currentPlanner);
      return { payload: { ...period, note } };
    },
  });
  const { values, isSubmitting, setValues, setStatus } = form;

  const updatePeriod = useCallback(
    update => {
      setStatus(undefined);
      setValues(current => ({ ...current, period: update(current.period) }));
    },
    [setStatus, setValues],
  );

  // Once submitted, the request is part of the current planner and would overlap itself.
  const planner = ((isSubmitting || outcome) && submittedPlanner) || currentPlanner;
  const preview = useMemo(
    () => (values.period.startDate ? previewLeaveRequest(values.period, planner) : null),
    [values.period, planner],
  );

  return { form, planner, preview, updatePeriod, outcome, deleteDraft };
};
