// The rules of company documents.
import { z } from 'zod/v3';

import { buildRequiredTextSchema } from './textSchemas';

export const documentSchema = z.object({
  title: buildRequiredTextSchema(200),
  file: z.any().refine(Boolean, 'pdf_required'),
  requiresAcknowledgement: z.boolean(),
  shouldAskAgain: z.boolean(),
});

export const isAwaitingAcknowledgement = document =>
  document.requiresAcknowledgement && !document.acknowledgedAt;

/** Returns "Staff handbook" for "Staff_handbook.pdf". */
export const suggestTitle = fileName => fileName.replace(/\.pdf$/i, '').replace(/_+/g, ' ');
