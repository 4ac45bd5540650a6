// Keeps a screen out of the app switcher and, on Android, out of screenshots. Wrap its PageLayout.
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { useAppTheme } from '../../theme';
import { AppIcon } from '../ui';

// The flag applies to the whole window, and private screens can be stacked.
let mountedCount = 0;

export const useIsAppActive = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

export const PrivateScreen = ({ children }) => {
  const { screenPrivacy } = usePlatform();
  const { colors } = useAppTheme();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    mountedCount += 1;
    screenPrivacy.setSecure(true);
    return () => {
      mountedCount -= 1;
      screenPrivacy.setSecure(mountedCount > 0);
    };
  }, [screenPrivacy]);

  return (
    <View style={styles.screen}>
      {children}
      {!isAppActive && (
        <View
          testID="privacy-cover"
          style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.background }]}
        >
          <AppIcon name="lock-outline" size={48} color="caption" />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center' },
});
