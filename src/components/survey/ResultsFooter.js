// Closes an open survey, and exports results that are not hidden.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseSurvey, useExportSurveyResults } from '../../hooks/useSurveys';
import { translateError } from '../../i18n';
import { MIN_ANONYMOUS_RESPONSES } from '../../rules/surveys';
import { displayErrorToast } from '../common';
import { AppButton, ButtonRow, ConfirmSheet, InlineMessage, PageFooter } from '../ui';

export const ResultsFooter = ({ survey, canExport }) => {
  const { t } = useTranslation('surveys', { keyPrefix: 'results' });
  const closing = useCloseSurvey(survey.id);
  const exporting = useExportSurveyResults(survey.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const isOpen = survey.status === 'open';
  const hasTooFewResponses = survey.anonymous && survey.responseCount < MIN_ANONYMOUS_RESPONSES;

  if (!isOpen && !canExport) {
    return null;
  }

  const exportResults = () =>
    exporting.mutate(undefined, {
      onError: displayErrorToast,
    });

  return (
    <PageFooter>
      <ButtonRow>
        {canExport && (
          <AppButton
            variant="secondary"
            icon="tray-arrow-down"
            label={t('export')}
            loading={exporting.isPending}
            onPress={exportResults}
          />
        )}
        {isOpen && (
          <AppButton
            variant="secondary"
            label={t('close.action')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ButtonRow>
      <ConfirmSheet
        visible={isConfirming && isOpen}
        isDestructive={hasTooFewResponses}
        title={t('close.title')}
        message={t('close.message')}
        confirmLabel={t('close.confirm')}
        loading={closing.isPending || closing.isSuccess}
        error={closing.error && translateError(closing.error)}
        onConfirm={() => closing.mutate()}
        onDismiss={() => setIsConfirming(false)}
      >
        {hasTooFewResponses && (
          <InlineMessage
            tone="warning"
            message={t('close.tooFew', { minimum: MIN_ANONYMOUS_RESPONSES })}
          />
        )}
      </ConfirmSheet>
    </PageFooter>
  );
};
