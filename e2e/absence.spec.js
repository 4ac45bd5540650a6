import { expect, getButton, pressButton, test } from './support';
import { createLeaveTeam } from './support/leave';

test('a sick report takes 3 taps from Home and reaches the manager live', async ({ openApp }) => {
  const { maya, daniel } = await createLeaveTeam();
  const managerPage = await openApp(daniel, { link: '/open/absences' });
  await managerPage.getByRole('tab', { name: 'Team' }).click();
  await expect(managerPage.getByText('Nobody has been absent')).toBeVisible();
  const page = await openApp(maya);

  await getButton(page, /^Absence/).click();
  await pressButton(page, 'Report sick');
  await pressButton(page, 'Send report');

  await expect(getButton(page, 'I’m back at work')).toBeVisible();
  await expect(getButton(managerPage, /Maya Okafor/)).toContainText('Off sick');
});

test('a manager approves parental leave in Approvals', async ({ openApp }) => {
  const absences = [
    {
      employee: 'maya.okafor',
      type: 'parental',
      startDate: 'mon+4',
      endDate: 'fri+8',
      status: 'pending',
    },
  ];
  const { daniel } = await createLeaveTeam({}, { absences });
  const page = await openApp(daniel, { link: '/open/approvals' });

  await getButton(page, /Maya Okafor/).click();
  await pressButton(page, 'Approve');

  await expect(page.getByText('Maya’s leave approved')).toBeVisible();
});
