// State of the New request form: its values, their preview, and sending.
import { useCallback, useMemo, useRef } from 'react';
import uuid from 'react-native-uuid';

import { EMPTY_PERIOD, leaveFormSchema } from '../rules/leaveForm';
import { previewLeaveRequest } from '../rules/leavePreview';
import { useForm } from './useForm';
import { useCreateLeaveRequest } from './useLeave';

/** `updatePeriod` takes a function of the current period. `sentRequest` is set after a success. */
export const useLeaveRequestForm = planner => {
  const creation = useCreateLeaveRequest();
  const lastAttemptRef = useRef(null);

  // Unchanged values keep their clientId, so a retry after a lost response creates no duplicate.
  const getClientId = values => {
    if (lastAttemptRef.current?.values !== values) {
      lastAttemptRef.current = { values, planner, clientId: uuid.v4() };
    }
    return lastAttemptRef.current.clientId;
  };

  const form = useForm({
    initialValues: { period: EMPTY_PERIOD, note: '' },
    schema: leaveFormSchema,
    onSubmit: ({ period, note }) =>
      creation.mutateAsync({ clientId: getClientId(form.values), ...period, note }),
  });
  const { values, setValues, setStatus } = form;

  const updatePeriod = useCallback(
    update => {
      setStatus(undefined);
      setValues(current => ({ ...current, period: update(current.period) }));
    },
    [setStatus, setValues],
  );

  // Once sent, the request is part of the refetched planner and would overlap itself.
  const previewedPlanner = creation.isSuccess ? lastAttemptRef.current.planner : planner;
  const preview = useMemo(
    () => (values.period.startDate ? previewLeaveRequest(values.period, previewedPlanner) : null),
    [values.period, previewedPlanner],
  );

  return { form, preview, updatePeriod, sentRequest: creation.data };
};
