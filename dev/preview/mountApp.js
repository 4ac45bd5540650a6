// Runs the app with the browser platform.
import { AppRegistry, Appearance } from 'react-native';
import App from '../../src/App';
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

  AppRegistry.registerComponent('Staffnook', () => App);
  AppRegistry.runApplication('Staffnook', {
    rootTag: rootElement,
    initialProps: { platform: await createBrowserPlatform() },
  });
};
