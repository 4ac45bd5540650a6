import { setUpTestServer } from '../testServer';

const server = setUpTestServer();

it.each([
  ['/allowances', ''],
  ['/allowances', '/planner'],
  ['/holiday-calendars', ''],
])('answers %s/{id}%s for a listed item', async (base, suffix) => {
  const send = await server.signIn('chloe.whitmore');
  const [{ id }] = (await send('GET', base)).body.items;

  expect((await send('GET', `${base}/${id}${suffix}`)).status).toBe(200);
});

it('refuses allowances to a manager', async () => {
  const send = await server.signIn('daniel.reid');

  expect((await send('GET', '/allowances')).status).toBe(403);
});
