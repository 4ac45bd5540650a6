// A single-choice filter that scrolls to the screen's edges. An option is `{ value, label }`.
import { ScrollView, StyleSheet } from 'react-native';

import { heights, radii, spacing, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

const CHIP_HIT_SLOP = (heights.touchTarget - heights.chip) / 2;

export const FilterChips = ({ options, value, onChange, label }) => {
  const { colors } = useAppTheme();
  return (
    <ScrollView
      role="radiogroup"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={CHIP_HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              {
                backgroundColor: isSelected ? colors.primary : colors.surface,
                borderColor: isSelected ? colors.primary : colors.border,
              },
            ]}
          >
            <AppText
              variant={isSelected ? 'label' : 'status'}
              color={isSelected ? 'onPrimary' : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </PressableArea>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -CHIP_HIT_SLOP },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: CHIP_HIT_SLOP },
  chip: {
    minHeight: heights.chip,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
  },
});
