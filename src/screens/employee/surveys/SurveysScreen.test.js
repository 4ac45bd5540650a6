import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  renderRoute,
  respondWith,
  setOnline,
  terminateApp,
} from '../../../testing';
import { buildSurvey, buildSurveysHome } from '../../../testing/surveyBuilders';

const SUBMIT_ROUTE = 'POST /surveys/s1/responses';
const SECRET_ANSWER = 'More daylight';

const renderSurveys = ({ survey = buildSurvey(), items = [survey], routes, platform } = {}) =>
  renderRoute('Surveys', {
    home: buildSurveysHome(),
    platform,
    routes: {
      'GET /surveys': { items },
      'GET /surveys/s1': survey,
      [SUBMIT_ROUTE]: respondWith(204),
      ...routes,
    },
  });

const openSurvey = async options => {
  const rendered = await renderSurveys(options);
  await pressButton(/Winter wellbeing/);
  return rendered;
};

const answerQuestions = async () => {
  await pressControl('radio', 'Agree');
  await pressButton('Next');
  await pressControl('checkbox', 'Gym');
  await pressControl('checkbox', 'Canteen');
  await pressButton('Next');
  await enterText('Your answer', SECRET_ANSWER);
};

const queueAnswers = async options => {
  const rendered = await openSurvey(options);
  await answerQuestions();
  await setOnline(rendered.platform, false);
  await pressButton('Submit');
  return rendered;
};

const readStorage = async ({ storage }) =>
  (await Promise.all((await storage.getAllKeys()).map(key => storage.getItem(key)))).join();

describe('list', () => {
  it('shows the closing date on the Home tile', async () => {
    const summary = { surveys: { openCount: 1, nextClosesOn: '2027-01-22' } };

    await renderApp({ home: buildSurveysHome('employee', { summary }) });

    expect(screen.getByText('Closes Fri 22 Jan')).toBeOnTheScreen();
  });

  it('shows a hint when there is no survey', async () => {
    await renderSurveys({ items: [] });

    expect(screen.getByText('No surveys right now')).toBeOnTheScreen();
  });

  it('offers no question of a completed survey', async () => {
    await openSurvey({ survey: buildSurvey({ isCompleted: true }) });

    expect(screen.getByText(/not which answers were yours/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('answering', () => {
  it('disables Next until a required question is answered', async () => {
    await openSurvey();

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('keeps the answer after Back', async () => {
    await openSurvey();
    await pressControl('radio', 'Agree');
    await pressButton('Next');

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Agree' })).toBeChecked();
  });

  it('warns that a named survey shows the name', async () => {
    await openSurvey({ survey: buildSurvey({ anonymous: false }) });

    expect(screen.getByText(/HR will see your name/)).toBeOnTheScreen();
  });

  it('sends the answers and nothing else', async () => {
    const { server } = await openSurvey();
    await answerQuestions();

    await pressButton('Submit');

    expect(server.getRequests(SUBMIT_ROUTE).map(({ body }) => body)).toEqual([
      {
        answers: [
          { questionId: 'mood', values: [4] },
          { questionId: 'perks', values: [0, 2] },
          { questionId: 'idea', text: SECRET_ANSWER },
        ],
      },
    ]);
  });

  it('shows why the server refused the answers', async () => {
    await openSurvey({ routes: { [SUBMIT_ROUTE]: respondWith(409, { code: 'survey_not_open' }) } });
    await answerQuestions();

    await pressButton('Submit');

    expect(screen.getByText('This survey has closed.')).toBeOnTheScreen();
  });
});

describe('answers on the phone', () => {
  it('resumes unfinished answers after a restart', async () => {
    const { platform } = await openSurvey();
    await answerQuestions();

    await openSurvey({ platform: terminateApp(platform) });

    expect(screen.getByDisplayValue(SECRET_ANSWER)).toBeOnTheScreen();
  });

  it('deletes the answers once they are sent', async () => {
    const { platform } = await openSurvey();
    await answerQuestions();

    await pressButton('Submit');

    expect(screen.getByText('Thank you')).toBeOnTheScreen();
    expect(await readStorage(platform)).not.toContain(SECRET_ANSWER);
  });

  it('deletes unfinished answers to a survey that has closed', async () => {
    const { platform: previousPlatform } = await openSurvey();
    await answerQuestions();

    const { platform } = await renderSurveys({
      platform: terminateApp(previousPlatform),
      items: [],
    });

    expect(await readStorage(platform)).not.toContain(SECRET_ANSWER);
  });

  it('sends queued answers after reconnecting', async () => {
    const { platform, server } = await queueAnswers();
    expect(screen.getByText(/will be sent once you’re connected/)).toBeOnTheScreen();

    await setOnline(platform, true);

    expect(server.getRequests(SUBMIT_ROUTE)).toHaveLength(1);
  });

  it('offers no question again once queued answers are delivered', async () => {
    const { platform } = await queueAnswers();

    await setOnline(platform, true);

    expect(screen.getByText('Thank you')).toBeOnTheScreen();
  });

  it('treats "already submitted" as a delivery', async () => {
    const routes = { [SUBMIT_ROUTE]: respondWith(409, { code: 'already_submitted' }) };
    const { platform } = await queueAnswers({ routes });

    await setOnline(platform, true);

    expect(await readStorage(platform)).not.toContain(SECRET_ANSWER);
  });

  it('asks before an edit of queued answers is closed', async () => {
    await queueAnswers();
    await pressButton('Change answers');
    await pressControl('radio', 'Disagree');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('sends only the edited version of queued answers', async () => {
    const { platform, server } = await queueAnswers();
    await pressButton('Change answers');
    await pressControl('radio', 'Disagree');
    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Submit');

    await setOnline(platform, true);

    expect(server.getRequests(SUBMIT_ROUTE).map(({ body }) => body.answers[0].values)).toEqual([
      [2],
    ]);
  });
});

it("shows the previous question on Android's Back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSurvey();
  await pressControl('radio', 'Agree');
  await pressButton('Next');

  const [, latestListener] = addEventListener.mock.lastCall;
  act(() => {
    latestListener();
  });
  await flushUpdates();

  expect(screen.getByRole('radio', { name: 'Agree' })).toBeChecked();
});
