// The signed-in employee, the company, its modules and the Home summary.
import { useQuery } from '@tanstack/react-query';

import { useHomeQueryOptions } from '../context/homeQuery';
import { useScreenQuery } from './useScreenQuery';

/** Reads the cached Home response from any component, without causing a request. */
export const useHome = () =>
  useQuery({ ...useHomeQueryOptions(), refetchOnMount: false, retryOnMount: false });

/** The same query for a screen that displays it, refetched on focus when stale. */
export const useHomeScreenQuery = () => useScreenQuery(useHomeQueryOptions());
