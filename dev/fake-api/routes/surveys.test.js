import { setUpTestServer } from '../testServer';

const server = setUpTestServer();
let sendAsAdmin;

beforeEach(async () => {
  sendAsAdmin = await server.signIn('chloe.whitmore');
});

const createSurvey = async () => {
  const { body } = await sendAsAdmin('POST', '/surveys', {
    title: 'Lunch',
    anonymous: false,
    opensOn: '2027-01-11',
    closesOn: '2027-01-22',
    questions: [{ id: 'a', kind: 'scale', text: 'Lunch is good.' }],
  });
  return `/surveys/${body.id}`;
};

const submitRating = path =>
  sendAsAdmin('POST', `${path}/responses`, { answers: [{ questionId: 'a', values: [4] }] });

it('lists surveys in the declared shape', async () => {
  expect((await sendAsAdmin('GET', '/surveys')).status).toBe(200);
});

it('answers the results of every demo survey in the declared shape', async () => {
  const { items } = (await sendAsAdmin('GET', '/managed-surveys')).body;

  const responses = await Promise.all(
    items.map(({ id }) => sendAsAdmin('GET', `/surveys/${id}/results`)),
  );

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
});

it('adds a response to the totals', async () => {
  const path = await createSurvey();

  await submitRating(path);

  const { totals } = (await sendAsAdmin('GET', `${path}/results`)).body;
  expect(totals[0].counts).toEqual([0, 0, 0, 1, 0]);
});

it('refuses a second response', async () => {
  const path = await createSurvey();
  await submitRating(path);

  expect((await submitRating(path)).body.code).toBe('already_submitted');
});
