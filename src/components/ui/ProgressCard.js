// How much of something is done: a headline, a percentage, a sentence and a bar.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { ProgressTrack } from './ProgressTrack';

export const ProgressCard = ({ title, message, doneCount, totalCount }) => {
  const progress = doneCount / totalCount;
  // 199 of 200 would otherwise round to 100%.
  const percent = Math.min(Math.round(progress * 100), doneCount < totalCount ? 99 : 100);
  return (
    <Card>
      <View style={styles.headline}>
        <AppText role="heading" variant="display" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="title" color="primaryText">
          {`${percent}%`}
        </AppText>
      </View>
      <AppText variant="secondary" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <ProgressTrack progress={progress} label={title} />
    </Card>
  );
};

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  title: { flex: 1 },
  message: { paddingTop: 2, paddingBottom: spacing.md },
});
