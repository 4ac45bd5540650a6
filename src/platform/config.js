// Build-time settings from `.env`, and the device's language.
import Config from 'react-native-config';

export const readConfig = () => {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set. Copy .env.example to .env and rebuild the app.');
  }
  return {
    apiUrl: Config.API_URL.replace(/\/+$/, ''),
    deviceLanguage: new Intl.DateTimeFormat().resolvedOptions().locale.split('-')[0],
  };
};
