// Every answer to one free-text question.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryContent } from '../../../components/common';
import { TextAnswer } from '../../../components/survey/TextAnswer';
import { AppText, GroupedList, PageLayout } from '../../../components/ui';
import { useSurveyTexts } from '../../../hooks/useSurveys';
import { spacing } from '../../../theme';

export const SurveyTextsScreen = ({ route }) => {
  const { t } = useTranslation('surveys');
  const { id, question } = route.params;
  const query = useSurveyTexts(id, question.id);
  const answers = query.items.map((answer, index) => ({ ...answer, id: String(index) }));
  return (
    <PageLayout title={t('results.textsTitle')} scroll={false}>
      <QueryContent query={query} errorTitle={t('errorTitle')}>
        {() => (
          <GroupedList
            header={
              <AppText role="heading" variant="number">
                {question.text}
              </AppText>
            }
            sections={[{ key: 'answers', data: answers, footnote: t('results.sorted') }]}
            renderItem={({ item }) => <TextAnswer answer={item} style={styles.answer} />}
            dividerInset="text"
            paging={query}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </PageLayout>
  );
};

const styles = StyleSheet.create({
  answer: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
