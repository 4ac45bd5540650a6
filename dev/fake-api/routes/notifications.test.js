import { setUpTestServer } from '../testServer';

const server = setUpTestServer();
let send;

beforeEach(async () => {
  send = await server.signIn('maya.okafor');
});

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
