import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildHome,
  enterText,
  listRerenderedTexts,
  pressButton,
  pressControl,
  renderRoute,
  TODAY,
} from './testing';
import { buildAdminHome, buildCompanySettings } from './testing/employeeBuilders';
import { buildExpenseApproval, buildExpensesHome } from './testing/expenseBuilders';
import { buildTeamCalendar } from './testing/leaveBuilders';
import { buildSurvey, buildSurveysHome } from './testing/surveyBuilders';

const NAME_PATTERN = /^Person \d+$/;

const buildPeople = count =>
  Array.from({ length: count }, (_, index) => ({ id: `id-${index}`, fullName: `Person ${index}` }));

const renderDirectory = count =>
  renderRoute('Directory', {
    home: buildHome({ modules: ['directory'] }),
    routes: { 'GET /directory': { items: buildPeople(count) } },
  });

const renderApprovals = () => {
  const people = buildPeople(3);
  const approvals = people.map(({ id, fullName }) => buildExpenseApproval(id, fullName));
  const payments = people.map(employee => ({
    employee,
    currency: 'GBP',
    totalMinor: 100,
    claimIds: [employee.id],
  }));
  return renderRoute('Approvals', {
    params: { kind: 'expense' },
    home: buildExpensesHome('hr_admin'),
    routes: {
      'GET /approvals': { items: approvals, counts: { leave: 0, expense: 3 }, today: TODAY },
      'GET /expense-payments': { items: payments, isAtLimit: false },
    },
  });
};

const listRerendered = async (pattern, runAction) =>
  (await listRerenderedTexts(runAction)).filter(text => pattern.test(text));

describe('lists', () => {
  it('mounts a few screens of 5,000 rows', async () => {
    await renderDirectory(5000);

    expect(screen.getAllByText(NAME_PATTERN).length).toBeLessThan(200);
  });

  it('re-renders no text for a keystroke in the search', async () => {
    await renderDirectory(3);

    const texts = await listRerenderedTexts(() =>
      fireEvent.changeText(screen.getByRole('searchbox'), 'p'),
    );

    expect(texts).toEqual([]);
  });

  it('re-renders only the approval that is ticked', async () => {
    await renderApprovals();
    await pressButton('Select');

    const names = await listRerendered(NAME_PATTERN, () => pressControl('checkbox', 'Person 1'));

    expect(names).toEqual(['Person 1']);
  });

  it('re-renders only the payment that is ticked', async () => {
    await renderApprovals();
    await pressControl('radio', 'To pay');

    const names = await listRerendered(NAME_PATTERN, () => pressControl('checkbox', /Person 1/));

    expect(names).toEqual(['Person 1']);
  });
});

describe('forms', () => {
  it('re-renders no picker or weekday of the invite for a keystroke', async () => {
    await renderRoute('InviteEmployee', {
      home: buildAdminHome({ modules: [] }),
      routes: { 'GET /company/settings': buildCompanySettings() },
    });
    const fieldPattern = /^(Full name|Start date|Manager|Role|England|Mo)$/;

    const labels = await listRerendered(fieldPattern, () => enterText('Full name', 'A'));

    expect(labels).toEqual(['Full name']);
  });

  it('re-renders no question of a survey for a keystroke in its title', async () => {
    await renderRoute('SurveyEditor', {
      params: { source: buildSurvey({ id: undefined }) },
      home: buildSurveysHome('hr_admin'),
    });

    const texts = await listRerendered(/^Title$|I like it here/, () => enterText('Title', 'A'));

    expect(texts).toEqual(['Title']);
  });
});

it('re-renders two days of the team calendar for a tap', async () => {
  await renderRoute('TeamCalendar', {
    home: buildHome({ employee: { role: 'manager' } }),
    routes: { 'GET /team-calendar': buildTeamCalendar() },
  });

  const days = await listRerendered(/^\d+$/, () => pressButton(/^Thursday 28 January/));

  expect(days).toEqual(['11', '28']);
});
