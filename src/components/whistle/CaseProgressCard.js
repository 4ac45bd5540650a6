// A case's category, the three steps of its status, and its next deadline.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../i18n';
import { CASE_STATUSES, findCaseDeadline } from '../../rules/whistle';
import { spacing } from '../../theme';
import {
  AppIcon,
  AppText,
  Card,
  RowDivider,
  SegmentedBar,
  StatusLabel,
  TagLabel,
  useIsNarrow,
} from '../ui';

const STATUS_TONES = { received: 'warning', investigating: 'info', closed: 'neutral' };

const formatUnbrokenDate = (date, formatName) =>
  formatDate(date, formatName).replace(/ /g, '\u00A0');

const DeadlineRow = ({ kind, date, daysLeft, tone }) => {
  const { t } = useTranslation('whistle');
  const daysKey = daysLeft < 0 ? 'daysOverdue' : 'daysLeft';
  return (
    <View style={styles.deadline}>
      <View style={styles.dueDate}>
        <AppIcon name="calendar-clock-outline" size={20} color="textSecondary" />
        <AppText variant="secondary" color="textSecondary" style={styles.dueText}>
          {`${t(`deadline.${kind}`)} `}
          <AppText variant="label">{formatUnbrokenDate(date, 'weekdayShortDayMonthShort')}</AppText>
        </AppText>
      </View>
      <TagLabel tone={tone} label={t(`deadline.${daysKey}`, { count: Math.abs(daysLeft) })} />
    </View>
  );
};

/** `children` go at the foot of the card. */
export const CaseProgressCard = ({ progress, today, children }) => {
  const { t } = useTranslation('whistle');
  const { category, status, createdAt } = progress;
  const deadline = findCaseDeadline(progress, today);
  const stepIndex = CASE_STATUSES.indexOf(status);
  // Three labels do not fit a narrow card, and the heading already has the status.
  const labelledSteps = useIsNarrow() ? ['received'] : CASE_STATUSES;

  return (
    <Card isPadded={false}>
      <View style={styles.summary}>
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            {t(`categories.${category}`)}
          </AppText>
          <StatusLabel tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
        </View>
        <SegmentedBar
          height={6}
          segments={CASE_STATUSES.map((_, index) => ({
            value: 1,
            color: index <= stepIndex ? 'bar' : 'track',
          }))}
        />
        <View style={styles.steps}>
          {labelledSteps.map(step => (
            <AppText
              key={step}
              variant="caption"
              color={step === status ? 'text' : 'caption'}
              weight={step === status ? '600' : undefined}
              style={styles.fill}
            >
              {step === 'received'
                ? t('receivedOn', { date: formatUnbrokenDate(createdAt) })
                : t(`statuses.${step}`)}
            </AppText>
          ))}
        </View>
      </View>
      {deadline && (
        <>
          <RowDivider inset="none" />
          <DeadlineRow {...deadline} />
        </>
      )}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { gap: 6, padding: spacing.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: 6,
  },
  steps: { flexDirection: 'row', gap: 3 },
  dueDate: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.sm },
  dueText: { flexShrink: 1 },
  deadline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  fill: { flex: 1 },
});
