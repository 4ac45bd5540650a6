// Hides its parent in the app switcher. A Modal is above its screen's cover, so it needs its own.
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../theme';
import { AppIcon } from './AppIcon';

/** True inside a PrivateScreen while the app is inactive. */
export const PrivacyCoverContext = createContext(false);

export const PrivacyCover = () => {
  const { colors } = useAppTheme();
  const isCovered = useContext(PrivacyCoverContext);
  return (
    isCovered && (
      <View
        testID="privacy-cover"
        style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.background }]}
      >
        <AppIcon name="lock-outline" size={48} color="caption" />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
