// An in-memory `platform` prop. Tests drive and inspect it through `platform.controls`.
import { createFakeMedia } from './createFakeMedia';
import { createFakeUploads } from './createFakeUploads';
import { fakeViews } from './fakeViews';

const createKeyValueStore = entries => ({
  getItem: async key => entries.get(key) ?? null,
  setItem: async (key, value) => {
    if (typeof value !== 'string') {
      throw new TypeError(`value for key "${key}" must be a string`);
    }
    entries.set(key, value);
  },
  removeItem: async key => {
    entries.delete(key);
  },
});

/**
 * @param {object} [options]
 * @param {object} [options.stores] `controls.stores` of an earlier platform, to simulate a restart.
 *   Pass `{ keychain }` alone to simulate a reinstall on iOS.
 */
export const createFakePlatform = ({
  apiUrl = 'https://api.staffnook.test',
  deviceLanguage = 'en',
  isOnline = true,
  stores: previousStores,
} = {}) => {
  const stores = {
    keychain: new Map(),
    storage: new Map(),
    files: new Map(),
    ...previousStores,
  };
  const state = {
    isOnline,
    clipboardText: null,
    openSettingsCount: 0,
    isScreenSecure: false,
    crashEmployeeId: null,
    isCrashReporterPaused: false,
    recordedErrors: [],
  };
  const connectivityListeners = new Set();
  const media = createFakeMedia(stores.files);
  const { uploads, controls: uploadControls } = createFakeUploads(stores.files, state);

  return {
    config: { apiUrl, deviceLanguage },
    keychain: createKeyValueStore(stores.keychain),
    storage: {
      ...createKeyValueStore(stores.storage),
      getAllKeys: async () => [...stores.storage.keys()],
    },
    connectivity: {
      // Like NetInfo, reports the current state on subscription.
      subscribe: listener => {
        connectivityListeners.add(listener);
        listener(state.isOnline);
        return () => {
          connectivityListeners.delete(listener);
        };
      },
    },
    images: media.images,
    files: media.files,
    uploads,
    permissions: {
      openSettings: async () => {
        state.openSettingsCount += 1;
      },
    },
    clipboard: {
      setString: text => {
        state.clipboardText = text;
      },
    },
    screenPrivacy: {
      setSecure: isSecure => {
        state.isScreenSecure = isSecure;
      },
    },
    crashReporter: {
      setEmployeeId: employeeId => {
        state.crashEmployeeId = employeeId;
      },
      recordError: error => {
        if (!state.isCrashReporterPaused) {
          state.recordedErrors.push(error);
        }
      },
      setPaused: isPaused => {
        state.isCrashReporterPaused = isPaused;
      },
    },
    views: fakeViews,
    controls: {
      stores,
      state,
      setOnline: nextIsOnline => {
        state.isOnline = nextIsOnline;
        connectivityListeners.forEach(listener => listener(nextIsOnline));
      },
      ...media.controls,
      ...uploadControls,
    },
  };
};
