// The directory, contact details and My data.
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { useIsOnline } from '../context/deviceState';
import { DIRECTORY_TOPIC } from '../context/queryClient';
import { useApi } from '../context/SessionContext';
import { filterColleagues } from '../rules/directory';
import {
  deleteMyEmergencyContact,
  exportMyData,
  getColleague,
  getEmployeeContact,
  getMyContact,
  listColleagues,
  setMyEmergencyContact,
  setMyPhone,
  setMyPhoto,
} from '../services/directory.service';
import { uploadImage } from '../services/upload.service';
import { LEAVE_TOPIC } from './useLeave';
import { useListedDetailQuery } from './useListedDetailQuery';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const CONTACT_TOPIC = 'contact';
const LIST_KEY = [DIRECTORY_TOPIC, 'list'];
// Leave events reach only an employee's team and HR, so others learn of "Away" by polling.
const AWAY_POLL_INTERVAL_MS = 60_000;

/** Offline, `searchText` filters the colleagues that are stored. */
export const useColleagues = searchText => {
  const api = useApi();
  const isOnline = useIsOnline();
  const search = (isOnline && searchText) || undefined;
  const query = usePagedQuery({
    queryKey: [...LIST_KEY, search],
    fetchPage: cursor => listColleagues(api, { search, cursor }),
    placeholderData: keepPreviousData,
    // A poll requests every loaded page, so this averages one request in each interval.
    refetchInterval: ({ state }) => AWAY_POLL_INTERVAL_MS * (state.data?.pages.length ?? 1),
    meta: { persist: !search, extraTopic: LEAVE_TOPIC },
  });
  return isOnline ? query : { ...query, items: filterColleagues(query.items, searchText) };
};

export const useColleague = id => {
  const api = useApi();
  return useListedDetailQuery({
    queryKey: [DIRECTORY_TOPIC, 'detail', id],
    queryFn: () => getColleague(api, id),
    listKey: LIST_KEY,
    id,
    toDetail: colleague => ({ colleague, reports: [] }),
    refetchInterval: AWAY_POLL_INTERVAL_MS,
    meta: { persist: true, extraTopic: LEAVE_TOPIC },
  });
};

export const useMyContact = () => {
  const api = useApi();
  return useScreenQuery({
    queryKey: [CONTACT_TOPIC, 'own'],
    queryFn: () => getMyContact(api),
    meta: { persist: true },
  });
};

/** For HR. Never persisted, because it holds another person's emergency contact. */
export const useEmployeeContact = id => {
  const api = useApi();
  return useQuery({ queryKey: [CONTACT_TOPIC, id], queryFn: () => getEmployeeContact(api, id) });
};

const useContactMutation = operation => {
  const api = useApi();
  return useMutation({
    mutationFn: input => operation(api, input),
    meta: { invalidates: [CONTACT_TOPIC, DIRECTORY_TOPIC] },
  });
};

export const useSetMyPhone = () => useContactMutation(setMyPhone);

export const useSetMyEmergencyContact = () => useContactMutation(setMyEmergencyContact);

export const useDeleteMyEmergencyContact = () => useContactMutation(deleteMyEmergencyContact);

/** The mutation takes `{ uri }`, or null to remove the photo. */
export const useSetMyPhoto = () =>
  useContactMutation(async (api, photo) => {
    const upload = photo && (await uploadImage(api, { purpose: 'avatar', uri: photo.uri }));
    await setMyPhoto(api, { photoId: upload?.id });
  });

export const useExportMyData = () => {
  const api = useApi();
  return useMutation({ mutationFn: async () => Linking.openURL((await exportMyData(api)).url) });
};
