// Reads the theme of the nearest Paper provider, typed with the app's own tokens.
import { useTheme } from 'react-native-paper';

/** @returns {ReturnType<typeof import('./createTheme').createTheme>} */
export const useAppTheme = () => useTheme();
