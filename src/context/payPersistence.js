// Keeps the latest payslips and Home's last pay for offline use. They go to the keychain, because
// the storage of the other queries is not encrypted.
import { hashKey } from '@tanstack/react-query';

import { HOME_TOPIC } from './queryClient';

export const PAY_CACHE_KEY = 'payCache';
export const PAYSLIPS_TOPIC = 'payslips';
export const OWN_PAYSLIPS_KEY = [PAYSLIPS_TOPIC, 'list', 'own'];
const HOME_KEY = [HOME_TOPIC];
const WATCHED_HASHES = [OWN_PAYSLIPS_KEY, HOME_KEY].map(hashKey);
const MAX_PAYSLIP_COUNT = 24;

const readPay = queryClient => {
  const list = queryClient.getQueryState(OWN_PAYSLIPS_KEY);
  const pages = list?.error?.isRefusal ? undefined : list?.data?.pages;
  return {
    lastPay: queryClient.getQueryData(HOME_KEY)?.summary?.payslips,
    payslips: pages?.[0].items.slice(0, MAX_PAYSLIP_COUNT),
    updatedAt: list?.dataUpdatedAt,
  };
};

// Restored data keeps its age, and is refetched on first use.
const restoreQuery = (queryClient, queryKey, data, updatedAt) => {
  queryClient.setQueryData(queryKey, data, { updatedAt });
  queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
};

const restorePay = (queryClient, { lastPay, payslips, updatedAt }) => {
  const home = queryClient.getQueryState(HOME_KEY);
  if (home?.data && lastPay) {
    const summary = { ...home.data.summary, payslips: lastPay };
    restoreQuery(queryClient, HOME_KEY, { ...home.data, summary }, home.dataUpdatedAt);
  }
  if (payslips) {
    const data = { pages: [{ items: payslips }], pageParams: [null] };
    restoreQuery(queryClient, OWN_PAYSLIPS_KEY, data, updatedAt);
  }
};

export const createPayPersistence = ({ queryClient, keychain, employeeId, onError }) => {
  let unsubscribe;
  let storedText = null;
  // Writes run in order, so that none can finish after `clear`.
  let lastWrite = Promise.resolve();

  const queueWrite = write => {
    lastWrite = lastWrite.then(write).catch(onError);
    return lastWrite;
  };

  const storeChange = ({ type, query }) => {
    if (type !== 'updated' || !WATCHED_HASHES.includes(query.queryHash)) {
      return;
    }
    const text = JSON.stringify({ employeeId, ...readPay(queryClient) });
    if (text !== storedText) {
      storedText = text;
      queueWrite(() => keychain.setItem(PAY_CACHE_KEY, text));
    }
  };

  return {
    /** Restores the stored pay, then stores every change. Call it once Home has been restored. */
    start: async () => {
      try {
        storedText = await keychain.getItem(PAY_CACHE_KEY);
        const stored = JSON.parse(storedText);
        if (stored?.employeeId === employeeId) {
          restorePay(queryClient, stored);
        }
      } catch (error) {
        onError(error);
      }
      unsubscribe = queryClient.getQueryCache().subscribe(storeChange);
    },

    /** Stops storing changes and deletes the stored pay. */
    clear: () => {
      unsubscribe?.();
      return queueWrite(() => keychain.removeItem(PAY_CACHE_KEY));
    },
  };
};
