// The staff import's first step. Uploading needs the Go server, so no upload or import ever exists.
import { Router } from 'express';
import { ApiError } from '../ApiError';
import { requireHrAdmin } from '../employees';

const UPLOADED_RECORD_PATHS = [
  '/payslip-batch/files/:id/pdf-link',
  '/staff-imports/:id/rows',
  '/upload-sessions/:id',
];

export const createImportRouter = () =>
  Router()
    .get('/staff-import', requireHrAdmin, (request, response) => {
      response.json({ uninvitedCount: 0 });
    })
    .get(UPLOADED_RECORD_PATHS, requireHrAdmin, () => {
      throw new ApiError(404, 'not_found');
    });
