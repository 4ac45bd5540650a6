// Input rules of the profile's forms. The messages are error codes.
import { z } from 'zod/v3';

import { currentPasswordSchema, emailSchema, newPasswordSchema } from './authForms';

export const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const createChangeEmailSchema = currentEmail =>
  z.object({
    email: emailSchema.refine(
      email => email.toLowerCase() !== currentEmail.toLowerCase(),
      'email_unchanged',
    ),
    password: currentPasswordSchema,
  });
