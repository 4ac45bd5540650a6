// A stack of blank list rows in the company's colours, for empty states.
import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing, useAppTheme } from '../../theme';
import { AppIcon } from './AppIcon';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { SkeletonBlock } from './SkeletonBlock';

export const EmptyIllustration = ({ icon, badgeIcon }) => {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <View
        style={[
          styles.layer,
          styles.backLayer,
          { backgroundColor: colors.primaryContainer, borderColor: colors.border },
        ]}
      />
      <View
        style={[
          styles.layer,
          styles.middleLayer,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      />
      <Card style={styles.front} contentStyle={styles.row}>
        <IconTile icon={icon} />
        <View style={styles.lines}>
          <SkeletonBlock width="88%" height={10} />
          <SkeletonBlock width="52%" height={8} />
        </View>
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <AppIcon name={badgeIcon} size={18} color="onAccent" />
        </View>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', marginBottom: spacing.sm },
  layer: {
    height: 12,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  backLayer: { width: 176 },
  middleLayer: { width: 208 },
  front: { ...shadows.summary, width: 240 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
