// One message of a case with its author and date. The reader's own side is on the right.
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../i18n';
import { radii, spacing, useAppTheme } from '../../theme';
import { AppText } from '../ui';

/** `variant` is own, other or note. */
export const MessageBubble = ({ variant, author, body, createdAt }) => {
  const { colors, tones } = useAppTheme();
  const { fill, border, text } = {
    own: { fill: colors.primary, border: colors.primary, text: colors.onPrimary },
    other: { fill: colors.surface, border: colors.border, text: colors.text },
    note: { fill: tones.warning.background, border: tones.warning.dot, text: colors.text },
  }[variant];

  return (
    <View style={[styles.message, variant !== 'other' && styles.ownMessage]}>
      <View
        style={[styles.bubble, styles[variant], { backgroundColor: fill, borderColor: border }]}
      >
        <AppText selectable color={text}>
          {body}
        </AppText>
      </View>
      <AppText
        variant="caption"
        color="caption"
        align={variant === 'other' ? 'left' : 'right'}
        style={styles.caption}
      >
        {`${author} · ${formatDate(createdAt, 'weekdayShortDayMonthShort')}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: spacing.xs },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radii.bubble,
    borderWidth: 1,
  },
  own: { borderBottomRightRadius: spacing.xs },
  other: { borderBottomLeftRadius: spacing.xs },
  note: { borderBottomRightRadius: spacing.xs, borderStyle: 'dashed' },
  caption: { paddingHorizontal: spacing.xs },
});
