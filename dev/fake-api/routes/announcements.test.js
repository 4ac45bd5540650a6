// startTestServer validates each response against openapi.yaml.
import { startTestServer } from '../testServer';

let server;

beforeEach(async () => {
  server = await startTestServer();
});

afterEach(() => server.close());

it('marks an announcement as read', async () => {
  const send = await server.signIn('maya.okafor');
  const { id } = (await send('GET', '/announcements')).body.items.find(item => item.isUnread);

  await send('POST', `/announcements/${id}/read`);

  expect((await send('GET', `/announcements/${id}`)).body.isUnread).toBe(false);
});
