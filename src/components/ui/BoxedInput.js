// An outlined text input with its label above and its error or hint below.
import { StyleSheet, View } from 'react-native';

import { heights, radii, spacing, useAppTheme } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { ThemedTextInput } from './ThemedTextInput';
import { useFocusState } from './useFocusState';

export const BoxedInput = ({
  label,
  error,
  hint,
  icon,
  leading,
  trailing,
  style,
  ...inputProps
}) => {
  const { colors, tones } = useAppTheme();
  const [isFocused, focusProps] = useFocusState(inputProps);
  const activeColor = error ? tones.danger.dot : colors.primaryText;
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <AppText aria-hidden variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          trailing && styles.boxWithTrailing,
          {
            backgroundColor: colors.surface,
            borderColor: isFocused || error ? activeColor : colors.outline,
          },
          isFocused && { boxShadow: `0 0 0 1px ${activeColor}` },
        ]}
      >
        {icon ? <AppIcon name={icon} size={20} color="caption" /> : leading}
        <ThemedTextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
          {...focusProps}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  boxWithTrailing: { paddingRight: 2 },
  input: { flex: 1, minHeight: heights.input - 2 },
  multiline: {
    minHeight: 94,
    maxHeight: 200,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
