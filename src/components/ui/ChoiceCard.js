// One answer of a question, as a card of its own. `role` is radio or checkbox.
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, spacing, useAppTheme } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

export const ChoiceCard = ({ label, marker, isSelected, role = 'radio', onPress }) => {
  const { colors } = useAppTheme();
  const selectedStyle = {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primaryText,
    boxShadow: `0 0 0 1px ${colors.primaryText}`,
  };
  return (
    <Card
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={isSelected && selectedStyle}
      contentStyle={styles.content}
    >
      {marker !== undefined && (
        <IconTile tone={isSelected ? 'solid' : 'neutral'} size={34} isRound>
          <AppText
            variant="bodyStrong"
            color={isSelected ? 'onPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {marker}
          </AppText>
        </IconTile>
      )}
      <AppText
        variant={isSelected ? 'bodyStrong' : 'rowTitle'}
        color={isSelected ? 'primaryText' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
      {isSelected && <AppIcon name="check" color="primaryText" />}
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  label: { flex: 1 },
});
