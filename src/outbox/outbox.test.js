import { ApiError } from '../services/ApiError';
import { createFakePlatform } from '../testing/createFakePlatform';
import { createOutbox, SUBMIT_TIMEOUT_MS } from './outbox';
import { MAX_RETRY_DELAY_MS } from './retryDelay';

const NETWORK_ERROR = new ApiError({ kind: 'network' });
const REFUSAL = new ApiError({ status: 422, code: 'insufficient_allowance' });

const startOutbox = async ({
  platform = createFakePlatform(),
  employeeId = 'a',
  isOnline = true,
} = {}) => {
  const device = { isOnline };
  const send = jest.fn().mockResolvedValue({ id: 'created' });
  const outbox = createOutbox({
    employeeId,
    platform,
    kinds: { note: { send: (api, item) => send(item) } },
    isOnline: () => device.isOnline,
    onSent: () => {},
    onError: () => {},
  });
  await outbox.loadItems();
  outbox.start();

  const submit = (text, options) =>
    outbox.submitItem({ kind: 'note', payload: { text }, ...options });
  const reconnect = () => {
    device.isOnline = true;
    outbox.sendAllItems();
    return jest.advanceTimersByTimeAsync(0);
  };
  return { outbox, platform, send, submit, reconnect };
};

const pickPhotoUri = async platform =>
  (await platform.images.pickImage({ source: 'camera' })).image.uri;
const hasFile = (platform, uri) =>
  platform.images.resizeImage(uri, { maxEdge: 1 }).then(
    () => true,
    () => false,
  );

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('submitItem', () => {
  it('resolves to the result and keeps nothing when the server accepts', async () => {
    const { outbox, submit } = await startOutbox();

    expect(await submit('a')).toEqual({ isSent: true, result: { id: 'created' } });
    expect(outbox.getItems()).toEqual([]);
  });

  it('rejects and keeps nothing when the server refuses a new item', async () => {
    const { outbox, send, submit } = await startOutbox();
    send.mockRejectedValue(REFUSAL);

    await expect(submit('a')).rejects.toBe(REFUSAL);
    expect(outbox.getItems()).toEqual([]);
  });

  it('sends nothing when the item cannot be stored', async () => {
    const platform = createFakePlatform();
    platform.storage.setItem = () => Promise.reject(new Error('disk full'));
    const { send, submit } = await startOutbox({ platform });

    await expect(submit('a')).rejects.toThrow('disk full');
    expect(send).not.toHaveBeenCalled();
  });

  it('resolves as waiting when the server does not answer in time', async () => {
    const { send, submit } = await startOutbox();
    send.mockReturnValue(new Promise(() => {}));

    const outcome = submit('a');
    await jest.advanceTimersByTimeAsync(SUBMIT_TIMEOUT_MS);

    expect(await outcome).toEqual({ isSent: false });
  });
});

describe('a waiting item', () => {
  it.each([
    ['a network error', NETWORK_ERROR],
    ['a 503', new ApiError({ status: 503 })],
  ])('is retried with the same clientId after %s', async (description, error) => {
    const { send, submit } = await startOutbox();
    send.mockRejectedValueOnce(error);

    await submit('a');
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    const [[first], [second]] = send.mock.calls;
    expect(second.clientId).toBe(first.clientId);
  });

  it('is kept and not retried after a 401', async () => {
    const { outbox, send, submit } = await startOutbox();
    send.mockRejectedValue(new ApiError({ status: 401 }));

    await submit('a');
    await jest.advanceTimersByTimeAsync(10 * MAX_RETRY_DELAY_MS);

    expect(send).toHaveBeenCalledTimes(1);
    expect(outbox.getItems()).toEqual([expect.not.objectContaining({ error: expect.anything() })]);
  });

  it('keeps the reason when the server refuses it later', async () => {
    const { outbox, send, submit, reconnect } = await startOutbox({ isOnline: false });
    send.mockRejectedValue(REFUSAL);
    await submit('a');

    await reconnect();

    expect(outbox.getItems()).toMatchObject([{ error: { code: 'insufficient_allowance' } }]);
  });

  it('is sent while an earlier item has no response', async () => {
    const { outbox, send, submit, reconnect } = await startOutbox({ isOnline: false });
    send.mockReturnValueOnce(new Promise(() => {}));
    await submit('first');
    await submit('second');

    await reconnect();

    expect(outbox.getItems()).toMatchObject([{ payload: { text: 'first' } }]);
  });

  it('is sent after a restart', async () => {
    const { outbox, platform, submit } = await startOutbox({ isOnline: false });
    await submit('a');
    outbox.stop();

    const { send } = await startOutbox({ platform });
    await jest.advanceTimersByTimeAsync(0);

    expect(send.mock.calls).toMatchObject([[{ payload: { text: 'a' } }]]);
  });

  it('is invisible to another employee', async () => {
    const { platform, submit } = await startOutbox({ isOnline: false });
    await submit('a');

    const { outbox } = await startOutbox({ platform, employeeId: 'b' });

    expect(outbox.getItems()).toEqual([]);
  });

  it('is not sent once discarded', async () => {
    const { outbox, send, submit, reconnect } = await startOutbox({ isOnline: false });
    await submit('a');

    await outbox.discardItem(outbox.getItems()[0].id);
    await reconnect();

    expect(send).not.toHaveBeenCalled();
  });
});

