// Explains a process in numbered steps. `steps` is `[{ title, hint }]`.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, Card, IconTile } from '../ui';

export const StepsCard = ({ title, steps }) => (
  <Card contentStyle={styles.card}>
    <AppText role="heading" variant="title">
      {title}
    </AppText>
    {steps.map((step, index) => (
      <View key={step.title} accessible style={styles.step}>
        <IconTile size={28} isRound>
          <AppText variant="label" color="primaryText" maxFontSizeMultiplier={1}>
            {index + 1}
          </AppText>
        </IconTile>
        <View style={styles.texts}>
          <AppText variant="rowTitle">{step.title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {step.hint}
          </AppText>
        </View>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
