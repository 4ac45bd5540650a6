import { setUpTestServer } from '../testServer';

const server = setUpTestServer();

it('marks an announcement as read', async () => {
  const send = await server.signIn('maya.okafor');
  const { id } = (await send('GET', '/announcements')).body.items.find(item => item.isUnread);

  await send('POST', `/announcements/${id}/read`);

  expect((await send('GET', `/announcements/${id}`)).body.isUnread).toBe(false);
});
