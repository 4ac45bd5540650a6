import { screen } from '@testing-library/react-native';

import { pressButton, renderRoute, respondWith } from '../../../testing';
import { buildAdminHome, buildEmployeeDetail } from '../../../testing/employeeBuilders';

const renderEmployee = (overrides, routes) =>
  renderRoute('Employee', {
    params: { id: 'aisha' },
    home: buildAdminHome(),
    routes: { 'GET /employees/aisha': buildEmployeeDetail(overrides), ...routes },
  });

it('offers a first invite to an employee who has none', async () => {
  await renderEmployee({ employee: { status: 'invited' } });

  expect(await screen.findByRole('button', { name: 'Send invite' })).toBeOnTheScreen();
});

it('shows why an invitee cannot be deleted', async () => {
  await renderEmployee(
    { employee: { status: 'invited' } },
    { 'DELETE /employees/aisha': respondWith(409, { code: 'employee_has_records' }) },
  );

  await pressButton('Delete person');
  await pressButton('Delete');

  expect(await screen.findByText(/Mark them as left instead/)).toBeOnTheScreen();
});

it('shows a manager cycle in the edit form', async () => {
  await renderEmployee({}, { 'PUT /employees/aisha': respondWith(422, { code: 'manager_cycle' }) });

  await pressButton('Edit details');
  await pressButton('Save');

  expect(await screen.findByText(/already reports to them/)).toBeOnTheScreen();
});

it('proposes the manager of a leaver to take over their reports', async () => {
  await renderEmployee({ employee: { role: 'manager', reportCount: 6 } });

  await pressButton('Mark as left');

  expect(
    screen.getByRole('button', { name: 'Who takes over their 6 reports?, Daniel Reid' }),
  ).toBeOnTheScreen();
});
