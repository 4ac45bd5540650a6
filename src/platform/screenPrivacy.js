// Hides the screen from Android's app switcher and screenshots. iOS has no such flag; the app draws a cover.
import { NativeModules, Platform } from 'react-native';

export const screenPrivacy = {
  setSecure: isSecure => {
    if (Platform.OS === 'android') {
      NativeModules.ScreenPrivacy.setSecure(isSecure);
    }
  },
};
