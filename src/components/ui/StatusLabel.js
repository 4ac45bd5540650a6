// A status as a dot, or an icon, and a word. `tone` is success, warning, danger, info or neutral.
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export const StatusLabel = ({ label, tone = 'neutral', icon }) => {
  const { dot, text } = useAppTheme().tones[tone];
  return (
    <View style={styles.status}>
      {icon ? (
        <AppIcon name={icon} size={16} color={text} />
      ) : (
        <View style={[styles.dot, { backgroundColor: dot }]} />
      )}
      <AppText variant="status" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
