// The rules of whistle-blower reports, follow-ups and cases.
import { z } from 'zod/v3';

import { countDaysBetween } from './dates';

export const MAX_PHOTO_COUNT = 5;
export const CASE_STATUSES = ['received', 'investigating', 'closed'];
export const CATEGORY_ICONS = {
  safety: 'hard-hat',
  fraud: 'cash-remove',
  harassment: 'account-alert-outline',
  discrimination: 'scale-balance',
  data: 'database-lock-outline',
  environment: 'leaf',
  other: 'dots-horizontal',
};

const MAX_TEXT_LENGTH = 20_000;
const DUE_SOON_DAYS = 3;
const WORD_SEPARATORS = /[\s!-@[-`{-~«»–—‘’‚“”„…]+/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

const caseText = z
  .string()
  .trim()
  .min(1)
  .refine(text => [...text].length <= MAX_TEXT_LENGTH, 'case_text_too_long');

const createCredentialSchema = (pattern, errorCode) =>
  z
    .string()
    .transform(text => text.replace(/[\s-]/g, '').toUpperCase())
    .refine(text => pattern.test(text), errorCode);

export const reportSchema = z.object({
  category: z.string().min(1),
  description: caseText,
  isAnonymous: z.boolean(),
  recipientIds: z.array(z.string()).min(1, 'reader_required'),
});

// A malformed entry is refused here, so that it does not count towards the lock.
export const lookupSchema = z.object({
  caseCode: createCredentialSchema(/^[0-9A-Z]{8}$/, 'invalid_case_code'),
  pin: createCredentialSchema(/^\d{16}$/, 'invalid_pin'),
});

export const caseMessageSchema = z.object({ body: caseText });

/** Formats a code or PIN in groups of four. */
export const formatCredential = text => text.match(/.{1,4}/g).join(' ');

const foldText = text => text.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase();

const splitWords = text => foldText(text).split(WORD_SEPARATORS).filter(Boolean);

/**
 * Whether `text` has the employee's email, full name, first name or last name. Middle parts are
 * ignored, because many, such as "von" and "der", are ordinary words.
 */
export const isEmployeeMentioned = (text, { fullName, email }) => {
  const words = splitWords(text);
  const nameParts = splitWords(fullName).filter(part => part.length > 1);
  return (
    [email, fullName].some(phrase => foldText(text).includes(foldText(phrase))) ||
    [nameParts[0], nameParts[nameParts.length - 1]].some(part => words.includes(part))
  );
};

/** Returns the next deadline as `{ kind, date, daysLeft, tone }`, or null for a closed case. */
export const findCaseDeadline = ({ status, acknowledgeDueDate, feedbackDueDate }, today) => {
  if (status === 'closed') {
    return null;
  }
  const date = acknowledgeDueDate ?? feedbackDueDate;
  const daysLeft = countDaysBetween(today, date);
  const upcomingTone = daysLeft <= DUE_SOON_DAYS ? 'warning' : 'neutral';
  return {
    kind: acknowledgeDueDate ? 'acknowledge' : 'feedback',
    date,
    daysLeft,
    tone: daysLeft < 0 ? 'danger' : upcomingTone,
  };
};
