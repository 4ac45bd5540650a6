// The employee's open and completed surveys.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { SurveyRow } from '../../../components/survey/SurveyRow';
import { SURVEY_ICON } from '../../../components/survey/surveyText';
import { GroupedList, ListEmptyState, PageLayout } from '../../../components/ui';
import { useGoHome } from '../../../hooks/useGoHome';
import { useLocalSurveyState } from '../../../hooks/useSurveyAnswers';
import { useSurveys } from '../../../hooks/useSurveys';

export const SurveysScreen = () => {
  const { t } = useTranslation('surveys');
  const goHome = useGoHome();
  const query = useSurveys();
  const surveys = useLocalSurveyState(query);
  const sections = [
    // The one that closes first is the most urgent.
    {
      key: 'open',
      title: t('status.open'),
      data: surveys.filter(survey => !survey.isCompleted).reverse(),
    },
    {
      key: 'completed',
      title: t('list.completed'),
      data: surveys.filter(survey => survey.isCompleted),
    },
  ];
  const empty = (
    <ListEmptyState
      icon={SURVEY_ICON}
      badgeIcon="check"
      title={t('list.emptyTitle')}
      message={t('list.emptyHint')}
      action={{ label: t('common:actions.backToHome'), onPress: goHome }}
    />
  );

  return (
    <PageLayout title={t('common:modules.surveys')} scroll={false}>
      <QueryContent
        query={query}
        errorTitle={t('list.errorTitle')}
        isEmpty={surveys.length === 0}
        empty={empty}
      >
        {() => (
          <GroupedList
            sections={sections}
            renderItem={({ item }) => <SurveyRow survey={item} />}
            paging={query}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </PageLayout>
  );
};
