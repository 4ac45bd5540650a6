// The steps of a request, in a titled card. A step is `{ title, subtitle?, reason?, state }`,
// where `state` is done, current, future, rejected or cancelled.
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useAppTheme } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Card } from './Card';
import { InlineMessage } from './InlineMessage';
import { SectionHeader } from './SectionHeader';

const StepMarker = ({ state }) => {
  const { colors, tones } = useAppTheme();
  const {
    icon,
    iconColor,
    fill,
    border = fill,
  } = {
    done: { icon: 'check', iconColor: 'onPrimary', fill: colors.primary },
    current: { icon: 'dots-horizontal', iconColor: 'warning', border: tones.warning.dot },
    future: { border: colors.outline },
    rejected: { icon: 'close', iconColor: 'onDangerFill', fill: colors.dangerFill },
    cancelled: { icon: 'close', iconColor: 'textSecondary', fill: colors.track },
  }[state];
  return (
    <View style={[styles.marker, { backgroundColor: fill, borderColor: border }]}>
      {icon && <AppIcon name={icon} size={16} color={iconColor} />}
    </View>
  );
};

export const Timeline = ({ title, steps }) => {
  const { colors } = useAppTheme();
  return (
    <View>
      <SectionHeader title={title} />
      <Card>
        {steps.map((step, index) => {
          const nextStep = steps[index + 1];
          return (
            <View key={step.title} accessible style={styles.step}>
              <View style={styles.rail}>
                <StepMarker state={step.state} />
                {nextStep && (
                  <View
                    style={[
                      styles.line,
                      { backgroundColor: nextStep.state === 'done' ? colors.bar : colors.track },
                    ]}
                  />
                )}
              </View>
              <View style={[styles.texts, nextStep && styles.spaced]}>
                <AppText variant="rowTitle">{step.title}</AppText>
                {Boolean(step.subtitle) && (
                  <AppText variant="secondary" color="textSecondary">
                    {step.subtitle}
                  </AppText>
                )}
                {Boolean(step.reason) && (
                  <InlineMessage
                    tone={step.state === 'rejected' ? 'danger' : 'neutral'}
                    icon={null}
                    message={step.reason}
                    style={styles.reason}
                  />
                )}
              </View>
            </View>
          );
        })}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.full,
  },
  line: { flex: 1, width: 2, marginVertical: 3, borderRadius: radii.full },
  texts: { flex: 1, gap: 2, paddingTop: 2 },
  spaced: { minHeight: 48, paddingBottom: 18 },
  reason: { marginTop: spacing.xs },
});
