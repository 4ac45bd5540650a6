import {
  createApiClient,
  createTeam,
  expect,
  fillField,
  getRow,
  openLink,
  pressButton,
  relaunchApp,
  setOffline,
  test,
} from './support';

const OPEN_SURVEY = {
  title: 'Winter wellbeing',
  anonymous: true,
  status: 'open',
  opensOn: -1,
  closesOn: 10,
  questions: [
    { kind: 'scale', text: 'I like it here.' },
    { kind: 'text', text: 'Anything else?', isOptional: true },
  ],
};

const createSurveyTeam = (surveys = [OPEN_SURVEY]) => createTeam({ surveys });

const answerQuestions = async page => {
  await getRow(page, 'Winter wellbeing').click();
  await page.getByRole('radio', { name: 'Agree', exact: true }).click();
  await pressButton(page, 'Next');
  await fillField(page, 'Your answer', 'More daylight');
};

test('acceptance check 11: module toggle', async ({ openApp }) => {
  const { maya, daniel, chloe } = await createSurveyTeam();
  const homePages = [await openApp(maya), await openApp(daniel)];
  for (const page of homePages) {
    await expect(getRow(page, 'Surveys')).toBeVisible();
  }

  const adminPage = await openApp(chloe, { link: '/open/admin/modules' });
  await adminPage.getByRole('switch', { name: 'Surveys' }).click();

  for (const page of homePages) {
    await expect(getRow(page, 'Surveys')).toBeHidden({ timeout: 30_000 });
    await expect(getRow(page, 'Holidays')).toBeVisible();
  }
});

test('acceptance check 12: one response per survey', async ({ openApp }) => {
  const { maya } = await createSurveyTeam();
  const page = await openApp(maya, { link: '/open/surveys' });
  await answerQuestions(page);
  await pressButton(page, 'Submit');
  await expect(page.getByText('Thank you')).toBeVisible();
  await pressButton(page, 'Done');

  await getRow(page, 'Winter wellbeing').click();

  await expect(page.getByRole('heading', { name: 'Already submitted' })).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('answers queued offline are sent after a restart and leave the phone', async ({ openApp }) => {
  const { maya, chloe } = await createSurveyTeam();
  const page = await openApp(maya, { link: '/open/surveys' });
  await answerQuestions(page);
  await setOffline(page, true);
  await pressButton(page, 'Submit');
  await expect(page.getByRole('heading', { name: 'Waiting to send' })).toBeVisible();
  await relaunchApp(page);

  await setOffline(page, false);

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('More daylight');
  const { items } = await (await createApiClient(chloe)).get('/managed-surveys');
  expect(items[0].responseCount).toBe(1);
});

test('a survey built from a template reaches employees', async ({ openApp }) => {
  const { maya, chloe } = await createSurveyTeam([]);
  const page = await openApp(chloe, { link: '/open/admin/surveys' });
  await pressButton(page, 'New survey');
  await getRow(page, 'Team pulse').click();
  await fillField(page, 'Title', 'January pulse');

  await pressButton(page, 'Publish');
  await pressButton(page, 'Open survey');

  await expect(getRow(page, 'January pulse')).toContainText('Open');
  const employeePage = await openApp(maya);
  await openLink(employeePage, '/open/surveys');
  await expect(getRow(employeePage, 'January pulse')).toContainText('6 questions');
});
