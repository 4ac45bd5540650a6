// Switches that delay or fail responses, to try the app's loading and error states.
import { setTimeout as sleep } from 'node:timers/promises';
import { Router } from 'express';
import { z } from 'zod';
import { ApiError } from './ApiError';

const FAILURES = {
  401: new ApiError(401, 'unauthenticated'),
  403: new ApiError(403, 'access_denied'),
  422: new ApiError(422, 'validation_failed'),
  429: new ApiError(429, 'too_many_attempts', { retryAfterSeconds: 60 }),
  500: new ApiError(500, 'internal'),
};

const switchesSchema = z.strictObject({
  delayMs: z.int().min(0).max(60_000).default(0),
  status: z.literal(Object.keys(FAILURES).map(Number)).nullable().default(null),
});

export const createSwitchRouter = () => {
  let switches = switchesSchema.parse({});

  return Router()
    .get('/__switches', (request, response) => response.json(switches))
    .put('/__switches', (request, response) => {
      const { data, error } = switchesSchema.safeParse(request.body);
      if (error) {
        throw new ApiError(400, 'malformed_request', { message: z.prettifyError(error) });
      }
      switches = data;
      response.json(switches);
    })
    .use(async (request, response, next) => {
      await sleep(switches.delayMs);
      // A server returns 422 for writes only, and the form must still load to be refused.
      const isExempt = switches.status === 422 && request.method === 'GET';
      next(isExempt ? undefined : FAILURES[switches.status]);
    });
};
