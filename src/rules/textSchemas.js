// Schemas for typed text. Surrounding white space is removed before the length is checked.
import { z } from 'zod/v3';

export const buildOptionalTextSchema = maxLength => z.string().trim().max(maxLength, 'too_long');

export const buildRequiredTextSchema = maxLength =>
  buildOptionalTextSchema(maxLength).min(1, 'required');
