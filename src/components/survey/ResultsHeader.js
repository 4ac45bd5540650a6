// A survey's title, status and participation.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n';
import { calculatePercent } from '../../rules/surveys';
import { spacing } from '../../theme';
import { AppIcon, AppText, Card, RowDivider, StatusLabel, SummaryPanel } from '../ui';
import { formatAnonymity, formatSchedule, joinFacts, STATUS_TONES } from './surveyText';

export const ResultsHeader = ({ survey, audienceCount }) => {
  const { t } = useTranslation('surveys');
  const { title, anonymous, status, responseCount, questionCount } = survey;
  const figures = [
    { value: formatNumber(responseCount), label: t('results.responses', { count: responseCount }) },
    {
      value: t('results.percent', { percent: calculatePercent(responseCount, audienceCount) }),
      label: t('results.audience', { count: audienceCount }),
    },
    { value: formatNumber(questionCount), label: t('results.questions', { count: questionCount }) },
  ];
  return (
    <Card isPadded={false}>
      <View style={styles.heading}>
        <View style={styles.line}>
          <AppText role="heading" variant="title" style={styles.text}>
            {title}
          </AppText>
          <StatusLabel tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
        </View>
        <View style={styles.line}>
          <AppIcon name={anonymous ? 'incognito' : 'account-eye-outline'} size={15} />
          <AppText variant="secondary" color="textSecondary" style={styles.text}>
            {joinFacts(formatAnonymity(survey, t), formatSchedule(survey, t))}
          </AppText>
        </View>
      </View>
      <RowDivider inset="none" />
      <SummaryPanel items={figures} />
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
