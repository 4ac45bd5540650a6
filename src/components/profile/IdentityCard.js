// The top of a profile: avatar, name and job title.
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText, Card, PersonAvatar } from '../ui';

export const IdentityCard = ({ employee, photoUrl = employee.photoUrl, children }) => (
  <Card contentStyle={styles.content}>
    <PersonAvatar person={{ ...employee, photoUrl }} size={72} />
    <AppText role="heading" variant="display" align="center" style={styles.name}>
      {employee.fullName}
    </AppText>
    {Boolean(employee.jobTitle) && (
      <AppText color="textSecondary" align="center">
        {employee.jobTitle}
      </AppText>
    )}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 2, paddingVertical: spacing.xl },
  name: { maxWidth: '100%', marginTop: spacing.md },
});
