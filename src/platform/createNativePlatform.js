// The `platform` prop on a phone. docs/native.md lists its interface.
import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { readConfig } from './config';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { files } from './files';
import { images } from './images';
import { keychain } from './keychain';
import { screenPrivacy } from './screenPrivacy';
import { createStorage } from './storage';
import { uploads } from './uploads';
import { AndroidDatePicker } from './views/AndroidDatePicker';
import { IosDatePicker } from './views/IosDatePicker';
import { Picker } from './views/Picker';
import { WebView } from './views/WebView';

export const createNativePlatform = () => {
  const config = readConfig();
  return {
    config,
    keychain,
    storage: createStorage(),
    connectivity: createConnectivity(config.apiUrl),
    images,
    files,
    uploads,
    permissions: { openSettings: () => openSettings('application') },
    clipboard: { setString: text => Clipboard.setString(text) },
    screenPrivacy,
    crashReporter: createCrashReporter(),
    views: {
      DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
      Picker,
      WebView,
    },
  };
};
