// The company's modules, branding and settings.
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { HOME_QUERY_KEY } from '../context/homeQuery';
import { useApi } from '../context/SessionContext';
import { setModuleEnabled } from '../services/company.service';

export const COMPANY_TOPIC = 'company';

export const useSetModuleEnabled = module => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: isEnabled => setModuleEnabled(api, module, isEnabled),
    // Mutations of one scope run in order, so the last tap decides.
    scope: { id: 'modules' },
    onSuccess: ({ modules }) =>
      queryClient.setQueryData(HOME_QUERY_KEY, home => ({ ...home, modules })),
    meta: { invalidates: [COMPANY_TOPIC] },
  });
};
