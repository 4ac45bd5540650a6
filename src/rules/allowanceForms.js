// Rules of HR's allowance and public holiday forms.
import { z } from 'zod/v3';

import { allowanceDaysSchema } from './allowanceDays';
import { leaveFormSchema } from './leaveForm';
import { buildRequiredTextSchema } from './textSchemas';

const MAX_NAME_LENGTH = 100;
const MAX_REASON_LENGTH = 2000;

export const allowanceSchema = z.object({
  entitledDays: allowanceDaysSchema,
  carriedDays: allowanceDaysSchema,
});

export const bulkAllowanceSchema = z.discriminatedUnion('rule', [
  z.object({ rule: z.literal('everyone'), entitledDays: allowanceDaysSchema }),
  z.object({ rule: z.literal('joiners'), entitledDays: allowanceDaysSchema }),
  z.object({
    rule: z.literal('matching'),
    currentDays: allowanceDaysSchema,
    entitledDays: allowanceDaysSchema,
  }),
  z.object({ rule: z.literal('previous_year') }),
]);

export const recordedLeaveSchema = z.object({
  period: leaveFormSchema.shape.period,
  reason: buildRequiredTextSchema(MAX_REASON_LENGTH),
});

export const calendarNameSchema = z.object({ name: buildRequiredTextSchema(MAX_NAME_LENGTH) });

/** The `countryCode` of a calendar that starts without dates. */
export const NO_COUNTRY = 'none';

export const newCalendarSchema = calendarNameSchema
  .extend({ countryCode: z.string().min(1, 'required'), regionCode: z.string() })
  .refine(({ countryCode, regionCode }) => countryCode === NO_COUNTRY || regionCode, {
    path: ['regionCode'],
    message: 'required',
  });

export const publicHolidaySchema = calendarNameSchema.extend({ date: z.string().date('required') });
