// A typed number of leave days. The message is an error code.
import { z } from 'zod/v3';

const MAX_DAYS = 366;

/** Accepts whole and half days, with a point or a comma: "25", "22.5", "22,5". */
export const allowanceDaysSchema = z
  .string()
  .trim()
  .regex(/^\d+([.,][05]0?)?$/, 'invalid_day_count')
  .transform(text => Number(text.replace(',', '.')))
  .pipe(z.number().max(MAX_DAYS, 'invalid_day_count'));
