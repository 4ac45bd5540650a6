// Input rules of the sign-in and account forms. The messages are error codes.
import { z } from 'zod/v3';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_BYTE_COUNT = 72;

// encodeURIComponent writes each UTF-8 byte as one character or one %XX escape.
const countUtf8Bytes = text => encodeURIComponent(text).replace(/%../g, '%').length;

// Only the shape is checked here, so that no address the server accepts is locked out.
export const emailSchema = z
  .string()
  .trim()
  .min(1, 'email_required')
  .regex(/^[^\s@]+@[^\s@]+$/, 'invalid_email');

export const currentPasswordSchema = z.string().min(1, 'password_required');

export const newPasswordSchema = z
  .string()
  .refine(password => [...password].length >= MIN_PASSWORD_LENGTH, 'password_too_short')
  .refine(password => countUtf8Bytes(password) <= MAX_PASSWORD_BYTE_COUNT, 'password_too_long');

// Accepts the code from a mail or the whole link, which ends in `#<code>`.
const linkCodeSchema = z
  .string()
  .transform(text => text.split('#').pop().replace(/\s/g, ''))
  .pipe(z.string().min(1, 'code_required'));

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const linkRequestSchema = z.object({ email: emailSchema });

export const codeEntrySchema = z.object({ code: linkCodeSchema });

export const setPasswordSchema = z.object({ code: linkCodeSchema, password: newPasswordSchema });
