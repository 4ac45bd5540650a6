// Steps on the whistle-blower screens that tests and screenshots share. Labels are the app's text.
import { fillField, pressButton } from './actions';

/** Answers the library's file chooser with a PNG of the current screen. */
export const attachPhoto = async (page, libraryLabel, fileName = 'photo.png') => {
  const buffer = await page.screenshot();
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, libraryLabel);
  await (await chooser).setFiles({ name: fileName, mimeType: 'image/png', buffer });
};

export const chooseFirstCategory = async (page, categoryLabel, doneLabel) => {
  await page.getByRole('button', { name: categoryLabel }).click();
  await pressButton(page, doneLabel);
};

/** Resolves once the server has answered. */
export const submitLookup = async (page, { caseCode, pin }, labels) => {
  await fillField(page, labels.caseCode, caseCode);
  await fillField(page, labels.pin, pin);
  const response = page.waitForResponse('**/whistle/lookup');
  await pressButton(page, labels.open);
  await response;
};
