import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '../testServer';

const server = setUpTestServer();
let sendAsMaya;

beforeEach(async () => {
  sendAsMaya = await server.signIn('maya.okafor');
});

const submitClaim = overrides =>
  sendAsMaya('POST', '/expenses', {
    clientId: randomUUID(),
    status: 'submitted',
    date: '2027-01-08',
    category: 'meals',
    amountMinor: 1250,
    currency: 'GBP',
    description: 'Lunch',
    ...overrides,
  });

it.each(['/expenses', '/approvals?kind=expense&scope=company', '/expense-payments'])(
  'answers %s with demo data in the declared shape',
  async target => {
    const sendAsChloe = await server.signIn('chloe.whitmore');

    expect((await sendAsChloe('GET', target)).body.items).not.toEqual([]);
  },
);

it('refuses a claim of 30.00 without a receipt', async () => {
  expect((await submitClaim({ amountMinor: 3000 })).body.code).toBe('receipt_required');
});

it('answers a replay with the first claim', async () => {
  const { body } = await submitClaim();

  expect((await submitClaim({ clientId: body.clientId })).body).toEqual(body);
});

it('shows a bulk approval to the employee', async () => {
  const { id } = (await submitClaim()).body;
  const sendAsDaniel = await server.signIn('daniel.reid');

  await sendAsDaniel('POST', '/approvals/approve', { items: [{ id }] });

  expect((await sendAsMaya('GET', `/expenses/${id}`)).body.status).toBe('approved');
});
