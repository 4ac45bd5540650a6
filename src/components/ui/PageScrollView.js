// A page's scrolling body: screen padding, gaps between groups and optional pull to refresh.
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { useRefreshControl } from './useRefreshControl';

export const PageScrollView = ({
  ref,
  onRefresh,
  isDense = false,
  contentStyle,
  ...scrollProps
}) => {
  const insets = useSafeAreaInsets();
  const ownRef = useRef(null);
  const scrollRef = ref ?? ownRef;
  const keyboardProps = useFocusedInputScroll(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      {...keyboardProps}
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
