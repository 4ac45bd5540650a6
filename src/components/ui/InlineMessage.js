// A tinted notice inside a page. `action` is `{ label, onPress }`; by default only danger is announced.
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useAppTheme } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';
import { useIsNarrow } from './useIsNarrow';

const ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
  brand: 'information-outline',
};

export const InlineMessage = ({
  tone = 'info',
  icon = ICONS[tone],
  title,
  message,
  action,
  isAnnounced = tone === 'danger',
  style,
}) => {
  const { background, text } = useAppTheme().tones[tone];
  const isNarrow = useIsNarrow();
  useAnnouncement(isAnnounced ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: background }, style]}>
      {icon && <AppIcon name={icon} size={18} color={text} />}
      <View style={isNarrow ? styles.column : styles.row}>
        <AppText
          role={isAnnounced ? 'alert' : undefined}
          variant="secondary"
          color={text}
          style={isNarrow ? styles.columnMessage : styles.rowMessage}
        >
          {Boolean(title) && <AppText variant="label" color={text}>{`${title} `}</AppText>}
          {message}
        </AppText>
        {action && <TextLink color={text} {...action} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  row: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  column: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  rowMessage: { flex: 1 },
  columnMessage: { alignSelf: 'stretch' },
});
