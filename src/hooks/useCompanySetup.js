// The queries and mutations of "Set up a company", which need no session.
import { useMutation } from '@tanstack/react-query';

import { usePublicApi } from '../context/SessionContext';
import {
  getSetupStatus,
  listHolidayRegions,
  requestCompanySetup,
} from '../services/company.service';
import { useScreenQuery } from './useScreenQuery';

/** The data is `{ isOpen, countries }`, with the countries named in `locale`. */
export const useSetupOptions = locale => {
  const api = usePublicApi();
  return useScreenQuery({
    queryKey: ['setup', locale],
    queryFn: async () => {
      const [{ isOpen }, { items }] = await Promise.all([
        getSetupStatus(api),
        listHolidayRegions(api, { locale }),
      ]);
      return { isOpen, countries: items };
    },
  });
};

export const useRequestCompanySetup = () => {
  const api = usePublicApi();
  return useMutation({ mutationFn: setup => requestCompanySetup(api, setup) });
};
