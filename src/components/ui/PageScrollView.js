// A page's scrolling body: screen padding, gaps between groups and optional pull to refresh.
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { useRefreshControl } from './useRefreshControl';

export const PageScrollView = ({ onRefresh, isDense = false, contentStyle, ...scrollProps }) => {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        styles.content,
        isDense && styles.dense,
        { paddingBottom: spacing.lg + insets.bottom },
        contentStyle,
      ]}
      {...scrollProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  dense: { gap: spacing.md },
});
