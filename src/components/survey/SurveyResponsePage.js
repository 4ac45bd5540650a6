// Chooses between the questions and the page that says why they cannot be answered.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSurveyAnswers } from '../../hooks/useSurveyAnswers';
import { canAnswerSurvey } from '../../rules/surveys';
import { DiscardChangesGuard } from '../common';
import { QueuedAnswersPage } from './QueuedAnswersPage';
import { SurveyFlow } from './SurveyFlow';
import { SurveyStatePage } from './SurveyStatePage';
import { formatSchedule } from './surveyText';

export const SurveyResponsePage = ({ survey }) => {
  const { t } = useTranslation('surveys');
  const { draft, queuedItem, submission } = useSurveyAnswers(survey);
  const [isEditRequested, setIsEditRequested] = useState(false);
  const [hasUnsavedEdit, setHasUnsavedEdit] = useState(false);
  // After an attempt the server may have the answers, and it would ignore an edit.
  const canEdit = canAnswerSurvey(survey) && queuedItem?.attempts === 0;

  if (!submission.isPending) {
    if (queuedItem && !(canEdit && isEditRequested)) {
      const onEdit = canEdit ? () => setIsEditRequested(true) : undefined;
      return (
        <QueuedAnswersPage
          survey={survey}
          item={queuedItem}
          onEdit={onEdit}
          onDiscarded={submission.reset}
        />
      );
    }
    // Submitted answers that are no longer queued have been delivered.
    if ((submission.isSuccess && !queuedItem) || survey.isCompleted) {
      const isSentNow = submission.isSuccess && !submission.data.result?.isReplay;
      return <SurveyStatePage survey={survey} state={isSentNow ? 'sent' : 'completed'} />;
    }
    if (!canAnswerSurvey(survey)) {
      return <SurveyStatePage survey={survey} state="unavailable" />;
    }
  }

  const endEdit = () => {
    setIsEditRequested(false);
    setHasUnsavedEdit(false);
  };

  // An edit of queued answers has no draft, so closing the page would lose it.
  const trackEdit = ({ answers }) => setHasUnsavedEdit(answers !== queuedItem.payload.answers);

  return (
    <>
      <SurveyFlow
        survey={survey}
        note={formatSchedule(survey, t)}
        initialProgress={
          queuedItem ? { index: 0, answers: queuedItem.payload.answers } : draft.savedValues
        }
        onProgress={queuedItem ? trackEdit : draft.saveDraft}
        submitLabel={t('flow.submit')}
        isSubmitting={submission.isPending}
        error={submission.error}
        onSubmit={answers => submission.mutate(answers, { onSettled: endEdit })}
      />
      <DiscardChangesGuard isDirty={hasUnsavedEdit && !submission.isPending} />
    </>
  );
};
