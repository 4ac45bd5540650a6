// startTestServer validates each response against openapi.yaml.
import { startTestServer } from '../testServer';

const BRANDING = { name: 'Sunhaven', primaryColor: '#FFD45C', accentColor: '#1E3A6E' };

let server;
let sendAsAdmin;

beforeEach(async () => {
  server = await startTestServer();
  sendAsAdmin = await server.signIn('chloe.whitmore');
});

afterEach(() => server.close());

it.each(['/company/branding', '/company/settings', '/time-zones', '/audit-entries'])(
  'answers %s in the declared shape',
  async target => {
    expect((await sendAsAdmin('GET', target)).status).toBe(200);
  },
);

it('opens an employee found by search', async () => {
  const [{ id }] = (await sendAsAdmin('GET', '/employees?search=okafor')).body.items;

  expect((await sendAsAdmin('GET', `/employees/${id}`)).body.employee.fullName).toBe('Maya Okafor');
});

it('shows saved branding on Home', async () => {
  await sendAsAdmin('PUT', '/company/branding', BRANDING);

  expect((await sendAsAdmin('GET', '/home')).body.company).toMatchObject(BRANDING);
});

it('refuses branding from an employee', async () => {
  const sendAsMaya = await server.signIn('maya.okafor');

  expect((await sendAsMaya('PUT', '/company/branding', BRANDING)).status).toBe(403);
});
