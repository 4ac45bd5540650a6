// Onboarding queries and mutations.
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../context/SessionContext';
import {
  assignOnboardingTemplate,
  completeOnboardingTask,
  createOnboardingTemplate,
  deleteOnboardingTask,
  deleteOnboardingTemplate,
  getOnboardingChecklist,
  getOnboardingTask,
  getOnboardingTemplate,
  listOnboardingChecklists,
  listOnboardingTasks,
  listOnboardingTemplates,
  sendBackOnboardingTask,
  updateOnboardingTemplate,
} from '../services/onboarding.service';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const TOPIC = 'onboarding';
const PERSISTED = { persist: true };
const MUTATION_META = { invalidates: [TOPIC] };
// Photo links are valid for 5 minutes.
const PHOTO_LINK_REFRESH_MS = 4 * 60 * 1000;

const getTemplateKey = id => [TOPIC, 'template', id];

// Storage is not encrypted, so a task that holds answers or photo links is not kept there.
const omitSubmittedTask = detail =>
  detail.answers.length + detail.photos.length > 0 ? undefined : detail;

/** Loads the caller's checklist or, for an HR admin, that of `employeeId`. */
export const useChecklist = employeeId => {
  const api = useApi();
  return useScreenQuery({
    queryKey: [TOPIC, 'checklist', employeeId ?? 'own'],
    queryFn: () =>
      employeeId ? getOnboardingChecklist(api, employeeId) : listOnboardingTasks(api),
    meta: PERSISTED,
  });
};

export const useOnboardingTask = id => {
  const api = useApi();
  return useScreenQuery({
    queryKey: [TOPIC, 'task', id],
    queryFn: () => getOnboardingTask(api, id),
    refetchInterval: ({ state }) => state.data?.photos.length > 0 && PHOTO_LINK_REFRESH_MS,
    meta: { persist: omitSubmittedTask },
  });
};

export const useJoiners = isFinished => {
  const api = useApi();
  return usePagedQuery({
    queryKey: [TOPIC, 'joiners', isFinished],
    fetchPage: cursor => listOnboardingChecklists(api, { isFinished, cursor }),
    meta: PERSISTED,
  });
};

export const useTemplates = ({ isEnabled = true } = {}) => {
  const api = useApi();
  return useScreenQuery({
    queryKey: [TOPIC, 'templates'],
    queryFn: () => listOnboardingTemplates(api),
    enabled: isEnabled,
    meta: PERSISTED,
  });
};

export const useTemplate = id => {
  const api = useApi();
  return useScreenQuery({
    queryKey: getTemplateKey(id),
    queryFn: () => getOnboardingTemplate(api, id),
    meta: PERSISTED,
  });
};

const useRecordMutation = (operation, id) => {
  const api = useApi();
  return useMutation({ mutationFn: input => operation(api, id, input), meta: MUTATION_META });
};

export const useCompleteTask = id => useRecordMutation(completeOnboardingTask, id);

export const useSendBackTask = id => useRecordMutation(sendBackOnboardingTask, id);

export const useDeleteTask = id => useRecordMutation(deleteOnboardingTask, id);

export const useDeleteTemplate = id => useRecordMutation(deleteOnboardingTemplate, id);

export const useAssignTemplate = () => {
  const api = useApi();
  return useMutation({
    mutationFn: ({ templateId, employee }) =>
      assignOnboardingTemplate(api, templateId, employee.id),
    meta: MUTATION_META,
  });
};

/** Updates the template `id`, or creates one without it. */
export const useSaveTemplate = id => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: template =>
      id ? updateOnboardingTemplate(api, id, template) : createOnboardingTemplate(api, template),
    onSuccess: template => queryClient.setQueryData(getTemplateKey(template.id), template),
    meta: MUTATION_META,
  });
};
