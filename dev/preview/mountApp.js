// Runs the app with the browser platform.
import { AppRegistry, Appearance } from 'react-native';
import App from '../../src/App';
import { i18n } from '../../src/i18n';
import { applyFontScale } from './fontScale';
import { createBrowserPlatform } from './platform/createBrowserPlatform';
import { getSetting, subscribeToSetting } from './settings';
import './app.css';
import './device.css';

const applyColorScheme = () => Appearance.setColorScheme(getSetting('colorScheme'));

const getDevice = () =>
  window.frameElement?.dataset.device ??
  new URLSearchParams(window.location.search).get('device') ??
  getSetting('device');

export const mountApp = async rootElement => {
  document.documentElement.classList.toggle('iphone', getDevice() === 'iphone');
  applyColorScheme();
  subscribeToSetting('colorScheme', applyColorScheme);
  applyFontScale(Number(getSetting('fontScale') ?? 1));
  // A missing key such as `title` would otherwise pass for text.
  i18n.options.parseMissingKeyHandler = (key, defaultValue) => defaultValue ?? `[missing ${key}]`;

  AppRegistry.registerComponent('Staffnook', () => App);
  AppRegistry.runApplication('Staffnook', {
    rootTag: rootElement,
    initialProps: { platform: await createBrowserPlatform() },
  });
};
