// The dates of a request, as the heading of its detail.
import { StyleSheet, View } from 'react-native';

import { formatDateRange } from '../../i18n';
import { AppText } from '../ui';
import { describeWeekdays } from './leaveText';

export const LeavePeriodHeading = ({ request, style }) => (
  <View style={[styles.heading, style]}>
    <AppText variant="display">
      {formatDateRange(request.startDate, request.endDate, 'dayMonthYear')}
    </AppText>
    <AppText color="textSecondary">{describeWeekdays(request)}</AppText>
  </View>
);

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
