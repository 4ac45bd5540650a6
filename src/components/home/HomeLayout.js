// Home's frame: the brand colour behind the status bar, and one scroll view for header and body.
import { useContext } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WHITE } from '../../rules/color';
import { spacing, useAppTheme } from '../../theme';
import { PageBannerContext, useRefreshControl } from '../ui';

export const HomeLayout = ({ header, onRefresh, children }) => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const banner = useContext(PageBannerContext);
  const refreshControl = useRefreshControl(onRefresh, { tintColor: colors.onHeader });
  return (
    <View style={[styles.page, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      <StatusBar barStyle={colors.onHeader === WHITE ? 'light-content' : 'dark-content'} />
      <View style={[styles.backdrop, { backgroundColor: colors.header }]} />
      {banner}
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom, backgroundColor: colors.background },
        ]}
      >
        {header}
        <View style={styles.body}>{children}</View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  // Shows behind the status bar, and above the header while the page is pulled down.
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, height: '50%' },
  content: { flexGrow: 1 },
  body: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
