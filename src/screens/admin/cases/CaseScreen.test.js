import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  renderApp,
  renderRoute,
  respondWith,
  TODAY,
} from '../../../testing';
import {
  buildCaseProgress,
  buildRecipientCase,
  buildWhistleHome,
  SAMIR,
} from '../../../testing/whistleBuilders';

const home = buildWhistleHome({ role: 'hr_admin', newCount: 1 });

const openCase = (routes, detail = buildRecipientCase()) =>
  renderRoute('Case', {
    home,
    params: { id: 'case-1' },
    routes: { 'GET /whistle/cases/case-1': detail, ...routes },
  });

const openCasesTab = items =>
  renderRoute('Admin', {
    home,
    params: { tab: 'cases' },
    routes: {
      'GET /whistle/cases': {
        today: TODAY,
        counts: { received: items.length, investigating: 0, closed: 0 },
        items,
      },
    },
  });

describe('Cases tab', () => {
  it('counts new cases on the Admin tile', async () => {
    await renderApp({ home });

    expect(screen.getByText('1 new case')).toBeOnTheScreen();
  });

  it('shows both due dates of a new case', async () => {
    const progress = buildCaseProgress({ status: 'received', acknowledgeDueDate: '2027-01-13' });

    await openCasesTab([
      { id: 'case-1', progress, excerpt: 'The guard', hasUnansweredReply: false },
    ]);

    expect(screen.getByText('Confirm by 13 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Outcome by 15 Mar')).toBeOnTheScreen();
  });

  it('explains an empty list', async () => {
    await openCasesTab([]);

    expect(screen.getByText('No new cases')).toBeOnTheScreen();
  });
});

describe('Case', () => {
  it.each([
    ['Reply', 'Write to the reporter', false],
    ['Internal note', 'Write a note', true],
  ])('sends the text of the %s tab', async (tabName, label, isInternal) => {
    const route = 'POST /whistle/cases/case-1/messages';
    const { server } = await openCase({ [route]: buildRecipientCase() });

    fireEvent.press(screen.getByRole('tab', { name: tabName }));
    await enterText(label, 'Text');
    await pressButton('Send');

    expect(server.getRequests(route)[0].body).toEqual({ body: 'Text', isInternal });
  });

  it('adds an admin who is not yet a recipient', async () => {
    const route = 'POST /whistle/cases/case-1/recipients';
    const { server } = await openCase({ [route]: buildRecipientCase() });

    await pressButton('Add a recipient');
    fireEvent.press(screen.getByRole('radio'));
    await pressButton('Add recipient');

    expect(server.getRequests(route)[0].body).toEqual({ employeeId: SAMIR.id });
  });

  it('offers no deletion while the case is open', async () => {
    await openCase();

    expect(screen.queryByRole('button', { name: 'Delete case' })).toBeNull();
  });

  it('pauses the crash reporter', async () => {
    const { platform } = await openCase();

    expect(platform.controls.state.isCrashReporterPaused).toBe(true);
  });

  it('shows neither the case nor the composer to an admin who is not a recipient', async () => {
    await openCase({}, respondWith(404, { code: 'not_found' }));

    expect(screen.getByText('We couldn’t find this')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });
});
