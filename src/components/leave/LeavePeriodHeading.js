// The dates of a request, as the heading of its detail.
import { StyleSheet, View } from 'react-native';

import { formatDateRange } from '../../i18n';
import { AppText, useIsNarrow } from '../ui';
import { describeWeekdays } from './leaveText';

export const LeavePeriodHeading = ({ request, style }) => {
  const formatName = useIsNarrow() ? 'dayMonthShortYear' : 'dayMonthYear';
  return (
    <View style={[styles.heading, style]}>
      <AppText variant="display">
        {formatDateRange(request.startDate, request.endDate, formatName)}
      </AppText>
      <AppText color="textSecondary">{describeWeekdays(request)}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
