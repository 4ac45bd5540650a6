import { randomUUID } from 'node:crypto';
import { READ_PATHS, setUpTestServer } from './testServer';

const server = setUpTestServer();
let sendAsMaya;
let sendAsDaniel;

beforeEach(async () => {
  sendAsMaya = await server.signIn('maya.okafor');
  sendAsDaniel = await server.signIn('daniel.reid');
});

const bookLeave = (startDate, endDate, clientId = randomUUID()) =>
  sendAsMaya('POST', '/leave-requests', { clientId, startDate, endDate });

const getRemainingDays = async () =>
  (await sendAsMaya('GET', '/leave-requests')).body.balance.remainingDays;

describe('reads', () => {
  it.each([
    '/home',
    '/leave-requests',
    '/leave-planner',
    '/approvals',
    '/approvals?state=decided',
    '/team-calendar?month=2027-03',
  ])('answers %s in the declared shape', async target => {
    expect((await sendAsDaniel('GET', target)).status).toBe(200);
  });

  it.each(['/leave-requests', '/approvals'])(
    'answers %s/{id} in the declared shape',
    async base => {
      const { body } = await bookLeave('2027-06-07', '2027-06-08');

      expect((await sendAsDaniel('GET', `${base}/${body.id}`)).status).toBe(200);
    },
  );

  it.each(['/setup', '/holiday-regions'])('answers %s without a token', async target => {
    expect((await server.send('GET', target)).status).toBe(200);
  });

  it.each([
    ['GET', '/allowance-suggestion?startDate=2027-01-11&workingDayCount=5'],
    ['POST', '/allowance-changes/carry-over?preview=true'],
  ])('answers %s %s for an HR admin', async (method, target) => {
    const sendAsAdmin = await server.signIn('chloe.whitmore');

    expect((await sendAsAdmin(method, target)).status).toBe(200);
  });

  it('links a document to a page with its title', async () => {
    const [{ id, title }] = (await sendAsMaya('GET', '/documents')).body.items;

    const { body } = await sendAsMaya('GET', `/documents/${id}/pdf-link`);

    expect(await (await fetch(body.viewerUrl)).text()).toBe(title);
  });

  it('refuses approvals to an employee', async () => {
    expect((await sendAsMaya('GET', '/approvals')).status).toBe(403);
  });

  it('implements every read of openapi.yaml', async () => {
    const credentials = server.getCredentials('chloe.whitmore');
    const { accessToken } = (await server.send('POST', '/auth/login', credentials)).body;
    const headers = { Authorization: `Bearer ${accessToken}` };

    const responses = await Promise.all(
      READ_PATHS.map(path => fetch(server.url + path.replace(/{\w+}/g, randomUUID()), { headers })),
    );

    expect(READ_PATHS.filter((path, index) => responses[index].status === 501)).toEqual([]);
  });

  it('answers an unimplemented route with 501', async () => {
    expect((await sendAsMaya('POST', '/unknown')).status).toBe(501);
  });
});

describe('sign-in', () => {
  it('refuses a wrong password', async () => {
    const credentials = { ...server.getCredentials('maya.okafor'), password: 'incorrect' };

    expect((await server.send('POST', '/auth/login', credentials)).status).toBe(401);
  });

  it('accepts a magic link code once', async () => {
    await server.send('POST', '/auth/magic-link', server.getCredentials('maya.okafor'));
    const verifyCode = () =>
      server.send('POST', '/auth/magic-link/verify', { code: server.getLatestCode() });

    expect([(await verifyCode()).status, (await verifyCode()).status]).toEqual([200, 422]);
  });

  it('sets a password with a reset code', async () => {
    const { email } = server.getCredentials('maya.okafor');
    const password = 'a new password';
    await server.send('POST', '/auth/forgot-password', { email });

    await server.send('POST', '/auth/set-password', { token: server.getLatestCode(), password });

    expect((await server.send('POST', '/auth/login', { email, password })).status).toBe(200);
  });

  it('lets an invited employee sign in after setting a password', async () => {
    const sendAsAdmin = await server.signIn('chloe.whitmore');
    const [{ id, email }] = (await sendAsAdmin('GET', '/employees?status=invited')).body.items;
    const password = 'a first passphrase';
    await sendAsAdmin('POST', `/employees/${id}/invite`);

    await server.send('POST', '/auth/set-password', { token: server.getLatestCode(), password });

    expect((await server.send('POST', '/auth/login', { email, password })).status).toBe(200);
  });

  it('refuses a refresh token after sign-out', async () => {
    const { body } = await server.send('POST', '/auth/login', server.getCredentials('tom.ellery'));

    await server.send('POST', '/auth/logout', body);

    expect((await server.send('POST', '/auth/refresh', body)).status).toBe(401);
  });
});

describe('profile', () => {
  it('stores the language', async () => {
    await sendAsMaya('PATCH', '/me', { locale: 'de' });

    expect((await sendAsMaya('GET', '/home')).body.employee.locale).toBe('de');
  });

  it('changes the email once it is confirmed', async () => {
    const email = 'maya@fernhill.example';
    await sendAsMaya('POST', '/me/email', { ...server.getCredentials('maya.okafor'), email });

    await server.send('POST', '/auth/confirm-email', { code: server.getLatestCode() });

    expect((await sendAsMaya('GET', '/home')).body.employee.email).toBe(email);
  });
});

describe('leave', () => {
  it('charges working days but not public holidays', async () => {
    await bookLeave('2027-03-24', '2027-03-31');

    expect(await getRemainingDays()).toBe(16);
  });

  it('returns the first result for a replayed clientId', async () => {
    const { body } = await bookLeave('2027-06-07', '2027-06-08');

    expect((await bookLeave('2027-06-07', '2027-06-08', body.clientId)).body).toEqual(body);
  });

  it('refuses more days than remain', async () => {
    expect((await bookLeave('2027-06-01', '2027-07-30')).body.code).toBe('insufficient_allowance');
  });

  it('returns cancelled days to the balance', async () => {
    const { body } = await bookLeave('2027-06-07', '2027-06-08');

    await sendAsMaya('POST', `/leave-requests/${body.id}/cancel`);

    expect(await getRemainingDays()).toBe(20);
  });

  it('shows the decision to the employee', async () => {
    const { body } = await bookLeave('2027-06-07', '2027-06-08');

    await sendAsDaniel('POST', `/approvals/${body.id}/decide`, { decision: 'approve' });

    const { request } = (await sendAsMaya('GET', `/leave-requests/${body.id}`)).body;
    expect(request).toMatchObject({ status: 'approved', decidedByName: 'Daniel Reid' });
  });
});

describe('switches', () => {
  it.each([401, 403, 422, 429, 500])('answers a write with %i', async status => {
    await server.send('PUT', '/__switches', { status });

    expect((await bookLeave('2027-06-07', '2027-06-08')).status).toBe(status);
  });

  it('lets reads through while writes get 422', async () => {
    await server.send('PUT', '/__switches', { status: 422 });

    expect((await sendAsMaya('GET', '/home')).status).toBe(200);
  });

  it('refuses an unknown switch', async () => {
    expect((await server.send('PUT', '/__switches', { delay: 1 })).status).toBe(400);
  });
});
