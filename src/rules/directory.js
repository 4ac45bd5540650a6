// The directory's offline search, and the rules of the contact forms. The messages are error codes.
import { z } from 'zod/v3';

import { buildOptionalTextSchema, buildRequiredTextSchema } from './textSchemas';

const PHONE_PATTERN = /^\(?\+?[ ()./-]*([0-9][ ()./-]*){3,20}$/;

// A number pasted from Contacts has direction marks, no-break spaces and typographic dashes.
const normalizePhone = text =>
  text
    .replace(/[\u200E\u200F\u202A-\u202E]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

const optionalPhoneSchema = z
  .string()
  .transform(normalizePhone)
  .refine(phone => !phone || (phone.length <= 40 && PHONE_PATTERN.test(phone)), 'invalid_phone');

export const phoneSchema = z.object({
  phone: optionalPhoneSchema.transform(phone => phone || undefined),
});

export const emergencyContactSchema = z.object({
  name: buildRequiredTextSchema(200),
  relationship: buildOptionalTextSchema(100),
  phone: optionalPhoneSchema.refine(Boolean, 'required'),
});

export const photoSchema = z.object({ photo: z.object({ uri: z.string() }).nullable() });

/** The "(0)" in "+44 (0)20 …" is not dialled after a country code. */
export const buildCallUrl = phone =>
  `tel:${phone.replace(/^(\(?\+.*)\(0\)/, '$1').replace(/[^+\d]/g, '')}`;

export const buildMailUrl = email => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

const listWords = text =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F'’]/g, '')
    .split(/[\s,./()&-]+/);

/** Matches starts of words in the name or job title, as the server does. */
export const filterColleagues = (colleagues, search) =>
  colleagues.filter(({ fullName, jobTitle = '' }) => {
    const words = listWords(`${fullName} ${jobTitle}`);
    return listWords(search).every(prefix => words.some(word => word.startsWith(prefix)));
  });
