// Input rules of the forms that invite, edit and offboard an employee. The messages are error codes.
import { z } from 'zod/v3';

import { allowanceDaysSchema } from './allowanceDays';
import { emailSchema } from './authForms';
import { buildOptionalTextSchema, buildRequiredTextSchema } from './textSchemas';

const employeeRefSchema = z.object({ id: z.string() }).nullable();

const detailsShape = {
  fullName: buildRequiredTextSchema(200),
  // The schema's own message for an empty value addresses the owner of the email.
  email: z.string().trim().min(1, 'required').pipe(emailSchema),
  jobTitle: buildOptionalTextSchema(200),
  employeeNumber: buildOptionalTextSchema(50),
  role: z.string(),
  manager: employeeRefSchema,
  startDate: z.string(),
  locale: z.string(),
};

const toEmployeeInput = ({ manager, ...details }) => ({ ...details, managerId: manager?.id });

export const employeeSchema = z.object(detailsShape).transform(toEmployeeInput);

export const scheduleSchema = z.object({
  workingDays: z.array(z.number()).min(1, 'working_days_required'),
  holidayCalendarId: z.string(),
});

/** An empty `entitledDays` stands for the suggested allowance. */
export const inviteSchema = scheduleSchema
  .extend(detailsShape)
  .extend({
    entitledDays: z
      .string()
      .transform(text => text.trim() || undefined)
      .pipe(allowanceDaysSchema.optional()),
    onboardingTemplateId: z.string().optional(),
  })
  .transform(
    ({ workingDays, holidayCalendarId, entitledDays, onboardingTemplateId, ...details }) => ({
      employee: toEmployeeInput(details),
      workingDays,
      holidayCalendarId,
      entitledDays,
      onboardingTemplateId: onboardingTemplateId || undefined,
    }),
  );

export const departureSchema = z
  .object({ endDate: z.string(), successor: employeeRefSchema })
  .transform(({ endDate, successor }) => ({ endDate, successorId: successor?.id }));
