// The Home query's options. They live here because the theme and the language also read it.
import { getHome } from '../services/home.service';
import { HOME_TOPIC } from './queryClient';
import { useSession } from './SessionContext';

export const HOME_QUERY_KEY = [HOME_TOPIC];

// Storage is not encrypted, so the pay summary stays in memory.
const omitPay = ({ summary: { payslips, ...summary }, ...home }) => ({ ...home, summary });

export const useHomeQueryOptions = () => {
  const { api, isSignedIn } = useSession();
  return {
    queryKey: HOME_QUERY_KEY,
    queryFn: () => getHome(api),
    enabled: isSignedIn,
    meta: { persist: omitPay },
  };
};
