import { fireEvent, screen } from '@testing-library/react-native';

import { buildHome, flushUpdates, renderRoute, respondWith } from '../../../testing';

const UPDATE_ROUTE = 'PATCH /me/mail-settings';

const openSettings = (updateResponse = respondWith(204)) =>
  renderRoute('MailSettings', {
    home: buildHome({ employee: { role: 'employee' }, modules: ['payslips', 'surveys', 'leave'] }),
    routes: {
      'GET /me/mail-settings': { mutedCategories: ['surveys'] },
      [UPDATE_ROUTE]: updateResponse,
    },
  });

const listLabels = options =>
  screen.getAllByRole('switch', options).map(row => row.props.accessibilityLabel);

const togglePayslips = async () => {
  fireEvent.press(screen.getByRole('switch', { name: 'New payslips' }));
  await flushUpdates();
};

it('offers only the categories of the role and the enabled modules', async () => {
  await openSettings();

  expect(listLabels()).toEqual([
    'Decisions on my requests',
    'Cancellations',
    'New payslips',
    'New surveys',
  ]);
});

it('saves a switch when it is pressed', async () => {
  const { server } = await openSettings();

  await togglePayslips();

  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({
    category: 'payslips',
    isEnabled: false,
  });
  expect(listLabels({ checked: false })).toEqual(['New payslips', 'New surveys']);
});

it('restores a switch whose save fails', async () => {
  await openSettings(respondWith(500, { code: 'internal' }));

  await togglePayslips();

  expect(listLabels({ checked: false })).toEqual(['New surveys']);
});
