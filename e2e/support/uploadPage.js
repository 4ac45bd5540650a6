// Drives the upload page inside the app's in-app browser.

/** Opens the page from `ChooseFiles`, and returns the frame that shows it. */
export const openUploadPage = async (page, label = 'Upload from this phone') => {
  await page.getByRole('button', { name: label }).click();
  return page.frameLocator('iframe');
};

/** `files` are Playwright's `{ name, mimeType, buffer }` or paths. */
export const chooseUploadFiles = (frame, files) =>
  frame.locator('#file-input').setInputFiles(files);

/** Only a purpose that takes several files has this button. */
export const finishUpload = frame => frame.locator('#finish').click();
