import { createFakePlatform } from '../testing/createFakePlatform';
import { createRecordStore } from './recordStore';

const buildRecord = (id, fields) => ({ id, createdAt: `2027-01-11T09:00:0${id}Z`, ...fields });

const openStore = async (storage, keyPrefix = 'outbox:a:') => {
  const store = createRecordStore({ storage, keyPrefix });
  await store.loadRecords();
  return store;
};

describe('createRecordStore', () => {
  it('restores records in creation order', async () => {
    const { storage } = createFakePlatform();
    const store = await openStore(storage);
    await store.updateRecord('2', () => buildRecord('2'));
    await store.updateRecord('1', () => buildRecord('1'));

    const restoredStore = await openStore(storage);

    expect(restoredStore.getRecords()).toEqual([buildRecord('1'), buildRecord('2')]);
  });

  it('ignores records with another key prefix', async () => {
    const { storage } = createFakePlatform();
    await (await openStore(storage)).updateRecord('1', () => buildRecord('1'));

    const otherStore = await openStore(storage, 'outbox:b:');

    expect(otherStore.getRecords()).toEqual([]);
  });

  it('applies concurrent updates in call order', async () => {
    const store = await openStore(createFakePlatform().storage);
    const increment = record => buildRecord('1', { count: (record?.count ?? 0) + 1 });

    await Promise.all([store.updateRecord('1', increment), store.updateRecord('1', increment)]);

    expect(store.getRecord('1').count).toBe(2);
  });

  it('rejects and publishes nothing when storage fails', async () => {
    const setItem = () => Promise.reject(new Error('disk full'));
    const store = await openStore({ ...createFakePlatform().storage, setItem });

    await expect(store.updateRecord('1', () => buildRecord('1'))).rejects.toThrow('disk full');

    expect(store.getRecords()).toEqual([]);
  });
});
