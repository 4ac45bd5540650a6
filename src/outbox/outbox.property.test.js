// Drives the outbox and the real API client through random faults, against a model of the server.
import fc from 'fast-check';

import { createApiClient } from '../services/apiClient';
import { ApiError } from '../services/ApiError';
import { createFakePlatform } from '../testing/createFakePlatform';
import { outboxKinds } from './kinds';
import { createOutbox } from './outbox';

const SEED = 20270111;
const EMPLOYEE_ID = 'employee';
const LATENCY_MS = 300;
const FAULTS = [
  'none',
  'requestLost',
  'responseLost',
  'serverError',
  'accessExpired',
  'sessionExpired',
  'refusal',
];

const sleep = delayMs => new Promise(resolve => setTimeout(resolve, delayMs));
const getItemName = ({ note }) => note.split('/')[0];

/** Applies the next of `faults` to each request, and stores one row per clientId. */
const createServer = faults => {
  const rows = new Map();
  let isSessionExpired = false;

  const createRow = (body, fault) => {
    if (!rows.has(body.clientId)) {
      if (fault === 'refusal') {
        throw new ApiError({ status: 422, code: 'insufficient_allowance' });
      }
      rows.set(body.clientId, body);
    }
    return rows.get(body.clientId);
  };

  const handleRequest = async ({ path, body }) => {
    const fault = faults.shift();
    const isRefresh = path === '/auth/refresh';
    isSessionExpired ||= fault === 'sessionExpired';
    if (fault === 'requestLost') {
      throw new ApiError({ kind: 'network' });
    }
    if (fault === 'serverError') {
      throw new ApiError({ status: 503 });
    }
    if (isSessionExpired || (fault === 'accessExpired' && !isRefresh)) {
      throw new ApiError({ status: 401 });
    }
    const response = isRefresh
      ? { employeeId: EMPLOYEE_ID, accessToken: `token${faults.length}` }
      : createRow(body, fault);
    await sleep(LATENCY_MS);
    if (fault === 'responseLost') {
      throw new ApiError({ kind: 'timeout' });
    }
    return response;
  };

  const signIn = () => {
    isSessionExpired = false;
  };
  return { rows, handleRequest, signIn };
};

/** Starts one app process. After `kill`, its pending storage calls and requests never finish. */
const launchApp = async ({ platform, server, device }) => {
  let isAlive = true;
  let tokens = { employeeId: EMPLOYEE_ID, accessToken: 'token' };
  const whileAlive =
    operation =>
    (...args) =>
      isAlive ? operation(...args) : new Promise(() => {});
  const storage = Object.fromEntries(
    Object.entries(platform.storage).map(([name, operation]) => [name, whileAlive(operation)]),
  );
  const api = createApiClient({
    employeeId: EMPLOYEE_ID,
    transport: { sendRequest: whileAlive(server.handleRequest) },
    tokenStore: { getTokens: () => tokens, saveTokens: nextTokens => (tokens = nextTokens) },
    onSessionExpired: () => (tokens = null),
  });
  const outbox = createOutbox({
    employeeId: EMPLOYEE_ID,
    platform: { ...platform, storage },
    api,
    kinds: outboxKinds,
    isOnline: () => device.isOnline,
    onSent: () => {},
    onError: () => {},
  });
  server.signIn();
  await outbox.loadItems();
  outbox.start();

  const kill = () => {
    isAlive = false;
    outbox.stop();
  };
  return { outbox, kill };
};

/** Resolves to the last note submitted for each item, and to where each item ended. */
const runScenario = async (steps, faults) => {
  const environment = {
    platform: createFakePlatform(),
    server: createServer(faults),
    device: { isOnline: true },
  };
  const submittedNotes = new Map();
  const refusedInForm = [];
  let app = await launchApp(environment);

  const submitNote = (note, editedItem) => {
    submittedNotes.set(getItemName({ note }), note);
    app.outbox
      .submitItem({ kind: 'leave', payload: { note }, editedItem })
      .catch(() => editedItem || refusedInForm.push(note));
  };
  const actions = {
    submit: stepIndex => submitNote(`item${stepIndex}`),
    edit: stepIndex => {
      const item = app.outbox.getItems().find(({ error }) => !error);
      return item && submitNote(`${getItemName(item.payload)}/edit${stepIndex}`, item);
    },
    disconnect: () => (environment.device.isOnline = false),
    reconnect: () => {
      environment.device.isOnline = true;
      app.outbox.sendAllItems();
    },
    restart: async () => {
      app.kill();
      app = await launchApp(environment);
    },
  };

  for (const [stepIndex, { action, delayMs }] of steps.entries()) {
    await actions[action](stepIndex);
    await jest.advanceTimersByTimeAsync(delayMs);
  }
  faults.length = 0;
  environment.device.isOnline = true;
  await actions.restart();
  await jest.runAllTimersAsync();

  const rows = [...environment.server.rows.values()];
  return { submittedNotes, rows, storedItems: app.outbox.getItems(), refusedInForm };
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('submit', 'submit', 'edit', 'disconnect', 'reconnect', 'restart'),
  delayMs: fc.constantFrom(0, LATENCY_MS / 2, 1_000, 20_000),
});

const assertForAllScenarios = check =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 5, maxLength: 30, size: 'max' }),
      fc.array(fc.constantFrom(...FAULTS), { maxLength: 40, size: 'max' }),
      async (steps, faults) => check(await runScenario(steps, [...faults])),
    ),
    { seed: SEED, numRuns: 200 },
  );

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the outbox under random faults', () => {
  it('never creates an item twice', () =>
    assertForAllScenarios(({ rows }) => {
      const names = rows.map(getItemName);
      expect(names).toEqual([...new Set(names)]);
    }));

  it("leaves each item's last version either on the server or editable with a reason", () =>
    assertForAllScenarios(({ submittedNotes, rows, storedItems, refusedInForm }) => {
      const editableNotes = storedItems
        .filter(item => item.error?.code)
        .map(item => item.payload.note);
      const finalNotes = [...rows.map(row => row.note), ...editableNotes, ...refusedInForm];
      for (const note of submittedNotes.values()) {
        expect(finalNotes.filter(finalNote => finalNote === note)).toEqual([note]);
      }
    }));
});
