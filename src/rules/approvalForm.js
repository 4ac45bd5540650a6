// Input rules of the Reject sheet.
import { z } from 'zod/v3';

const MAX_REASON_LENGTH = 2000;

export const rejectionSchema = z.object({
  reason: z.string().trim().min(1, 'reason_required').max(MAX_REASON_LENGTH, 'too_long'),
});
