// The `platform` prop on browser APIs.
import { setSetting, subscribeToSetting } from '../settings';
import { DatePicker } from './DatePicker';
import { createFiles } from './files';
import { images } from './images';
import { Picker } from './Picker';
import { isOnline, sendMultipart } from './network';
import { keychain, storage } from './stores';
import { WebView } from './WebView';

const subscribeToConnectivity = listener => {
  const notifyListener = () => listener(isOnline());
  const unsubscribeFromSetting = subscribeToSetting('isOffline', notifyListener);
  window.addEventListener('online', notifyListener);
  window.addEventListener('offline', notifyListener);
  notifyListener();
  return () => {
    unsubscribeFromSetting();
    window.removeEventListener('online', notifyListener);
    window.removeEventListener('offline', notifyListener);
  };
};

const ignoreCall = () => {};

export const createBrowserPlatform = async () => ({
  config: {
    apiUrl: `${window.location.origin}/api`,
    deviceLanguage: navigator.language.split('-')[0],
  },
  keychain,
  storage,
  connectivity: { subscribe: subscribeToConnectivity },
  images,
  files: await createFiles(),
  uploads: { sendMultipart },
  // Behaves as a user who grants the permission in Settings.
  permissions: { openSettings: async () => setSetting('isPermissionDenied', false) },
  clipboard: { setString: text => navigator.clipboard.writeText(text) },
  screenPrivacy: { setSecure: ignoreCall },
  crashReporter: { setEmployeeId: ignoreCall, recordError: ignoreCall, setPaused: ignoreCall },
  views: { DatePicker, Picker, WebView },
});
