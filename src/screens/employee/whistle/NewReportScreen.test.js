import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { enterText, flushUpdates, pressButton, pressControl, renderRoute } from '../../../testing';
import { buildWhistleHome, RECEIPT } from '../../../testing/whistleBuilders';

const DESCRIPTION = 'The guard is removed at night.';

const fillReport = async (description = DESCRIPTION) => {
  const { platform, server } = await renderRoute('NewReport', { home: buildWhistleHome() });
  platform.controls.setUploadHandler(() => ({ status: 201, body: RECEIPT }));
  await pressButton(/^Category/);
  await pressButton('Done');
  await enterText('What happened?', description);
  return { ...platform.controls, server };
};

const closeReceipt = async () => {
  await pressControl('checkbox', 'I’ve saved my code and PIN');
  await pressButton('Done');
};

const advanceClock = durationMs => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);

const leaveAndReturnToApp = async () => {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await flushUpdates();
};

afterEach(() => Date.now.mockRestore?.());

describe('sending', () => {
  it('sends an anonymous report with the reporting key and no token', async () => {
    const { uploadRequests } = await fillReport();

    await pressButton('Send anonymously');

    expect(uploadRequests[0].headers).toEqual({});
    expect(uploadRequests[0].fields).toEqual({
      reportingKey: 'company-key',
      category: 'safety',
      description: DESCRIPTION,
      recipientIds: 'chloe-id,samir-id',
    });
  });

  it('sends a named report with the token and no reporting key', async () => {
    const { uploadRequests } = await fillReport();
    await pressControl('switch', 'Stay anonymous');

    await pressButton('Send with my name');

    expect(uploadRequests[0].headers).toEqual({ Authorization: 'Bearer access-1' });
    expect(uploadRequests[0].fields).not.toHaveProperty('reportingKey');
  });

  it('sends photos in the same request', async () => {
    const { uploadRequests } = await fillReport();
    await pressButton('Library');

    await pressButton('Send anonymously');

    expect(uploadRequests).toMatchObject([{ files: [{ fieldName: 'photos' }] }]);
  });

  it('omits an excluded reader', async () => {
    const { uploadRequests } = await fillReport();
    await pressControl('checkbox', 'Chloe Whitmore');

    await pressButton('Send anonymously');

    expect(uploadRequests[0].fields.recipientIds).toBe('samir-id');
  });

  it('requires one reader', async () => {
    await fillReport();
    await pressControl('checkbox', 'Chloe Whitmore');
    await pressControl('checkbox', 'Samir Haddad');

    await pressButton('Send anonymously');

    expect(screen.getByText('Choose at least one person.')).toBeOnTheScreen();
  });

  it('warns instead of sending a text with the reporter’s name', async () => {
    const { uploadRequests } = await fillReport('Regards, Maya');

    await pressButton('Send anonymously');

    expect(screen.getByText('Your report may name you')).toBeOnTheScreen();
    expect(uploadRequests).toEqual([]);
  });

  it('sends that text once the warning is confirmed', async () => {
    await fillReport('Regards, Maya');
    await pressButton('Send anonymously');

    await pressButton('Send anyway');

    expect(screen.getByText('4829 1637 0554 2718')).toBeOnTheScreen();
  });

  it('says that a connection is needed while offline', async () => {
    const { setOnline } = await fillReport();

    act(() => setOnline(false));

    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send anonymously' })).toBeDisabled();
  });

  it('keeps the text when sending fails', async () => {
    const { queueUploadResponse } = await fillReport();
    queueUploadResponse({ status: 503 });

    await pressButton('Send anonymously');

    expect(screen.getByText(/unavailable right now/)).toBeOnTheScreen();
    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(DESCRIPTION);
  });

  it('stays open until the code and PIN arrive', async () => {
    const { queueUploadResponse } = await fillReport();
    let resolveRequest;
    queueUploadResponse(() => new Promise(resolve => (resolveRequest = resolve)));
    await pressButton('Send anonymously');

    await pressButton('Close');
    resolveRequest({ status: 201, body: RECEIPT });
    await flushUpdates();

    expect(screen.getByText('K7QM 4XTD')).toBeOnTheScreen();
  });

  it('disables Done until the code and PIN are marked as saved', async () => {
    await fillReport();

    await pressButton('Send anonymously');

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });
});

describe('anonymity', () => {
  it('deletes the photos once the report is sent', async () => {
    const { stores } = await fillReport();
    await pressButton('Camera');
    expect(stores.files.size).toBe(1);

    await pressButton('Send anonymously');

    expect(stores.files.size).toBe(0);
  });

  it('deletes the photos when the report is discarded', async () => {
    const { stores } = await fillReport();
    await pressButton('Camera');

    await pressButton('Close');
    await pressButton('Discard');

    expect(stores.files.size).toBe(0);
  });

  it('does not refresh the token after a 401', async () => {
    const { queueUploadResponse, server } = await fillReport();
    queueUploadResponse({ status: 401 });

    await pressButton('Send anonymously');

    expect(server.getRequests('POST /auth/refresh')).toEqual([]);
  });

  it('does not refetch a stale Home on returning to it', async () => {
    const { server } = await fillReport();
    advanceClock(600_000);
    await pressButton('Send anonymously');

    await closeReceipt();

    expect(screen.getByText('Report in confidence')).toBeOnTheScreen();
    expect(server.getRequests()).toHaveLength(1);
  });

  it('does not refetch a stale Home on returning from the camera app', async () => {
    const { server } = await fillReport();
    advanceClock(600_000);

    await leaveAndReturnToApp();

    expect(server.getRequests()).toHaveLength(1);
  });

  it('refetches Home again five minutes after the screen has closed', async () => {
    const { server } = await fillReport();
    await pressButton('Send anonymously');
    await closeReceipt();
    advanceClock(300_000);

    await leaveAndReturnToApp();

    expect(server.getRequests('GET /home')).toHaveLength(2);
  });

  it('pauses the crash reporter until the screen has closed', async () => {
    const { state } = await fillReport();
    await pressButton('Send anonymously');
    expect(state.isCrashReporterPaused).toBe(true);

    await closeReceipt();

    expect(state.isCrashReporterPaused).toBe(false);
  });
});
