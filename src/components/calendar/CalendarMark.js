// The symbol of a calendar day: `kind` is approved, pending or holiday.
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '../../theme';

export const CalendarMark = ({ kind }) => {
  const { colors } = useAppTheme();
  const kindStyle = {
    approved: [styles.pill, { backgroundColor: colors.primary, borderColor: colors.bar }],
    pending: [styles.pill, { borderColor: colors.primaryText }],
    holiday: [styles.dot, { backgroundColor: colors.accent }],
  }[kind];
  return <View style={kindStyle} />;
};

const styles = StyleSheet.create({
  pill: { width: 16, height: 7, borderWidth: 1.5, borderRadius: radii.full },
  dot: { width: 6, height: 6, borderRadius: radii.full },
});
