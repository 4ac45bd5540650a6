// Switches between a few views. An option is `{ value, label, count?, badgeCount? }`.
import { StyleSheet, View } from 'react-native';

import { heights, radii, shadows, spacing, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { PressableArea } from './PressableArea';
import { useIsNarrow } from './useIsNarrow';

const TRACK_PADDING = 3;

export const SegmentedControl = ({ options, value, onChange, label }) => {
  const { colors, dark } = useAppTheme();
  const widthStyle = useIsNarrow() ? styles.contentWidth : styles.equalWidth;
  const selectedStyle = [
    shadows.segment,
    { backgroundColor: dark ? colors.background : colors.surface },
  ];
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[styles.segment, widthStyle, isSelected && selectedStyle]}
            contentStyle={styles.content}
          >
            <AppText
              variant={isSelected ? 'label' : 'status'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </AppText>
            {option.count !== undefined && (
              <AppText variant="secondary" color="textSecondary">
                {option.count}
              </AppText>
            )}
            <CountBadge count={option.badgeCount} isMuted={!isSelected} />
          </PressableArea>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    minHeight: heights.touchTarget,
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.card,
  },
  segment: { justifyContent: 'center', borderRadius: radii.card - TRACK_PADDING },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    padding: spacing.xs,
  },
  label: { flexShrink: 1 },
});
