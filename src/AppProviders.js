// The provider stack. Everything inside SessionProvider remounts when the session changes.
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppCrashBoundary } from './components/common';
import { ToastHost } from './components/ui';
import { AppearanceProvider } from './context/AppearanceProvider';
import { PlatformContext } from './context/PlatformContext';
import { SessionProvider } from './context/SessionContext';

export const AppProviders = ({ platform, children }) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PlatformContext value={platform}>
        <SessionProvider>
          <AppearanceProvider>
            <AppCrashBoundary>{children}</AppCrashBoundary>
            <ToastHost />
          </AppearanceProvider>
        </SessionProvider>
      </PlatformContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1 },
});
