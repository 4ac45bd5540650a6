// The staff import's first step. Uploading needs the Go server.
import { Router } from 'express';
import { requireHrAdmin } from '../employees';

export const createImportRouter = () =>
  Router().get('/staff-import', requireHrAdmin, (request, response) => {
    response.json({ uninvitedCount: 0 });
  });
