// Simulates the system's text size, which react-native-web ignores. Call it before the first render.
import { Dimensions } from 'react-native';
import { typography } from '../../src/theme';

export const applyFontScale = fontScale => {
  Dimensions.get('window').fontScale = fontScale;
  for (const variant of Object.values(typography)) {
    variant.fontSize *= fontScale;
    variant.lineHeight *= fontScale;
  }
};
