// Announcement queries and mutations.
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../context/SessionContext';
import {
  createAnnouncement,
  deleteAnnouncement,
  getAnnouncement,
  listAnnouncements,
  updateAnnouncement,
} from '../services/announcement.service';
import { useListedDetailQuery } from './useListedDetailQuery';
import { useOutbox } from './useOutbox';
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

/** Loads an announcement, and marks it as read through the outbox once it is shown. */
export const useOpenedAnnouncement = id => {
  const api = useApi();
  const { getItems, submitItem } = useOutbox();
  const query = useListedDetailQuery({
    queryKey: [TOPIC, 'detail', id],
    queryFn: () => getAnnouncement(api, id),
    listKey: LIST_KEY,
    id,
    toDetail: announcement => announcement,
  });
  const { mutate: markRead } = useMutation({
    mutationFn: announcementId =>
      submitItem({ kind: 'announcementRead', payload: { announcementId } }),
  });

  const isUnread = query.data?.isUnread;
  useEffect(() => {
    const isQueued = getItems().some(item => item.payload.announcementId === id);
    if (isUnread && !isQueued) {
      markRead(id);
    }
  }, [id, isUnread, getItems, markRead]);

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
