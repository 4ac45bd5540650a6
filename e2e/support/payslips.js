// Payroll files for the upload page, and the steps that send them.
import { chooseUploadFiles, finishUpload, openUploadPage } from './uploadPage';

/** Prints `html` with Chromium, as many payroll systems do. */
export const printPdf = async (page, name, html) => {
  const printedPage = await page.context().newPage();
  await printedPage.setContent(html);
  const buffer = await printedPage.pdf();
  await printedPage.close();
  return { name, mimeType: 'application/pdf', buffer };
};

export const buildCsv = text => ({
  name: 'payroll.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

export const uploadFiles = async (page, files, label) => {
  const frame = await openUploadPage(page, label);
  await chooseUploadFiles(frame, files);
  await finishUpload(frame);
};
