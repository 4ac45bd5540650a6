// The card at the top of a task or a document: icon, kind, title and status, above optional rows.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { ListSection } from './ListSection';

export const HeadingCard = ({ icon, caption, title, status, children }) => (
  <ListSection dividerInset="none">
    <View style={styles.heading}>
      <View style={styles.row}>
        <IconTile icon={icon} />
        <View style={styles.texts}>
          <AppText variant="label" color="textSecondary">
            {caption}
          </AppText>
          {status}
        </View>
      </View>
      <AppText role="heading" variant="number">
        {title}
      </AppText>
    </View>
    {children}
  </ListSection>
);

const styles = StyleSheet.create({
  heading: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
