import { setUpTestServer } from '../testServer';

const DEMO_CREDENTIALS = { caseCode: 'R3WN8HCP', pin: '4829163705542718' };

const server = setUpTestServer();

it('shows HR’s reply to the sender of an anonymous report', async () => {
  const sendAsChloe = await server.signIn('chloe.whitmore');
  const { reportingKey, readers } = (await sendAsChloe('GET', '/home')).body.summary.whistle;
  const form = new FormData();
  const recipientIds = readers.map(({ id }) => id).join(',');
  Object.entries({ reportingKey, recipientIds, category: 'other', description: 'Text' }).forEach(
    ([name, value]) => form.append(name, value),
  );
  const { caseCode, pin } = (await server.send('POST', '/whistle/cases', form)).body;
  const { id } = (await sendAsChloe('GET', '/whistle/cases?status=received')).body.items.at(-1);

  await sendAsChloe('POST', `/whistle/cases/${id}/messages`, { body: 'Thanks', isInternal: false });

  const { body } = await server.send('POST', '/whistle/lookup', { caseCode, pin });
  expect(body.messages).toMatchObject([{ fromHr: true, body: 'Thanks' }]);
});

it('adds the reporter’s reply to a demo case', async () => {
  const { body } = await server.send('POST', '/whistle/reply', {
    ...DEMO_CREDENTIALS,
    body: 'More',
  });

  expect(body.messages.at(-1)).toMatchObject({ fromHr: false, body: 'More' });
});

it('answers 429 after five wrong PINs', async () => {
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await server.send('POST', '/whistle/lookup', { ...DEMO_CREDENTIALS, pin: '0' });
  }

  expect((await server.send('POST', '/whistle/lookup', DEMO_CREDENTIALS)).status).toBe(429);
});
