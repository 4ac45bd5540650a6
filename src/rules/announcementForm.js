// The rules of the announcement form.
import { z } from 'zod/v3';

export const announcementSchema = z.object({
  title: z.string().trim().min(1).max(100),
  body: z.string().trim().min(1).max(5000, 'announcement_too_long'),
  isPinned: z.boolean(),
});
