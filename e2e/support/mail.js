// Reads the mail that the development server's fake SMTP server received.
import { expect } from '@playwright/test';
import { controlUrl } from './settings';

// A mail can wait behind the hundreds of invites of another test.
const MAIL_TIMEOUT_MS = 60_000;

/** Returns [{ to, subject, text, links }], latest first. */
const listMail = async email => {
  const response = await fetch(`${controlUrl}/messages?to=${encodeURIComponent(email)}`);
  return response.json();
};

/** Waits for a mail to the address whose subject matches, and returns the latest one. */
export const waitForMail = async (email, subjectPattern = /./) => {
  const findMail = async () =>
    (await listMail(email)).find(({ subject }) => subjectPattern.test(subject));
  const message = `mail to ${email} matching ${subjectPattern}`;
  await expect.poll(findMail, { message, timeout: MAIL_TIMEOUT_MS }).toBeDefined();
  return findMail();
};
