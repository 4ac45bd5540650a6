// The sheet with Cancel and Done that holds an iOS picker, which has no dialog of its own.
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const IosPickerSheet = ({ onConfirm, onDismiss, children }) => {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={[styles.scrim, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} style={styles.scrim} onPress={onDismiss} />
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <View style={styles.actions}>
            <Button
              textColor={colors.onSurfaceVariant}
              contentStyle={styles.button}
              onPress={onDismiss}
            >
              {t('actions.cancel')}
            </Button>
            <Button textColor={colors.primaryText} contentStyle={styles.button} onPress={onConfirm}>
              {t('actions.done')}
            </Button>
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  sheet: { borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  actions: { flexDirection: 'row', justifyContent: 'space-between', padding: 8 },
  button: { minHeight: 44 },
});
