// The bare text input in the theme's type and colours. Its container draws border and focus.
import { Platform, StyleSheet, TextInput } from 'react-native';

import { typography, useAppTheme } from '../../theme';

export const ThemedTextInput = ({ variant = 'body', style, ...inputProps }) => {
  const { colors, dark } = useAppTheme();
  // A line height shifts the text of a single-line input on iOS, so it is left out.
  const { fontSize, fontWeight, letterSpacing } = typography[variant];
  return (
    <TextInput
      placeholderTextColor={colors.caption}
      cursorColor={colors.primaryText}
      selectionColor={Platform.OS === 'ios' ? colors.primaryText : colors.primaryTint}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[styles.input, { fontSize, fontWeight, letterSpacing, color: colors.text }, style]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
