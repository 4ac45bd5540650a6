// A photo on a black full screen, with zoom. It is open while it is mounted.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { AppIconButton, AppText, PrivacyCover } from '../ui';
import { useZoom } from './useZoom';

const FOREGROUND_COLOR = '#FFFFFF';

/** Shows a spinner while there is no `uri`, unless `hasFailed` says that none will come. */
export const PhotoViewer = ({ uri, name, hasFailed = false, onClose }) => {
  const { t } = useTranslation('photo');
  const insets = useSafeAreaInsets();
  const { gesture, transform, isZoomed, toggleZoom } = useZoom();
  const [failedUri, setFailedUri] = useState(null);
  const isUnavailable = uri ? failedUri === uri : hasFailed;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's root view, so gestures need their own. */}
      <GestureHandlerRootView style={styles.screen}>
        <StatusBar barStyle="light-content" />
        {isUnavailable ? (
          <AppText role="alert" align="center" color={FOREGROUND_COLOR} style={styles.message}>
            {t('loadFailed')}
          </AppText>
        ) : (
          <ActivityIndicator aria-hidden color={FOREGROUND_COLOR} />
        )}
        <GestureDetector gesture={gesture}>
          <View style={StyleSheet.absoluteFill}>
            {uri && (
              <Animated.Image
                accessible
                aria-label={name}
                source={{ uri }}
                resizeMode="contain"
                onError={() => setFailedUri(uri)}
                style={[styles.image, { transform }]}
              />
            )}
          </View>
        </GestureDetector>
        <View style={[styles.bar, { paddingTop: insets.top }]}>
          <AppIconButton
            icon="close"
            color={FOREGROUND_COLOR}
            label={t('ui:close')}
            onPress={onClose}
          />
          <AppText variant="title" align="center" color={FOREGROUND_COLOR} style={styles.title}>
            {name}
          </AppText>
          <AppIconButton
            icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            color={FOREGROUND_COLOR}
            label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
            onPress={toggleZoom}
          />
        </View>
      </GestureHandlerRootView>
      <PrivacyCover />
    </Modal>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: '#000000' },
  image: { flex: 1 },
  message: { padding: spacing.xxl },
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    backgroundColor: 'rgba(0, 0, 0, 0.6)',
  },
  title: { flex: 1 },
});
