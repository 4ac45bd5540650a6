// A person's initials, in a colour that follows from their id. `person` is `{ id, fullName }`.
import { StyleSheet } from 'react-native';
import { Avatar } from 'react-native-paper';

import { useAppTheme } from '../../theme';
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
    <Avatar.Text
      aria-hidden
      label={getInitials(person.fullName)}
      size={size}
      color={text}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: background }}
      labelStyle={[styles.initials, { fontSize: Math.round(size * 0.36) }]}
    />
  );
};

const styles = StyleSheet.create({
  initials: { fontWeight: '600' },
});
