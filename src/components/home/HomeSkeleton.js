// Home's first load. It is grey, because the company's colours arrive with the content.
import { StyleSheet, View } from 'react-native';

import { heights, radii, spacing } from '../../theme';
import { Card, SkeletonBlock, SkeletonGroup } from '../ui';

const TileSkeleton = () => (
  <Card style={styles.grow} contentStyle={styles.tile}>
    <SkeletonBlock width={36} height={36} radius={radii.input} />
    <SkeletonBlock width="60%" height={14} />
    <SkeletonBlock width="85%" height={10} />
  </Card>
);

export const HomeSkeleton = () => (
  <SkeletonGroup style={styles.page}>
    <View style={styles.row}>
      <SkeletonBlock width={36} height={36} radius={radii.input} />
      <View style={styles.grow}>
        <SkeletonBlock width="50%" height={14} />
      </View>
      <SkeletonBlock width={44} height={44} />
    </View>
    <SkeletonBlock width="65%" height={24} />
    <SkeletonBlock width="35%" />
    <Card contentStyle={styles.row}>
      {[0, 1, 2].map(index => (
        <SkeletonBlock key={index} width="30%" height={58} radius={radii.input} />
      ))}
    </Card>
    {[0, 1, 2].map(index => (
      <View key={index} style={styles.row}>
        <TileSkeleton />
        <TileSkeleton />
      </View>
    ))}
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  page: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
  tile: { height: heights.tile, gap: 10, padding: 14 },
});
