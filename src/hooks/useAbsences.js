// Absence queries and mutations.
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import uuid from 'react-native-uuid';

import { useApi } from '../context/SessionContext';
import {
  createAbsence,
  getAbsence,
  listAbsences,
  reviewSickness,
  updateSickness,
  withdrawAbsence,
} from '../services/absence.service';
import { LEAVE_TOPIC } from './useLeave';
import { useListedDetailQuery } from './useListedDetailQuery';
import { usePagedQuery } from './useScreenQuery';

export const ABSENCE_TOPIC = 'absence';
const LIST_KEY = [ABSENCE_TOPIC, 'list'];

/** `scope` is mine, team or review. */
export const useAbsences = scope => {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...LIST_KEY, scope],
    fetchPage: cursor => listAbsences(api, { scope, cursor }),
    meta: { persist: true },
  });
};

/** `canEdit`, `canWithdraw` and `canReview` are missing while the data comes from a list. */
export const useAbsence = id => {
  const api = useApi();
  return useListedDetailQuery({
    queryKey: [ABSENCE_TOPIC, 'detail', id],
    queryFn: () => getAbsence(api, id),
    listKey: LIST_KEY,
    id,
    toDetail: (absence, { today }) => ({ absence, today }),
  });
};

// Any write can change the team calendar or, through a refund, the holiday balance.
const useAbsenceMutation = sendRequest => {
  const api = useApi();
  return useMutation({
    mutationFn: body => sendRequest(api, body),
    meta: { invalidates: [ABSENCE_TOPIC, LEAVE_TOPIC] },
  });
};

/** A retry of the same values repeats their `clientId`, so that a lost response creates no duplicate. */
export const useCreateAbsence = () => {
  const [clientIdsByBody] = useState(() => new Map());
  return useAbsenceMutation((api, absence) => {
    const body = JSON.stringify(absence);
    const clientId = clientIdsByBody.get(body) ?? uuid.v4();
    clientIdsByBody.set(body, clientId);
    return createAbsence(api, { ...absence, clientId });
  });
};

export const useUpdateSickness = id =>
  useAbsenceMutation((api, dates) => updateSickness(api, id, dates));

export const useWithdrawAbsence = id => useAbsenceMutation(api => withdrawAbsence(api, id));

export const useReviewSickness = id =>
  useAbsenceMutation((api, review) => reviewSickness(api, id, review));
