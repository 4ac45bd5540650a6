// Preview settings. They live in localStorage, which the panel, the app's frame and Playwright share.
const PREFIX = 'preview.';

export const getSetting = name => localStorage.getItem(PREFIX + name);

export const isSettingEnabled = name => getSetting(name) === 'true';

export const setSetting = (name, value) => localStorage.setItem(PREFIX + name, String(value));

/** Calls `listener` when another window, such as the panel, changes the setting. */
export const subscribeToSetting = (name, listener) => {
  const handleStorage = event => {
    if (event.key === PREFIX + name) {
      listener();
    }
  };
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
};
