// A centred picture, title, hint and action in place of a page's content.
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing, useAppTheme } from '../../theme';
import { AppButton } from './AppButton';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

/** Shows `illustration`, or else `icon` in a circle of `tone`. `action` holds AppButton's props. */
export const StateMessage = ({
  illustration,
  icon,
  tone = 'neutral',
  title,
  message,
  action,
  children,
}) => {
  const { colors, tones } = useAppTheme();
  // The tones' own backgrounds are too faint on the screen's grey.
  const circleColor = tone === 'neutral' ? colors.border : `${tones[tone].dot}26`;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      {illustration ?? (
        <View style={[styles.circle, { backgroundColor: circleColor }]}>
          <AppIcon name={icon} size={32} color={tones[tone].text} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="number" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <AppButton style={styles.action} {...action} />}
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  circle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  texts: { maxWidth: 320, gap: spacing.sm },
  action: { minWidth: 200, maxWidth: '100%', marginTop: spacing.xs, paddingHorizontal: spacing.sm },
});
