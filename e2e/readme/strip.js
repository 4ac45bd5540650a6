// Writes the README's image: five screens of the demo company, side by side.
import path from 'node:path';
import { createCompany, demoSeed, getButton, getDate, test } from '../support';
import { selectDates } from '../support/leave';
import { takeStableScreenshot } from '../support/screenshots';

const STRIP_PATH = path.resolve(__dirname, '../../docs/screenshots/strip.webp');
const STYLE = `
  body { display: inline-flex; gap: 20px; margin: 0; }
  img { width: 390px; border: 7px solid #2b3445; border-radius: 48px; }`;

const SCREENS = [
  {
    employeeKey: 'maya.okafor',
    link: '/open/home',
    prepare: page => page.getByText('Away this week').waitFor(),
  },
  {
    employeeKey: 'maya.okafor',
    link: '/open/holidays/new',
    prepare: page => selectDates(page, [getDate('wed+10'), getDate('wed+11')]),
  },
  {
    employeeKey: 'maya.okafor',
    link: '/open/expenses',
    colorScheme: 'dark',
    prepare: page => getButton(page, 'Supplier lunch').first().waitFor(),
  },
  {
    employeeKey: 'daniel.reid',
    link: '/open/approvals',
    prepare: page => page.getByText('Starting soonest').waitFor(),
  },
  {
    employeeKey: 'chloe.whitmore',
    link: '/open/admin/payslips',
    prepare: page => page.getByText('Needs attention').waitFor(),
  },
];

test('README strip', async ({ openApp, page: stripPage }) => {
  test.slow();
  const { employees } = await createCompany(demoSeed);
  const images = [];
  for (const { employeeKey, link, colorScheme, prepare } of SCREENS) {
    const device = { colorScheme, deviceScaleFactor: 2 };
    const page = await openApp(employees[employeeKey], {
      link,
      device,
      settings: { device: 'iphone' },
    });
    await prepare(page);
    await page.mouse.move(0, 0);
    const screenshot = await takeStableScreenshot(page);
    images.push(`<img src="data:image/png;base64,${screenshot.toString('base64')}">`);
  }

  await stripPage.setViewportSize({ width: 2200, height: 900 });
  await stripPage.setContent(`<!doctype html><style>${STYLE}</style>${images.join('')}`);
  await stripPage
    .locator('body')
    .screenshot({ path: STRIP_PATH, type: 'webp', quality: 85, omitBackground: true });
});
