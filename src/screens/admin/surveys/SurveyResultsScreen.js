// A survey's participation and totals, or the reason why its totals are hidden.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { QuestionResults } from '../../../components/survey/QuestionResults';
import { ResultsFooter } from '../../../components/survey/ResultsFooter';
import { ResultsHeader } from '../../../components/survey/ResultsHeader';
import { buildCopy } from '../../../components/survey/surveyText';
import { GroupedList, ListSkeleton, PageLayout, StateMessage } from '../../../components/ui';
import { useSurveyResults } from '../../../hooks/useSurveys';
import { MIN_ANONYMOUS_RESPONSES } from '../../../rules/surveys';

export const SurveyResultsScreen = ({ navigation, route }) => {
  const { t } = useTranslation('surveys');
  const { id } = route.params;
  const query = useSurveyResults(id);

  const duplicateAction = query.data && {
    icon: 'content-copy',
    label: t('manage.duplicate'),
    onPress: () => navigation.navigate('SurveyEditor', { source: buildCopy(query.data.survey, t) }),
  };

  const renderResults = ({ survey, audienceCount, hiddenReason, totals }) => (
    <>
      <GroupedList
        hasSeparateCards
        header={<ResultsHeader survey={survey} audienceCount={audienceCount} />}
        sections={[{ key: 'questions', data: hiddenReason ? [] : (survey.questions ?? []) }]}
        renderItem={({ item: question, index }) => (
          <QuestionResults
            number={index + 1}
            question={question}
            totals={totals[index]}
            onOpenTexts={() => navigation.navigate('SurveyTexts', { id, question })}
          />
        )}
        empty={
          hiddenReason && (
            <StateMessage
              icon="eye-off-outline"
              title={t(`results.hidden.${hiddenReason}.title`)}
              message={t(`results.hidden.${hiddenReason}.message`, {
                minimum: MIN_ANONYMOUS_RESPONSES,
              })}
            />
          )
        }
        onRefresh={query.refetch}
      />
      <ResultsFooter survey={survey} canExport={!hiddenReason} />
    </>
  );

  return (
    <PageLayout title={t('results.title')} action={duplicateAction} scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary />}
        errorTitle={t('errorTitle')}
      >
        {renderResults}
      </QueryContent>
    </PageLayout>
  );
};
