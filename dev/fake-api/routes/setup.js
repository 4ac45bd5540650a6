// The reads of company set-up, which is closed because the demo company exists.
import { Router } from 'express';

const UNITED_KINGDOM = {
  code: 'GB',
  name: 'United Kingdom',
  currency: 'GBP',
  regions: [{ code: 'GB-ENG', name: 'England and Wales', timeZone: 'Europe/London' }],
};

export const createSetupRouter = () =>
  Router()
    .get('/setup', (request, response) => response.json({ isOpen: false }))
    .get('/holiday-regions', (request, response) => response.json({ items: [UNITED_KINGDOM] }));
