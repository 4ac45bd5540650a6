// One line of what an approver should know, with an icon and an optional `trailing` element.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppIcon, AppText } from '../ui';

export const ApprovalFact = ({ icon, color = 'textSecondary', trailing, children }) => (
  <View style={styles.fact}>
    <AppIcon name={icon} size={18} color={color} />
    <AppText
      variant={color === 'textSecondary' ? 'secondary' : 'status'}
      color={color}
      style={styles.text}
    >
      {children}
    </AppText>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
