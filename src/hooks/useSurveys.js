// Survey queries and mutations. Results are never stored on the phone.
import { useMutation } from '@tanstack/react-query';

import { useApi } from '../context/SessionContext';
import {
  closeSurvey,
  createSurvey,
  deleteSurvey,
  exportSurveyResults,
  getSurvey,
  getSurveyResults,
  listManagedSurveys,
  listSurveys,
  listSurveyTexts,
  updateSurvey,
} from '../services/survey.service';
import { useDownload } from './useDownload';
import { useListedDetailQuery } from './useListedDetailQuery';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const TOPIC = 'surveys';
const LIST_KEY = [TOPIC, 'list'];
const MUTATION_META = { invalidates: [TOPIC] };

export const useSurveys = () => {
  const api = useApi();
  return usePagedQuery({
    queryKey: LIST_KEY,
    fetchPage: cursor => listSurveys(api, { cursor }),
    meta: { persist: true },
  });
};

export const useSurvey = id => {
  const api = useApi();
  return useListedDetailQuery({
    queryKey: [TOPIC, 'detail', id],
    queryFn: () => getSurvey(api, id),
    listKey: LIST_KEY,
    id,
    toDetail: survey => survey,
  });
};

export const useManagedSurveys = () => {
  const api = useApi();
  return usePagedQuery({
    queryKey: [TOPIC, 'managed'],
    fetchPage: cursor => listManagedSurveys(api, { cursor }),
    meta: { persist: true },
  });
};

/** Uncached, because the editor reads its initial values once. */
export const useEditedSurvey = id => {
  const api = useApi();
  return useScreenQuery({
    queryKey: ['editedSurvey', id],
    queryFn: () => getSurvey(api, id),
    gcTime: 0,
  });
};

export const useSurveyResults = id => {
  const api = useApi();
  return useScreenQuery({
    queryKey: [TOPIC, 'results', id],
    queryFn: () => getSurveyResults(api, id),
    // An anonymous response sends no event.
    staleTime: 0,
  });
};

export const useSurveyTexts = (id, questionId) => {
  const api = useApi();
  return usePagedQuery({
    queryKey: [TOPIC, 'texts', id, questionId],
    fetchPage: cursor => listSurveyTexts(api, id, { questionId, cursor }),
  });
};

/** Creates a survey if `id` is undefined. */
export const useSaveSurvey = id => {
  const api = useApi();
  return useMutation({
    mutationFn: input => (id ? updateSurvey(api, id, input) : createSurvey(api, input)),
    meta: MUTATION_META,
  });
};

export const useDeleteSurvey = id => {
  const api = useApi();
  return useMutation({ mutationFn: () => deleteSurvey(api, id), meta: MUTATION_META });
};

export const useCloseSurvey = id => {
  const api = useApi();
  return useMutation({ mutationFn: () => closeSurvey(api, id), meta: MUTATION_META });
};

export const useExportSurveyResults = id => useDownload(api => exportSurveyResults(api, id));
