// The cases of an HR admin. None is persisted, because device storage is not encrypted.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../context/SessionContext';
import {
  addCaseRecipient,
  createCaseMessage,
  deleteCase,
  getCase,
  getCasePhoto,
  listCases,
  setCaseStatus,
} from '../services/whistle.service';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const TOPIC = 'cases';
const getDetailKey = id => [TOPIC, 'detail', id];

// A reporter's action sends no live event, so these queries are refetched whenever they are shown.
export const useCases = status => {
  const api = useApi();
  return usePagedQuery({
    queryKey: [TOPIC, 'list', status],
    fetchPage: cursor => listCases(api, { status, cursor }),
    staleTime: 0,
  });
};

export const useCase = id => {
  const api = useApi();
  return useScreenQuery({
    queryKey: getDetailKey(id),
    queryFn: () => getCase(api, id),
    gcTime: 0,
    staleTime: 0,
  });
};

// A photo never changes, so it has a topic that no event names.
export const useCasePhoto = (id, index) => {
  const api = useApi();
  return useQuery({
    queryKey: ['casePhoto', id, index],
    queryFn: () => getCasePhoto(api, id, index),
    staleTime: Infinity,
    gcTime: 0,
  });
};

const useCaseChange = (id, sendChange) => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: change => sendChange(api, id, change),
    onSuccess: changedCase => queryClient.setQueryData(getDetailKey(id), changedCase),
    meta: { invalidates: [TOPIC] },
  });
};

export const useCreateCaseMessage = id => useCaseChange(id, createCaseMessage);

export const useSetCaseStatus = id => useCaseChange(id, setCaseStatus);

export const useAddCaseRecipient = id => useCaseChange(id, addCaseRecipient);

export const useDeleteCase = id => useCaseChange(id, deleteCase);
