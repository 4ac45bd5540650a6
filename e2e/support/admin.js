// Steps that the tests of the admin console and of company set-up share.
import { randomUUID } from 'node:crypto';
import { fillField, pressButton } from './actions';
import { waitForMail } from './mail';
import { openLink } from './phone';

/** Chooses an option in the picker that the row named `label` opens. */
export const choosePickerOption = async (page, label, optionLabel, doneLabel = 'Done') => {
  await page.getByRole('button', { name: `${label}, ` }).click();
  await page.getByRole('combobox', { name: label }).selectOption({ label: optionLabel });
  await pressButton(page, doneLabel);
};

/** Completes the screen that an invite or set-up link opens. */
const choosePassword = async (page, password) => {
  await page.locator('input[autocomplete="new-password"]').fill(password);
  await page.keyboard.press('Enter');
};

/** Creates a British company from Sign-in, and leaves `page` on its founder's Home. */
export const setUpCompany = async page => {
  const founder = { email: `founder@${randomUUID()}.example`, password: 'a founding passphrase' };
  await pressButton(page, 'Set up a company');
  await fillField(page, 'Company name', 'Harbour Books');
  await fillField(page, 'Your name', 'Ines Duarte');
  await fillField(page, 'Your work email', founder.email);
  await choosePickerOption(page, 'Country', 'United Kingdom');
  await pressButton(page, 'Continue');

  const { links } = await waitForMail(founder.email, /set up/);
  await openLink(page, links[0]);
  await choosePassword(page, founder.password);
  await page.getByRole('button', { name: 'Profile' }).waitFor();
  return founder;
};

/** Sets the password from an invite's link, and leaves `page` on Onboarding. */
export const acceptInvite = async page => {
  await choosePassword(page, 'a first passphrase');
  await page.getByRole('heading', { name: 'Onboarding' }).waitFor();
};
