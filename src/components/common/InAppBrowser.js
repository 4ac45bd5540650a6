// A web page inside a screen, with a skeleton until it has loaded. Change `key` to reload it.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { spacing, useAppTheme } from '../../theme';
import { SkeletonBlock, SkeletonGroup } from '../ui';

export const WebPageSkeleton = () => {
  const { colors } = useAppTheme();
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.skeleton, { backgroundColor: colors.background }]}
    >
      <SkeletonGroup>
        <SkeletonBlock height={480} radius={spacing.sm} />
      </SkeletonGroup>
    </View>
  );
};

/** `renderError` receives `{ statusCode }`, which is undefined after a network error. */
export const InAppBrowser = ({ uri, renderError }) => {
  const { WebView } = usePlatform().views;
  const [isLoaded, setIsLoaded] = useState(false);
  const [failure, setFailure] = useState(null);

  if (failure) {
    return renderError(failure);
  }
  return (
    <>
      <WebView
        uri={uri}
        onLoadEnd={() => setIsLoaded(true)}
        onError={() => setFailure({})}
        onHttpError={({ nativeEvent }) => setFailure({ statusCode: nativeEvent.statusCode })}
      />
      {!isLoaded && <WebPageSkeleton />}
    </>
  );
};

const styles = StyleSheet.create({
  skeleton: { padding: spacing.md },
});
