import { createCompany, expect, fillField, pressButton, test } from './support';

test('a new announcement shows on Home until it is read', async ({ openApp }) => {
  const { employees } = await createCompany();
  const page = await openApp(employees['maya.okafor']);
  await expect(page.getByText('Company news')).toBeVisible();
  const adminPage = await openApp(employees['chloe.whitmore'], {
    link: '/open/admin/announcements',
  });
  await pressButton(adminPage, 'New announcement');
  await fillField(adminPage, 'Title', 'Car park closed');
  await fillField(adminPage, 'Message', 'Use the overflow area.');
  await pressButton(adminPage, 'Post to everyone');

  const card = page.getByRole('button', { name: /Car park closed/ });
  await card.click();
  await expect(page.getByText('Chloe Whitmore')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByText('Company news')).toBeVisible();
  await expect(card).toBeHidden();
});
