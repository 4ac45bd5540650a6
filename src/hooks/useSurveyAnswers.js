// The answers that are still on the phone: unfinished in a draft, or queued in the outbox.
import { useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { usePlatform } from '../context/PlatformContext';
import { useSession } from '../context/SessionContext';
import { canAnswerSurvey } from '../rules/surveys';
import { useDraft } from './useDraft';
import { useOutbox, useOutboxItems } from './useOutbox';

const KIND = 'survey';
const DRAFT_PREFIX = `${KIND}:`;

const findQueuedItem = (items, surveyId) => items.find(item => item.payload.surveyId === surveyId);

/** Returns the survey's `draft`, its `queuedItem` if any, and the `submission` mutation. */
export const useSurveyAnswers = survey => {
  const { submitItem } = useOutbox();
  const queuedItem = findQueuedItem(useOutboxItems(KIND), survey.id);
  const draft = useDraft(DRAFT_PREFIX + survey.id);
  const { deleteDraft } = draft;
  const canAnswer = canAnswerSurvey(survey);

  const submission = useMutation({
    mutationFn: async answers => {
      const payload = { surveyId: survey.id, answers };
      const outcome = await submitItem({ kind: KIND, payload, editedItem: queuedItem });
      await deleteDraft();
      return outcome;
    },
  });

  useEffect(() => {
    if (!canAnswer) {
      deleteDraft();
    }
  }, [canAnswer, deleteDraft]);

  return { draft, queuedItem, submission };
};

/**
 * Returns the list's surveys with `queuedItem` and `isStarted`. It also deletes the drafts of surveys
 * that have closed or were completed elsewhere, which no screen would open again.
 */
export const useLocalSurveyState = ({ items, hasNextPage, isFetchedAfterMount, isSuccess }) => {
  const { drafts } = useSession();
  const { crashReporter } = usePlatform();
  const draftRecords = useSyncExternalStore(drafts.subscribe, drafts.getRecords);
  const queuedItems = useOutboxItems(KIND);
  // Open surveys sort first.
  const hasAllOpenSurveys =
    isFetchedAfterMount && isSuccess && (!hasNextPage || items.at(-1).status === 'closed');

  useEffect(() => {
    if (!hasAllOpenSurveys) {
      return;
    }
    const keptIds = items.filter(canAnswerSurvey).map(({ id }) => DRAFT_PREFIX + id);
    drafts
      .getRecords()
      .filter(({ id }) => id.startsWith(DRAFT_PREFIX) && !keptIds.includes(id))
      .forEach(({ id }) =>
        drafts.updateRecord(id, () => undefined).catch(crashReporter.recordError),
      );
  }, [hasAllOpenSurveys, items, drafts, crashReporter]);

  return items.map(survey => ({
    ...survey,
    queuedItem: findQueuedItem(queuedItems, survey.id),
    isStarted: draftRecords.some(({ id }) => id === DRAFT_PREFIX + survey.id),
  }));
};
