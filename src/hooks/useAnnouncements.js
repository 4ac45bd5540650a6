// Announcement queries and mutations.
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '../context/deviceState';
import { useApi } from '../context/SessionContext';
import {
  createAnnouncement,
  deleteAnnouncement,
  getAnnouncement,
  listAnnouncements,
  markAnnouncementRead,
  updateAnnouncement,
} from '../services/announcement.service';
import { useListedDetailQuery } from './useListedDetailQuery';
import { usePagedQuery } from './useScreenQuery';

const TOPIC = 'announcements';
const LIST_KEY = [TOPIC, 'list'];
const MUTATION_META = { invalidates: [TOPIC] };

export const useAnnouncements = () => {
  const api = useApi();
  return usePagedQuery({
    queryKey: LIST_KEY,
    fetchPage: cursor => listAnnouncements(api, { cursor }),
    meta: { persist: true },
  });
};

/** Loads an announcement, and marks it as read once it is shown and the phone is online. */
export const useOpenedAnnouncement = id => {
  const api = useApi();
  const isOnline = useIsOnline();
  const query = useListedDetailQuery({
    queryKey: [TOPIC, 'detail', id],
    queryFn: () => getAnnouncement(api, id),
    listKey: LIST_KEY,
    id,
    toDetail: announcement => announcement,
  });
  const { mutate: markRead } = useMutation({
    mutationFn: readId => markAnnouncementRead(api, readId),
    meta: MUTATION_META,
  });

  const isUnread = query.data?.isUnread;
  useEffect(() => {
    if (isUnread && isOnline) {
      markRead(id);
    }
  }, [id, isUnread, isOnline, markRead]);

  return query;
};

/** Posts an announcement if `id` is undefined. */
export const useSaveAnnouncement = id => {
  const api = useApi();
  return useMutation({
    mutationFn: input => (id ? updateAnnouncement(api, id, input) : createAnnouncement(api, input)),
    meta: MUTATION_META,
  });
};

export const useDeleteAnnouncement = id => {
  const api = useApi();
  return useMutation({ mutationFn: () => deleteAnnouncement(api, id), meta: MUTATION_META });
};
