// Browser entry point: the app alone on a phone-sized page, the control panel around it on a desktop.
const DESKTOP_MIN_WIDTH = 700;

const rootElement = document.getElementById('root');

if (window.innerWidth >= DESKTOP_MIN_WIDTH) {
  import('./panel/mountPanel').then(({ mountPanel }) => mountPanel(rootElement));
} else {
  import('./mountApp').then(({ mountApp }) => mountApp(rootElement));
}
