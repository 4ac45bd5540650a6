// HR's list of surveys.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { ManagedSurveyRow } from '../../../components/survey/ManagedSurveyRow';
import { NewSurveySheet } from '../../../components/survey/NewSurveySheet';
import { SURVEY_ICON } from '../../../components/survey/surveyText';
import { AppButton, GroupedList, ListEmptyState, PageFooter } from '../../../components/ui';
import { useManagedSurveys } from '../../../hooks/useSurveys';

const STATUSES_BY_SECTION = { current: ['open', 'scheduled'], drafts: ['draft'], past: ['closed'] };

export const SurveysTab = () => {
  const { t } = useTranslation('surveys');
  const query = useManagedSurveys();
  const [isChoosing, setIsChoosing] = useState(false);
  const newAction = { label: t('manage.new'), icon: 'plus', onPress: () => setIsChoosing(true) };
  const sections = Object.entries(STATUSES_BY_SECTION).map(([key, statuses]) => ({
    key,
    title: t(`manage.${key}`),
    data: query.items.filter(({ status }) => statuses.includes(status)),
  }));
  const empty = (
    <ListEmptyState
      icon={SURVEY_ICON}
      title={t('manage.emptyTitle')}
      message={t('manage.emptyHint')}
      action={newAction}
    />
  );

  return (
    <>
      <QueryContent
        query={query}
        errorTitle={t('list.errorTitle')}
        isEmpty={query.items.length === 0}
        empty={empty}
      >
        {() => (
          <>
            <GroupedList
              sections={sections}
              renderItem={({ item }) => <ManagedSurveyRow survey={item} />}
              dividerInset="text"
              paging={query}
              onRefresh={query.refetch}
            />
            <PageFooter>
              <AppButton {...newAction} />
            </PageFooter>
          </>
        )}
      </QueryContent>
      <NewSurveySheet visible={isChoosing} onDismiss={() => setIsChoosing(false)} />
    </>
  );
};
