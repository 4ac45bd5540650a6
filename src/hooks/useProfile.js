// The mutations of the profile. The profile itself is part of the Home response.
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { HOME_QUERY_KEY } from '../context/homeQuery';
import { useApi } from '../context/SessionContext';
import { changePassword, requestEmailChange, updateProfile } from '../services/profile.service';

export const useUpdateProfile = () => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: changes => updateProfile(api, changes),
    onSuccess: (_, changes) =>
      queryClient.setQueryData(HOME_QUERY_KEY, home => ({
        ...home,
        employee: { ...home.employee, ...changes },
      })),
  });
};

export const useChangePassword = () => {
  const api = useApi();
  return useMutation({ mutationFn: values => changePassword(api, values) });
};

export const useRequestEmailChange = () => {
  const api = useApi();
  return useMutation({ mutationFn: values => requestEmailChange(api, values) });
};
