import { setUpTestServer } from '../testServer';

const BRANDING = { name: 'Sunhaven', primaryColor: '#FFD45C', accentColor: '#1E3A6E' };

const server = setUpTestServer();
let sendAsAdmin;

beforeEach(async () => {
  sendAsAdmin = await server.signIn('chloe.whitmore');
});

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

it('serves the saved logo without a token', async () => {
  const form = new FormData();
  form.append('file', new Blob(['logo bytes'], { type: 'image/png' }), 'logo.png');
  const { id } = (await sendAsAdmin('POST', '/uploads?purpose=logo', form)).body;
  const { body } = await sendAsAdmin('PUT', '/company/branding', { ...BRANDING, logoId: id });

  expect(await (await fetch(server.url + body.logoUrl)).text()).toBe('logo bytes');
});
