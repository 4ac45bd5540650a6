// A reporter's routes, which need no token, and the routes of a case's recipients.
import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { Router } from 'express';
import { CASE_STATUSES } from '../../../src/rules/whistle';
import { ApiError, requireFound } from '../ApiError';
import {
  buildEntry,
  listMessages,
  listOwnCases,
  listReaders,
  toProgress,
  toRecipientCase,
  toReporterCase,
} from '../cases';

const MAX_ATTEMPT_COUNT = 5;
const LOCK_DURATION_MS = 15 * 60_000;

const readForm = request =>
  new global.Response(Readable.toWeb(request), {
    headers: { 'Content-Type': request.get('Content-Type') },
  }).formData();

const toDataUri = async file =>
  `data:image/jpeg;base64,${Buffer.from(await file.arrayBuffer()).toString('base64')}`;

const findReporter = (state, request) => {
  const employee = state.employeesByAccessToken.get(
    request.get('Authorization')?.replace('Bearer ', ''),
  );
  if (!employee) {
    throw new ApiError(401, 'unauthenticated');
  }
  return employee;
};

export const createReporterRouter = state => {
  const failuresByCode = new Map();

  const verifyCredentials = ({ caseCode, pin }) => {
    const stored = failuresByCode.get(caseCode);
    const failureCount = stored?.expiresAt > Date.now() ? stored.failureCount : 0;
    if (failureCount >= MAX_ATTEMPT_COUNT) {
      throw new ApiError(429, 'too_many_attempts', {
        retryAfterSeconds: Math.ceil((stored.expiresAt - Date.now()) / 1000),
      });
    }
    const record = state.cases.find(other => other.caseCode === caseCode && other.pin === pin);
    if (!record) {
      failuresByCode.set(caseCode, {
        failureCount: failureCount + 1,
        expiresAt: Date.now() + LOCK_DURATION_MS,
      });
      throw new ApiError(404, 'wrong_code_or_pin');
    }
    failuresByCode.delete(caseCode);
    return record;
  };

  return Router()
    .post('/whistle/cases', async (request, response) => {
      const form = await readForm(request);
      const record = {
        id: randomUUID(),
        caseCode: randomBytes(4).toString('hex').toUpperCase(),
        pin: Array.from({ length: 16 }, () => randomInt(10)).join(''),
        reporter: form.has('reportingKey') ? undefined : findReporter(state, request),
        recipients: listReaders(state).filter(({ id }) => form.get('recipientIds').includes(id)),
        category: form.get('category'),
        description: form.get('description'),
        status: 'received',
        createdAt: state.today,
        photos: await Promise.all(form.getAll('photos').map(toDataUri)),
        entries: [],
      };
      state.cases.push(record);
      const { acknowledgeDueDate } = toProgress(record);
      response.status(201).json({ caseCode: record.caseCode, pin: record.pin, acknowledgeDueDate });
    })
    .post('/whistle/lookup', ({ body }, response) =>
      response.json(toReporterCase(state, verifyCredentials(body))),
    )
    .post('/whistle/reply', ({ body }, response) => {
      const record = verifyCredentials(body);
      record.entries.push(buildEntry(state.today, { body: body.body }));
      response.json(toReporterCase(state, record));
    });
};

export const createCaseRouter = state => {
  const findCase = ({ employee, params }) =>
    requireFound(listOwnCases(state, employee).find(({ id }) => id === params.id));

  const toListItem = record => ({
    id: record.id,
    progress: toProgress(record),
    excerpt: record.description,
    hasUnansweredReply: listMessages(record).at(-1)?.kind === 'reporter',
  });

  return Router()
    .get('/whistle/cases', ({ employee, query }, response) => {
      const listByStatus = status =>
        listOwnCases(state, employee).filter(record => record.status === status);
      response.json({
        today: state.today,
        counts: Object.fromEntries(
          CASE_STATUSES.map(status => [status, listByStatus(status).length]),
        ),
        items: listByStatus(query.status).map(toListItem),
      });
    })
    .get('/whistle/cases/:id', (request, response) =>
      response.json(toRecipientCase(state, findCase(request))),
    )
    .get('/whistle/cases/:id/photos/:index', (request, response) =>
      response.json({ dataUri: findCase(request).photos[request.params.index] }),
    )
    .post('/whistle/cases/:id/messages', (request, response) => {
      const record = findCase(request);
      record.entries.push(buildEntry(state.today, { ...request.body, author: request.employee }));
      response.json(toRecipientCase(state, record));
    })
    .put('/whistle/cases/:id/status', (request, response) =>
      response.json(
        toRecipientCase(state, Object.assign(findCase(request), { status: request.body.status })),
      ),
    );
};
