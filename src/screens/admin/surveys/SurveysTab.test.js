import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { enterText, pressButton, renderRoute, respondWith } from '../../../testing';
import { buildSurvey, buildSurveysHome } from '../../../testing/surveyBuilders';

const TOTALS = [
  { answerCount: 32, counts: [1, 2, 5, 14, 10], average: 3.9375, texts: [] },
  { answerCount: 32, counts: [16, 10, 6], texts: [] },
  { answerCount: 4, counts: [], texts: [{ text: 'More daylight' }] },
];

const openTab = routes =>
  renderRoute('Admin', { params: { tab: 'surveys' }, home: buildSurveysHome('hr_admin'), routes });

const openSurvey = async (survey, routes) => {
  const rendered = await openTab({ 'GET /managed-surveys': { items: [survey] }, ...routes });
  await pressButton(/Winter wellbeing/);
  return rendered;
};

const openDraft = routes => {
  const draft = buildSurvey({ status: 'draft', opensOn: '2027-01-18' });
  return openSurvey(draft, { 'GET /surveys/s1': draft, 'PUT /surveys/s1': draft, ...routes });
};

const openResults = ({ status = 'closed', responseCount = 32, hiddenReason, routes } = {}) => {
  const survey = buildSurvey({ status, responseCount });
  const results = { survey, audienceCount: 44, hiddenReason, totals: hiddenReason ? [] : TOTALS };
  return openSurvey(survey, { 'GET /surveys/s1/results': results, ...routes });
};

const getSavedBody = server => server.getRequests('PUT /surveys/s1')[0]?.body;

describe('editor', () => {
  it('publishes a template after confirmation', async () => {
    const { server } = await openTab({
      'GET /managed-surveys': { items: [] },
      'POST /surveys': buildSurvey(),
    });
    await pressButton('New survey');
    await pressButton(/Team pulse/);

    await pressButton('Publish');
    await pressButton('Open survey');

    const [{ body }] = server.getRequests('POST /surveys');
    expect(body).toMatchObject({ title: 'Team pulse', anonymous: true, opensOn: '2027-01-11' });
    expect(body.questions[4].options).toHaveLength(4);
  });

  it('offers Schedule for a later first day', async () => {
    await openDraft();

    expect(screen.getByRole('button', { name: 'Schedule' })).toBeOnTheScreen();
  });

  it('saves an added question', async () => {
    const { server } = await openDraft();
    await pressButton('Add question');
    await enterText('Question', 'The canteen is good.');

    await pressButton('Save draft');

    expect(getSavedBody(server).questions[3]).toMatchObject({
      kind: 'scale',
      text: 'The canteen is good.',
    });
  });

  it('saves a changed order', async () => {
    const { server } = await openDraft();
    await pressButton('Reorder or remove');
    await pressButton(/I like it here.*down/);

    await pressButton('Save draft');

    expect(getSavedBody(server).questions.map(({ id }) => id)).toEqual(['perks', 'mood', 'idea']);
  });

  it('shows an error beside equal options', async () => {
    await openDraft();
    await pressButton(/What do you use/);
    await enterText('Option 2', 'Gym');

    await pressButton('Save draft');

    expect(screen.getByText('Two options are the same.')).toBeOnTheScreen();
  });

  it('previews the first question', async () => {
    await openDraft();

    await pressButton('Preview');

    expect(screen.getByText('Question 1 of 3')).toBeOnTheScreen();
  });

  it('deletes a draft after confirmation', async () => {
    const { server } = await openDraft({ 'DELETE /surveys/s1': respondWith(204) });

    await pressButton('Delete survey');
    await pressButton('Delete');

    expect(server.getRequests('DELETE /surveys/s1')).toHaveLength(1);
  });
});

describe('results', () => {
  it('shows the response rate', async () => {
    await openResults();

    expect(screen.getByText('73%')).toBeOnTheScreen();
  });

  it('shows the average and shares of a scale', async () => {
    await openResults();

    expect(screen.getByText('3.9')).toBeOnTheScreen();
    expect(screen.getByLabelText('Agree: 44%, 14 responses')).toBeOnTheScreen();
  });

  it.each([
    ['open', 'not_closed', 'Results appear after it closes'],
    ['closed', 'too_few_responses', 'Too few responses to show'],
  ])('explains hidden results of a survey that is %s', async (status, hiddenReason, expected) => {
    await openResults({ status, hiddenReason });

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Export CSV' })).toBeNull();
  });

  it('warns before closing with too few responses', async () => {
    await openResults({ status: 'open', responseCount: 4, hiddenReason: 'not_closed' });

    await pressButton('Close early');

    expect(screen.getByText(/you will never see its results/)).toBeOnTheScreen();
  });

  it('opens the exported file', async () => {
    await openResults({
      routes: { 'POST /surveys/s1/export': { url: 'https://files.example/a.csv' } },
    });

    await pressButton('Export CSV');

    expect(Linking.openURL).toHaveBeenCalledWith('https://files.example/a.csv');
  });

  it('duplicates the survey into the editor', async () => {
    await openResults();

    await pressButton('Duplicate');

    expect(screen.getByDisplayValue('Winter wellbeing (copy)')).toBeOnTheScreen();
  });
});
