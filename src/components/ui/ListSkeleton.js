// The first load of a list: an optional summary card, then one section per entry of `rowCounts`.
import { StyleSheet, View } from 'react-native';

import { heights, radii, spacing } from '../../theme';
import { Card } from './Card';
import { ListSection } from './ListSection';
import { SkeletonBlock } from './SkeletonBlock';
import { SkeletonGroup } from './SkeletonGroup';

const TITLE_WIDTHS = ['80%', '70%', '90%'];

const SummarySkeleton = () => (
  <Card contentStyle={styles.summary}>
    <View style={styles.spread}>
      <SkeletonBlock width="40%" height={36} radius={radii.input} />
      <SkeletonBlock width="30%" />
    </View>
    <SkeletonBlock height={10} />
    <View style={styles.spread}>
      {[0, 1, 2, 3].map(index => (
        <SkeletonBlock key={index} width="20%" />
      ))}
    </View>
  </Card>
);

const RowSkeleton = ({ titleWidth }) => (
  <View style={styles.row}>
    <SkeletonBlock width={40} height={40} radius={radii.input} />
    <View style={styles.texts}>
      <SkeletonBlock width={titleWidth} height={14} />
      <SkeletonBlock width="45%" height={10} />
    </View>
    <SkeletonBlock width={64} />
  </View>
);

/** Pass `isPadded={false}` inside a body that already has the screen padding. */
export const ListSkeleton = ({ hasSummary = false, rowCounts = [3, 2], isPadded = true }) => (
  <SkeletonGroup style={isPadded && styles.padded}>
    {hasSummary && <SummarySkeleton />}
    {rowCounts.map((rowCount, sectionIndex) => (
      <View key={sectionIndex}>
        <SkeletonBlock width={76} style={styles.title} />
        <ListSection dividerInset="tile">
          {Array.from({ length: rowCount }, (_, index) => (
            <RowSkeleton key={index} titleWidth={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
          ))}
        </ListSection>
      </View>
    ))}
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  padded: { padding: spacing.lg },
  summary: { gap: spacing.lg },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { marginLeft: spacing.xs, marginTop: 6, marginBottom: spacing.md },
  row: {
    height: heights.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.sm },
});
