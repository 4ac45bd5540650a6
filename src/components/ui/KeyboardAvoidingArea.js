// Keeps its content above the keyboard. Android needs this too, as edge-to-edge windows do not resize.
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

export const KeyboardAvoidingArea = ({ style, children }) => {
  const insets = useSafeAreaInsets();
  // The keyboard covers the bottom inset, so the content's padding for it can go underneath.
  const keyboardOffset = insets.bottom > 0 ? spacing.sm - insets.bottom : 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={[styles.area, { paddingLeft: insets.left, paddingRight: insets.right }, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  area: { flex: 1 },
});
