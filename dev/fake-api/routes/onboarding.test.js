import { setUpTestServer } from '../testServer';

const server = setUpTestServer();

it.each([
  ['/onboarding-templates', item => item.id],
  ['/onboarding-checklists', item => item.employee.id],
  ['/documents', item => `${item.id}/readers`],
])('answers %s and its first item in the declared shape', async (listPath, getItemPath) => {
  const sendAsAdmin = await server.signIn('chloe.whitmore');
  const { body } = await sendAsAdmin('GET', listPath);

  expect((await sendAsAdmin('GET', `${listPath}/${getItemPath(body.items[0])}`)).status).toBe(200);
});

it('refuses a task to the owner’s manager', async () => {
  const sendAsMaya = await server.signIn('maya.okafor');
  const sendAsDaniel = await server.signIn('daniel.reid');
  const { body } = await sendAsMaya('GET', '/onboarding-tasks');

  expect((await sendAsDaniel('GET', `/onboarding-tasks/${body.items[0].id}`)).status).toBe(403);
});

it('links a task to a page with the name of its PDF', async () => {
  const send = await server.signIn('maya.okafor');
  const { items } = (await send('GET', '/onboarding-tasks')).body;
  const { id } = items.find(({ title }) => title === 'Read the welcome guide');

  const { body } = await send('GET', `/onboarding-tasks/${id}/pdf-link`);

  expect(await (await fetch(body.viewerUrl)).text()).toBe('Welcome guide.pdf');
});

it('links the task of a template to a page with the name of its PDF', async () => {
  const send = await server.signIn('chloe.whitmore');
  const [{ id }] = (await send('GET', '/onboarding-templates')).body.items;
  const { tasks } = (await send('GET', `/onboarding-templates/${id}`)).body;
  const taskIndex = tasks.findIndex(({ title }) => title === 'Read the welcome guide');

  const { body } = await send('GET', `/onboarding-templates/${id}/pdf-link?taskIndex=${taskIndex}`);

  expect(await (await fetch(body.viewerUrl)).text()).toBe('Welcome guide.pdf');
});