describe('an edited item', () => {
  it('is sent once, with the new payload', async () => {
    const { outbox, send, submit, reconnect } = await startOutbox({ isOnline: false });
    await submit('a');

    await submit('b', { editedItem: outbox.getItems()[0] });
    await reconnect();

    expect(send.mock.calls).toMatchObject([
      [{ payload: { text: 'b' }, isEditedAfterAttempt: false }],
    ]);
  });

  it('is kept with the reason when the server refuses it', async () => {
    const { outbox, send, submit } = await startOutbox();
    send.mockRejectedValueOnce(NETWORK_ERROR).mockRejectedValue(REFUSAL);
    await submit('a');

    await expect(submit('b', { editedItem: outbox.getItems()[0] })).rejects.toBe(REFUSAL);

    expect(outbox.getItems()).toMatchObject([
      { payload: { text: 'b' }, error: { code: REFUSAL.code } },
    ]);
  });

  it('keeps its clientId when it was sent while its form was open', async () => {
    const { outbox, send, submit, reconnect } = await startOutbox({ isOnline: false });
    await submit('a');
    const [editedItem] = outbox.getItems();
    await reconnect();

    await submit('b', { editedItem });

    expect(send.mock.lastCall).toMatchObject([
      { clientId: editedItem.clientId, isEditedAfterAttempt: true },
    ]);
  });

  it('gets a new clientId when the server already has an earlier version', async () => {
    const { outbox, send, submit } = await startOutbox();
    send
      .mockRejectedValueOnce(NETWORK_ERROR)
      .mockRejectedValue(new ApiError({ status: 409, code: 'already_sent' }));
    await submit('a');
    const [editedItem] = outbox.getItems();

    await expect(submit('b', { editedItem })).rejects.toMatchObject({ code: 'already_sent' });

    expect(outbox.getItems()[0].clientId).not.toBe(editedItem.clientId);
  });
});

describe("an item's photo", () => {
  const queuePhoto = async () => {
    const context = await startOutbox({ isOnline: false });
    await context.submit('a', { photoUri: await pickPhotoUri(context.platform) });
    const [item] = context.outbox.getItems();
    return { ...context, item, storedUri: context.platform.files.getDocumentUri(item.photoName) };
  };

  it('survives a purge of the cache directory', async () => {
    const { platform, storedUri } = await queuePhoto();

    platform.controls.purgeCacheDirectory();

    expect(await hasFile(platform, storedUri)).toBe(true);
  });

  it('is deleted once the item is sent', async () => {
    const { platform, storedUri, reconnect } = await queuePhoto();

    await reconnect();

    expect(await hasFile(platform, storedUri)).toBe(false);
  });

  it('is kept by an edit that does not change it', async () => {
    const { platform, storedUri, item, submit } = await queuePhoto();

    await submit('b', { editedItem: item, photoUri: storedUri });

    expect(await hasFile(platform, storedUri)).toBe(true);
  });

  it('is deleted by an edit that replaces it', async () => {
    const { platform, storedUri, item, submit } = await queuePhoto();

    await submit('b', { editedItem: item, photoUri: await pickPhotoUri(platform) });

    expect(await hasFile(platform, storedUri)).toBe(false);
  });
});
