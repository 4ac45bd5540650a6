// A person's photo over their initials, which show until it loads. `person` is `{ id, fullName, photoUrl? }`.
import { Image, StyleSheet, View } from 'react-native';
import { Avatar } from 'react-native-paper';

import { radii, useAppTheme } from '../../theme';
import { getInitials } from './getInitials';

const HASH_MODULUS = 65521;

const hashText = text =>
  Array.from(text).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );

export const PersonAvatar = ({ person, size = 40 }) => {
  const { avatars } = useAppTheme();
  const { background, text } = avatars[hashText(person.id) % avatars.length];
  return (
    <View aria-hidden>
      <Avatar.Text
        label={getInitials(person.fullName)}
        size={size}
        color={text}
        maxFontSizeMultiplier={1}
        style={{ backgroundColor: background }}
        labelStyle={[styles.initials, { fontSize: Math.round(size * 0.36) }]}
      />
      {person.photoUrl && (
        <Image
          testID="person-photo"
          source={{ uri: person.photoUrl }}
          style={[styles.photo, { width: size, height: size }]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  initials: { fontWeight: '600' },
  photo: { position: 'absolute', borderRadius: radii.full },
});
