// A modal sheet above the keyboard. The scrim and Android's Back button call `onDismiss`.
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useAppTheme } from '../../theme';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { PrivacyCover } from './PrivacyCover';
import { SheetPanel } from './SheetPanel';
import { ToastHost } from './ToastHost';
import { useReducedMotion } from './useReducedMotion';

export const BottomSheet = ({ visible, onDismiss, ...panelProps }) => {
  const { t } = useTranslation('ui');
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  if (!visible) {
    return null;
  }

  // With the keyboard open, a tap outside only closes the keyboard, which keeps the typed text.
  const handleScrimPress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onDismiss());

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingArea style={{ backgroundColor: colors.scrim }}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={handleScrimPress}
          style={[styles.scrim, { minHeight: insets.top + spacing.xl }]}
        />
        <SheetPanel onDismiss={onDismiss} {...panelProps} />
      </KeyboardAvoidingArea>
      <ToastHost isNested />
      <PrivacyCover />
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, outlineWidth: 0, outlineStyle: 'solid' },
});
