import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../testing';
import { buildAllowanceChanges, renderAsHrAdmin } from '../../../testing/allowanceBuilders';

const ROUTE = 'POST /allowance-changes/bulk';

const openPreview = async changes => {
  const server = await renderAsHrAdmin(
    'BulkAllowances',
    { yearStart: '2028-01-01' },
    { [ROUTE]: buildAllowanceChanges(changes) },
  );
  await enterText('Days for a full year, full time', '25');
  await pressButton('Preview changes');
  return { listWrites: () => server.getRequests(ROUTE).filter(({ params }) => !params.preview) };
};

it('applies the change once the preview is confirmed', async () => {
  const { listWrites } = await openPreview();

  await pressButton('Apply');

  expect(listWrites().map(({ params, body }) => [params.yearStart, body])).toEqual([
    ['2028-01-01', { rule: 'everyone', entitledDays: 25 }],
  ]);
});

it('stores nothing when the preview is dismissed', async () => {
  const { listWrites } = await openPreview();

  await screen.findByText('Change 1 allowance?');
  await pressButton('Back');

  expect(listWrites()).toEqual([]);
});

it('warns of balances that become negative', async () => {
  await openPreview({ overdrawnCount: 1 });

  expect(await screen.findByText(/1 person ends up over their allowance/)).toBeOnTheScreen();
});

it('disables Apply when nothing would change', async () => {
  await openPreview({ employeeCount: 0, items: [] });

  expect(await screen.findByRole('button', { name: 'Apply' })).toBeDisabled();
});
