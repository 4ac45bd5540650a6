// Keeps a screen out of the app switcher and, on Android, out of screenshots. Wrap its PageLayout.
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { PrivacyCover, PrivacyCoverContext } from '../ui';

// The flag applies to the whole window, and private screens can be stacked.
let secureCount = 0;

export const useIsAppActive = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/** Android takes the app switcher's picture before JavaScript learns that the app is inactive. */
export const useSecureWindow = isSecure => {
  const { screenPrivacy } = usePlatform();

  useEffect(() => {
    if (!isSecure) {
      return undefined;
    }
    secureCount += 1;
    screenPrivacy.setSecure(true);
    return () => {
      secureCount -= 1;
      screenPrivacy.setSecure(secureCount > 0);
    };
  }, [isSecure, screenPrivacy]);
};

export const PrivateScreen = ({ children }) => {
  const isAppActive = useIsAppActive();
  useSecureWindow(true);

  return (
    <PrivacyCoverContext value={!isAppActive}>
      <View style={styles.screen}>
        {children}
        <PrivacyCover />
      </View>
    </PrivacyCoverContext>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
