// The bare text input in the theme's type and colours. Its container draws border and focus.
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { typography, useAppTheme } from '../../theme';

const NUMBER_PAD_MODES = ['decimal', 'numeric', 'tel'];

export const ThemedTextInput = ({ variant = 'body', style, ...inputProps }) => {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  // A line height shifts the text of a single-line input on iOS, so it is left out.
  const { fontSize, fontWeight, letterSpacing } = typography[variant];
  // The number pads of iOS have no return key; these props add a Done button above them.
  const doneProps = NUMBER_PAD_MODES.includes(inputProps.inputMode) && {
    returnKeyType: 'done',
    inputAccessoryViewButtonLabel: t('actions.done'),
  };
  return (
    <TextInput
      placeholderTextColor={colors.caption}
      cursorColor={colors.primaryText}
      selectionColor={Platform.OS === 'ios' ? colors.primaryText : colors.primaryTint}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[styles.input, { fontSize, fontWeight, letterSpacing, color: colors.text }, style]}
      {...doneProps}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
