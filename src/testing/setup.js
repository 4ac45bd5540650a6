// Runs before each app test file.
import { configure } from '@testing-library/react-native';

import { i18n } from '../i18n';
import { FakeWebSocket } from './FakeWebSocket';

// `findBy` and `waitFor` default to 1 s, which a busy machine exceeds.
configure({ asyncUtilTimeout: 15_000 });

global.WebSocket = FakeWebSocket;

beforeEach(() => {
  FakeWebSocket.instances = [];
});
beforeEach(() => i18n.changeLanguage('en'));
