// The rules of the announcement form.
import { z } from 'zod/v3';

import { buildRequiredTextSchema } from './textSchemas';

export const announcementSchema = z.object({
  title: buildRequiredTextSchema(100),
  body: z.string().trim().min(1).max(5000, 'announcement_too_long'),
  isPinned: z.boolean(),
});
