// The first few people of a group, as overlapping avatars.
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useAppTheme } from '../../theme';
import { PersonAvatar } from './PersonAvatar';

export const AvatarStack = ({ people, size = 32, maximumCount = 3 }) => {
  const { colors } = useAppTheme();
  return (
    <View style={styles.stack}>
      {people.slice(0, maximumCount).map((person, index) => (
        <View
          key={person.id}
          style={[
            styles.ring,
            index > 0 && styles.overlapping,
            { backgroundColor: colors.surface },
          ]}
        >
          <PersonAvatar person={person} size={size} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  ring: { padding: 2, borderRadius: radii.full },
  overlapping: { marginLeft: -spacing.sm },
});
