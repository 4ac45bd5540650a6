import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../testing';
import { buildAllowanceChanges, RAVI, renderAsHrAdmin } from '../../../testing/allowanceBuilders';

const ROUTE = 'POST /allowance-changes/carry-over';
const CHANGE = { employee: RAVI, previousDays: 0, days: 5, remainingDays: 25, unusedDays: 8 };

const renderPreview = changes =>
  renderAsHrAdmin('CarryOver', undefined, {
    [ROUTE]: buildAllowanceChanges({ limitDays: 5, items: [CHANGE], ...changes }),
  });

it('shows the unused days without storing anything', async () => {
  const server = await renderPreview();

  await screen.findByText('8 unused in 2026');

  expect(server.getRequests(ROUTE).map(({ params }) => params)).toEqual([{ preview: true }]);
});

it('carries over on confirmation', async () => {
  const server = await renderPreview();

  await pressButton('Carry over for 1 person');

  expect(server.getRequests(ROUTE).filter(({ params }) => !params.preview)).toHaveLength(1);
});

it.each([
  [5, 'Nothing to carry over'],
  [0, 'Carry-over is off'],
])('explains an empty preview with a limit of %d', async (limitDays, expectedTitle) => {
  await renderPreview({ limitDays, employeeCount: 0, items: [] });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
