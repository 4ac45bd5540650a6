// A text input as a row of a ListSection: a small label, the text, and its error.
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, heights, spacing } from '../../theme';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { ThemedTextInput } from './ThemedTextInput';
import { useFocusState } from './useFocusState';

export const RowInput = ({ label, error, hint, ...inputProps }) => {
  const [isFocused, focusProps] = useFocusState(inputProps);
  return (
    <View style={styles.row}>
      <ThemedTextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        style={styles.input}
        {...inputProps}
        {...focusProps}
      />
      <FieldMessage error={error} hint={hint} style={styles.message} />
      <View aria-hidden style={styles.label}>
        <AppText
          variant="caption"
          color={isFocused ? 'primaryText' : 'caption'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  // The input extends under its label, so that the whole row is its touch target.
  input: {
    minHeight: heights.row,
    maxHeight: 200,
    paddingTop: 31,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  label: {
    position: 'absolute',
    top: 11,
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
  },
  message: { marginTop: -spacing.xs, paddingBottom: spacing.md },
});
