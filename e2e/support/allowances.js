// Steps that the allowance tests and screenshots share. They work in both languages.
import { getButton } from './actions';

const DONE_PATTERN = /^(Done|Fertig)$/;

/** Sets the picker field `label` to the option `value`. */
export const chooseOption = async (page, label, value) => {
  await getButton(page, new RegExp(`^${label}`)).click();
  await page.getByRole('combobox').selectOption(value);
  await getButton(page, DONE_PATTERN).click();
};

/** Fills in and submits the form behind the button `action` of an open calendar. */
export const addPublicHoliday = async (page, { action, save, date }) => {
  await getButton(page, action).click();
  await page.getByLabel('Name', { exact: true }).fill('Company day');
  await getButton(page, /^(Date|Datum)/).click();
  await page.getByRole('dialog').getByLabel('Date', { exact: true }).fill(date);
  await getButton(page, DONE_PATTERN).click();
  await getButton(page, save).click();
};
