// The first load of the Approvals list, in the shape of its cards.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ListSection, SkeletonBlock, SkeletonGroup } from '../ui';

const CARD_INDEXES = [0, 1, 2];

export const ApprovalListSkeleton = () => (
  <SkeletonGroup style={styles.page}>
    <SkeletonBlock width={104} style={styles.title} />
    {CARD_INDEXES.map(cardIndex => (
      <ListSection key={cardIndex}>
        <View style={[styles.block, styles.row]}>
          <SkeletonBlock width={40} height={40} />
          <View style={[styles.lines, styles.grow]}>
            <SkeletonBlock width="70%" height={14} />
            <SkeletonBlock width="50%" height={10} />
          </View>
          <SkeletonBlock width={56} />
        </View>
        <View style={[styles.block, styles.lines]}>
          <SkeletonBlock width="55%" />
          <SkeletonBlock width="65%" />
        </View>
      </ListSection>
    ))}
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  page: { gap: spacing.md, padding: spacing.lg },
  title: { marginTop: 6, marginLeft: spacing.xs },
  block: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { gap: spacing.md },
  grow: { flex: 1 },
});
