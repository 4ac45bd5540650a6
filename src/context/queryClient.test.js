import { MutationObserver } from '@tanstack/react-query';

import { ApiError } from '../services/ApiError';
import { createQueryClient } from './queryClient';

const TOPICS = ['approvals', 'directory', 'home', 'leave'];

const listInvalidatedTopics = async mutationOptions => {
  const queryClient = createQueryClient(
    () => {},
    () => false,
  );
  TOPICS.forEach(topic => queryClient.setQueryData([topic, 'list'], []));
  await Promise.allSettled([new MutationObserver(queryClient, mutationOptions).mutate()]);
  return TOPICS.filter(topic => queryClient.getQueryState([topic, 'list']).isInvalidated);
};

it('does not invalidate Home for the directory topic alone', async () => {
  const actual = await listInvalidatedTopics({
    mutationFn: async () => {},
    meta: { invalidates: ['directory'] },
  });

  expect(actual).toEqual(['directory']);
});

it('invalidates the declared topics and Home after a mutation', async () => {
  const actual = await listInvalidatedTopics({
    mutationFn: async () => {},
    meta: { invalidates: ['leave'] },
  });

  expect(actual).toEqual(['home', 'leave']);
});

it('invalidates nothing for a mutation that declares no topics', async () => {
  expect(await listInvalidatedTopics({ mutationFn: async () => {} })).toEqual([]);
});

it.each([
  [409, ['home', 'leave']],
  [422, []],
])('invalidates after a %d: %j', async (status, expected) => {
  const mutationFn = () => Promise.reject(new ApiError({ status }));

  expect(await listInvalidatedTopics({ mutationFn, meta: { invalidates: ['leave'] } })).toEqual(
    expected,
  );
});
