// The colleagues who are away during the selected dates. Nothing is drawn if there are none.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDateRange } from '../../i18n';
import { doPeriodsOverlap } from '../../rules/leavePreview';
import { getFirstName } from '../../rules/names';
import { listEmployees } from '../../rules/teamCalendar';
import { spacing } from '../../theme';
import { AppText, AvatarStack, Card, PhraseLine } from '../ui';

const MAX_NAMED_COUNT = 3;

const describeAbsence = ({ employee, startDate, endDate }) =>
  `${getFirstName(employee.fullName)} ${formatDateRange(startDate, endDate, 'dayMonthShort')}`;

export const AlsoAwayCard = memo(({ colleaguesAway, period }) => {
  const { t } = useTranslation('leave');
  const absences = colleaguesAway.filter(absence => doPeriodsOverlap(absence, period));
  if (absences.length === 0) {
    return null;
  }

  const descriptions = absences.slice(0, MAX_NAMED_COUNT).map(describeAbsence);
  if (absences.length > MAX_NAMED_COUNT) {
    descriptions.push(t('form.moreAway', { count: absences.length - MAX_NAMED_COUNT }));
  }
  return (
    <Card contentStyle={styles.card}>
      <AvatarStack people={listEmployees(absences)} />
      <View accessible style={styles.texts}>
        <AppText variant="caption" color="caption">
          {t('form.alsoAway')}
        </AppText>
        <PhraseLine phrases={descriptions} color="text" />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
