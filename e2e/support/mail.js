// Reads the mail that the development server's fake SMTP server received.
import { expect } from '@playwright/test';
import { controlUrl } from './settings';

/** Returns [{ to, subject, text, links }], latest first. */
const listMail = async email => {
  const response = await fetch(`${controlUrl}/messages?to=${encodeURIComponent(email)}`);
  return response.json();
};

/** Waits for a mail to the address whose subject matches, and returns the latest one. */
export const waitForMail = async (email, subjectPattern = /./) => {
  const findMail = async () =>
    (await listMail(email)).find(({ subject }) => subjectPattern.test(subject));
  await expect.poll(findMail, `mail to ${email} matching ${subjectPattern}`).toBeDefined();
  return findMail();
};
