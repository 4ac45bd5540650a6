// A text input as a row of a ListSection: a small label, the text, and its error.
import { StyleSheet, View } from 'react-native';

import { heights, spacing } from '../../theme';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { ThemedTextInput } from './ThemedTextInput';
import { useFocusState } from './useFocusState';

// The input extends this far over its label, so that the whole row is its touch target.
const LABEL_OVERLAP = 27;

export const RowInput = ({ label, error, hint, ...inputProps }) => {
  const [isFocused, focusProps] = useFocusState(inputProps);
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="caption"
        color={isFocused ? 'primaryText' : 'caption'}
        style={styles.label}
      >
        {label}
      </AppText>
      <ThemedTextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        style={styles.input}
        {...inputProps}
        {...focusProps}
      />
      <FieldMessage error={error} hint={hint} style={styles.message} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  label: { paddingTop: 11 },
  input: {
    minHeight: heights.row,
    maxHeight: 200,
    marginTop: -LABEL_OVERLAP,
    paddingTop: LABEL_OVERLAP + spacing.xs,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  message: { marginTop: -spacing.xs, paddingBottom: spacing.md },
});
