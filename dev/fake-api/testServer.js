// Runs the in-memory API for each test, and checks every response against openapi.yaml.
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { parse as parseYaml } from 'yaml';
import seed from '../seed.json';
import { createApp } from './createApp';
import { createState } from './state';

const NOW = new Date('2027-01-11T09:41:00Z');

const spec = parseYaml(fs.readFileSync(path.join(__dirname, '../../server/openapi.yaml'), 'utf8'));
const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));

export const READ_PATHS = Object.keys(spec.paths).filter(template => spec.paths[template].get);

const findOperation = (method, pathname) =>
  Object.entries(spec.paths).find(
    ([template, operations]) =>
      operations[method] && new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(pathname),
  )?.[1][method];

const checkResponse = (method, pathname, status, body) => {
  const declaredResponse =
    status < 400
      ? findOperation(method.toLowerCase(), pathname)?.responses[status]
      : spec.components.responses.Error;
  if (!declaredResponse) {
    throw new Error(`openapi.yaml does not declare ${status} for ${method} ${pathname}`);
  }
  const sharedResponse = spec.components.responses[declaredResponse.$ref?.split('/').at(-1)];
  const schema = (sharedResponse ?? declaredResponse).content?.['application/json'].schema ?? {
    type: 'null',
  };
  if (!ajv.validate({ allOf: [schema], components: spec.components }, body)) {
    throw new Error(`${method} ${pathname} breaks openapi.yaml: ${ajv.errorsText()}`);
  }
};

const startTestServer = async () => {
  const mails = [];
  const state = createState(seed, { now: NOW, sendMail: text => mails.push(text) });
  const server = createApp(state).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const createClient = accessToken => async (method, target, requestBody) => {
    const url = new URL(target, `http://127.0.0.1:${server.address().port}`);
    const isForm = requestBody instanceof FormData;
    const response = await fetch(url, {
      method,
      headers: {
        ...(!isForm && { 'Content-Type': 'application/json' }),
        Authorization: `Bearer ${accessToken}`,
      },
      body: isForm ? requestBody : JSON.stringify(requestBody),
    });
    const body = JSON.parse((await response.text()) || 'null');
    if (url.pathname !== '/__switches') {
      checkResponse(method, url.pathname, response.status, body);
    }
    return { status: response.status, body };
  };

  const send = createClient();
  const getCredentials = key => {
    const { email, password } = state.employees.find(employee => employee.key === key);
    return { email, password };
  };

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    send,
    getCredentials,
    getLatestCode: () => mails.at(-1).split(' ').at(-1),
    signIn: async key =>
      createClient((await send('POST', '/auth/login', getCredentials(key))).body.accessToken),
    close: () => server.close().closeAllConnections(),
  };
};

/** Gives each test of the calling file a new server, on the demo company as of Monday 11 January 2027. */
export const setUpTestServer = () => {
  const server = {};
  beforeEach(async () => {
    Object.assign(server, await startTestServer());
  });
  afterEach(() => server.close());
  return server;
};
