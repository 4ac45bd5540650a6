// Input rules of the set-up, branding and settings forms. The messages are error codes.
import { z } from 'zod/v3';

import { allowanceDaysSchema } from './allowanceDays';
import { emailSchema } from './authForms';
import { isHexColor } from './color';
import { buildRequiredTextSchema } from './textSchemas';

const companyNameSchema = buildRequiredTextSchema(100);
const choiceSchema = z.string().min(1, 'choice_required');

/** Accepts a colour with or without its #, in either case. */
export const hexColorSchema = z
  .string()
  .transform(text => `#${text.trim().replace(/^#/, '').toUpperCase()}`)
  .refine(isHexColor, 'invalid_color');

export const brandingSchema = z.object({
  name: companyNameSchema,
  primaryColor: hexColorSchema,
  accentColor: hexColorSchema,
  // `{ id }` for the stored logo, `{ uri }` for a newly picked one, or null.
  logo: z.object({ id: z.string().optional(), uri: z.string().optional() }).nullable(),
});

const policyShape = {
  timeZone: choiceSchema,
  currencyDefault: choiceSchema,
  leaveYearStartMonth: z.coerce.number(),
  defaultEntitledDays: allowanceDaysSchema,
};

export const settingsSchema = z.object({
  ...policyShape,
  carryOverLimitDays: allowanceDaysSchema,
  defaultAppliesFrom: z.string(),
});

export const setupSchema = z
  .object({
    ...policyShape,
    name: companyNameSchema,
    countryCode: choiceSchema,
    regionCode: z.string(),
    fullName: buildRequiredTextSchema(200),
    email: emailSchema,
  })
  .transform(({ countryCode, ...setup }) => setup);
