import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildHome, pressButton, pressControl, renderRoute, respondWith } from '../../../testing';

const MAPPING = [
  { field: 'fullName', columnIndex: 0 },
  { field: 'email', columnIndex: 1 },
];
const CONFIRM_ROUTE = 'POST /staff-imports/i1/confirmation';
const OPTIONS_ROUTE = 'PUT /staff-imports/i1/options';

const buildRow = overrides => ({
  rowNumber: 2,
  fullName: 'Aisha Khan',
  email: 'aisha@example.com',
  changes: [],
  problems: [],
  ...overrides,
});

const buildDraft = (rowsByOutcome = { added: [buildRow()] }, overrides = {}) => ({
  id: 'i1',
  fileName: 'staff.csv',
  rowCount: 1,
  columns: [
    { index: 0, letter: 'A', header: 'Name', example: 'Aisha Khan' },
    { index: 1, letter: 'B', header: 'Email', example: 'aisha@home.example' },
    { index: 2, letter: 'C', header: 'Office mail', example: 'aisha@example.com' },
  ],
  options: { mapping: MAPPING },
  preview: {
    fingerprint: 'f1',
    groups: ['invalid', 'added', 'changed', 'skipped', 'unchanged'].map(outcome => {
      const rows = rowsByOutcome[outcome] ?? [];
      return { outcome, count: rows.length, items: rows.slice(0, 3) };
    }),
  },
  ...overrides,
});

const renderImport = (state, routes) =>
  renderRoute('StaffImport', {
    home: buildHome({ employee: { role: 'hr_admin' } }),
    routes: { 'GET /staff-import': () => ({ uninvitedCount: 0, ...state }), ...routes },
  });

describe('choosing a file', () => {
  const sessionRoutes = {
    'POST /upload-sessions': { id: 's1', pagePath: '/upload-page/s1#CODE' },
    'GET /upload-sessions/s1': { id: 's1', status: 'open', fileCount: 0, files: [] },
  };

  it('opens the upload page with its secret in the in-app browser', async () => {
    await renderImport({}, sessionRoutes);

    await pressButton(/Upload from this phone/);

    expect((await screen.findByTestId('web-view')).props.uri).toMatch(/\/upload-page\/s1#CODE$/);
  });

  it('offers a retry when the upload page fails to load', async () => {
    await renderImport({}, sessionRoutes);
    await pressButton(/Upload from this phone/);
    fireEvent(await screen.findByTestId('web-view'), 'error');

    await pressButton('Retry');

    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });

  it('confirms that the link was mailed', async () => {
    await renderImport({}, { ...sessionRoutes, 'POST /upload-sessions/s1/mail': respondWith(204) });

    await pressButton(/Email me the link/);

    expect(await screen.findByText(/Link sent/)).toBeOnTheScreen();
  });

  it('downloads the template', async () => {
    await renderImport(
      {},
      { 'POST /staff-import/template': { url: 'https://files.example.com/t' } },
    );

    await pressButton('Download a template');

    expect(Linking.openURL).toHaveBeenCalledWith('https://files.example.com/t');
  });
});

describe('reviewing', () => {
  const invalidRow = buildRow({
    rowNumber: 7,
    problems: [{ code: 'invalid_email', field: 'email', columnLetter: 'B', value: 'aisha@' }],
  });

  it('names the row and column of a problem', async () => {
    await renderImport({ draft: buildDraft({ invalid: [invalidRow] }) });

    expect(screen.getByText('Row 7 · Aisha Khan')).toBeOnTheScreen();
    expect(screen.getByText('Email, column B: “aisha@” isn’t an email address.')).toBeOnTheScreen();
  });

  it('disables the import while a row is invalid', async () => {
    await renderImport({ draft: buildDraft({ invalid: [invalidRow], added: [buildRow()] }) });

    expect(screen.getByRole('button', { name: 'Import staff' })).toBeDisabled();
  });

  it('shows the previous and the new value of a change', async () => {
    const changes = [{ field: 'entitledDays', previous: '25', value: '27.5' }];
    await renderImport({ draft: buildDraft({ changed: [buildRow({ changes })] }) });

    expect(screen.getByText('Allowance: 25 days → 27.5 days')).toBeOnTheScreen();
  });

  it('lists every row of an outcome', async () => {
    const rows = [2, 3, 4, 5].map(rowNumber =>
      buildRow({ rowNumber, fullName: `Person ${rowNumber}` }),
    );
    await renderImport(
      { draft: buildDraft({ added: rows }) },
      { 'GET /staff-imports/i1/rows': { items: rows, nextCursor: null } },
    );

    await pressButton(/See all 4/);

    expect(await screen.findByText('Person 5')).toBeOnTheScreen();
  });

  it('sends the answer to the date question', async () => {
    const readings = [
      { order: 'day_first', date: '2021-04-03' },
      { order: 'month_first', date: '2021-03-04' },
    ];
    const draft = buildDraft(
      {},
      { preview: undefined, dateQuestion: { example: '03/04/2021', readings } },
    );
    const { server } = await renderImport({ draft }, { [OPTIONS_ROUTE]: buildDraft() });

    await pressControl('radio', '4 March 2021');

    expect(server.getRequests(OPTIONS_ROUTE)[0].body).toEqual({
      mapping: MAPPING,
      dateOrder: 'month_first',
    });
  });

  it('moves a field to the column that HR chooses', async () => {
    const { server } = await renderImport(
      { draft: buildDraft() },
      { [OPTIONS_ROUTE]: buildDraft() },
    );
    await pressButton(/Columns/);
    await pressButton(/Office mail/);

    fireEvent(screen.getByRole('combobox'), 'change', 'email');
    await pressButton('Done');

    expect(server.getRequests(OPTIONS_ROUTE)[0].body.mapping).toEqual([
      MAPPING[0],
      { field: 'email', columnIndex: 2 },
    ]);
  });

  it('returns to the first step after the file is discarded', async () => {
    await renderImport({ draft: buildDraft() }, { 'DELETE /staff-imports/i1': respondWith(204) });

    await pressButton('Discard this file');
    await pressButton('Discard');

    expect(await screen.findByText('Add everyone in one go')).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  it('offers the invites after the import', async () => {
    const state = { draft: buildDraft() };
    const confirmImport = () => {
      Object.assign(state, { draft: undefined, uninvitedCount: 1 });
      return { addedCount: 1, changedCount: 0 };
    };
    await renderImport(state, { [CONFIRM_ROUTE]: confirmImport });

    await pressButton('Import 1 person');

    expect(await screen.findByRole('button', { name: 'Send 1 invite' })).toBeOnTheScreen();
  });

  it('asks for another look when the preview is out of date', async () => {
    await renderImport(
      { draft: buildDraft() },
      { [CONFIRM_ROUTE]: respondWith(409, { code: 'import_changed' }) },
    );

    await pressButton('Import 1 person');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Check it again/);
  });

  it('sends the invites that were put off', async () => {
    await renderImport(
      { uninvitedCount: 12 },
      { 'POST /staff-import/invites': { invitedCount: 12 } },
    );

    await pressButton('Send 12 invites');

    expect(await screen.findByText('12 invites are on their way')).toBeOnTheScreen();
  });
});
