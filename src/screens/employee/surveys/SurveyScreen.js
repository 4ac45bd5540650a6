// Answers the survey `id`, or the one whose answers are the outbox item `outboxId`.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { SurveyResponsePage } from '../../../components/survey/SurveyResponsePage';
import { ListSkeleton, PageLayout } from '../../../components/ui';
import { useEditedItem } from '../../../hooks/useOutbox';
import { useSurvey } from '../../../hooks/useSurveys';

export const SurveyScreen = ({ route: { params } }) => {
  const { t } = useTranslation('surveys');
  const editedItem = useEditedItem(params.outboxId);
  const query = useSurvey(params.id ?? editedItem.payload.surveyId);

  if (query.data && !query.error?.isRefusal) {
    return <SurveyResponsePage key={query.data.id} survey={query.data} />;
  }
  return (
    <PageLayout title={t('common:modules.surveys')} leading="close" scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton rowCounts={[5]} />}
        errorTitle={t('errorTitle')}
      />
    </PageLayout>
  );
};
