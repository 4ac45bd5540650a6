// Returns the first letters of a name's first and last words.
export const getInitials = name => {
  // Array.from splits by code point, which keeps a letter outside the BMP whole.
  const letters = name
    .normalize()
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return (letters.length > 1 ? [letters[0], letters[letters.length - 1]] : letters)
    .join('')
    .toUpperCase();
};
