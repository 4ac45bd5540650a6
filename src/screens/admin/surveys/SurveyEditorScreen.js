// Edits the stored survey `id`, or a new one that starts with the content of `source`.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { SurveyForm } from '../../../components/survey/SurveyForm';
import { PageLayout } from '../../../components/ui';
import { useEditedSurvey } from '../../../hooks/useSurveys';

const StoredSurveyEditor = ({ id }) => {
  const { t } = useTranslation('surveys');
  const query = useEditedSurvey(id);
  return query.data ? (
    <SurveyForm survey={query.data} />
  ) : (
    <PageLayout title={t('editor.editTitle')} leading="close" scroll={false}>
      <QueryContent query={query} errorTitle={t('errorTitle')} />
    </PageLayout>
  );
};

export const SurveyEditorScreen = ({ route: { params } }) =>
  params.id ? <StoredSurveyEditor id={params.id} /> : <SurveyForm survey={params.source} />;
