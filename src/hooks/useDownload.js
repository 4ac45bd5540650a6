// Opens a download link in the system browser, which offers to save or share the file.
import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { useApi } from '../context/SessionContext';

/** `createLink(api, variables)` resolves to `{ url }`. Links expire, so each call requests one. */
export const useDownload = createLink => {
  const api = useApi();
  return useMutation({
    mutationFn: async variables => Linking.openURL((await createLink(api, variables)).url),
  });
};
