// Short phrases separated by dots. The line wraps between phrases before it wraps inside one.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';

export const PhraseLine = ({ phrases, variant = 'secondary', color = 'textSecondary' }) => (
  <View style={styles.line}>
    {phrases.map((phrase, index) => (
      <AppText key={index} variant={variant} color={color} style={styles.phrase}>
        {index < phrases.length - 1 ? `${phrase}\u00A0·` : phrase}
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  phrase: { flexShrink: 1 },
});
