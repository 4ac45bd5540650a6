import { expect, test } from './support';
import { checkScreen } from './support/screenCheck';

const FAULTS = {
  'color-contrast': button => (button.querySelector('[dir]').style.color = '#8880EE'),
  'button-name': button => Object.assign(button, { ariaLabel: '', textContent: '' }),
  'target-size': button => Object.assign(button.style, { minHeight: 0, height: '30px' }),
  'broken-text': button => (button.querySelector('[dir]').textContent = 'NaN days'),
  'horizontal-overflow': button => (button.querySelector('[dir]').style.marginLeft = '900px'),
};

for (const [rule, addFault] of Object.entries(FAULTS)) {
  test(`the screen check reports ${rule}`, async ({ openApp }) => {
    const page = await openApp(null);
    await page.getByRole('button', { name: 'Sign in', exact: true }).evaluate(addFault);

    const findings = await checkScreen(page);

    expect(findings).toContainEqual(expect.stringContaining(`${rule}:`));
  });
}
