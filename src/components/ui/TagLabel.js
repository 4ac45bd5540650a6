// A short fact on a tinted background, such as "63 days left".
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useAppTheme } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export const TagLabel = ({ label, tone = 'neutral', icon, style }) => {
  const { background, text } = useAppTheme().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: background }, style]}>
      {icon && <AppIcon name={icon} size={14} color={text} />}
      <AppText variant="caption" weight="500" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
