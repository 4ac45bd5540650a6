// startTestServer validates each response against openapi.yaml.
import { startTestServer } from '../testServer';

let server;
let send;

beforeEach(async () => {
  server = await startTestServer();
  send = await server.signIn('maya.okafor');
});

afterEach(() => server.close());

it('marks a notification as read', async () => {
  const { id } = (await send('GET', '/notifications')).body.items.find(item => item.isUnread);

  await send('POST', `/notifications/${id}/read`);

  const { items } = (await send('GET', '/notifications')).body;
  expect(items.find(item => item.id === id).isUnread).toBe(false);
});

it('mutes a mail category', async () => {
  await send('PATCH', '/me/mail-settings', { category: 'surveys', isEnabled: false });

  expect((await send('GET', '/me/mail-settings')).body.mutedCategories).toEqual(['surveys']);
});
