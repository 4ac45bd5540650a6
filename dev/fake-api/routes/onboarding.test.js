// startTestServer validates each response against openapi.yaml.
import { startTestServer } from '../testServer';

let server;

beforeEach(async () => {
  server = await startTestServer();
});

afterEach(() => server.close());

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
