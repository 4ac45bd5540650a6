// Queries and mutations of the inbox and the mail settings.
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { NOTIFICATIONS_TOPIC } from '../context/queryClient';
import { useApi } from '../context/SessionContext';
import {
  getMailSettings,
  listNotifications,
  markAllNotificationsRead,
  updateMailSettings,
} from '../services/notification.service';
import { useOutbox, useOutboxItems } from './useOutbox';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const MAIL_SETTINGS_KEY = ['mailSettings'];
const MUTATION_META = { invalidates: [NOTIFICATIONS_TOPIC] };

/** An entry whose read mark is still in the outbox is already returned as read. */
export const useNotifications = () => {
  const api = useApi();
  const readIds = useOutboxItems('notificationRead').map(item => item.payload.notificationId);
  const query = usePagedQuery({
    queryKey: [NOTIFICATIONS_TOPIC, 'list'],
    fetchPage: cursor => listNotifications(api, { cursor }),
    meta: { persist: true },
  });
  const items = query.items.map(item =>
    readIds.includes(item.id) ? { ...item, isUnread: false } : item,
  );
  return { ...query, items };
};

export const useMarkNotificationRead = () => {
  const { submitItem } = useOutbox();
  return useMutation({
    mutationFn: notificationId =>
      submitItem({ kind: 'notificationRead', payload: { notificationId } }),
  });
};

export const useMarkAllNotificationsRead = () => {
  const api = useApi();
  return useMutation({ mutationFn: () => markAllNotificationsRead(api), meta: MUTATION_META });
};

export const useMailSettings = () => {
  const api = useApi();
  return useScreenQuery({
    queryKey: MAIL_SETTINGS_KEY,
    queryFn: () => getMailSettings(api),
    meta: { persist: true },
  });
};

/** The mutation takes `isEnabled`. */
export const useSetMailEnabled = category => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: isEnabled => updateMailSettings(api, { category, isEnabled }),
    // Quick presses of one switch reach the server in order.
    scope: { id: `mail:${category}` },
    onSuccess: (response, isEnabled) =>
      queryClient.setQueryData(MAIL_SETTINGS_KEY, ({ mutedCategories }) => {
        const others = mutedCategories.filter(muted => muted !== category);
        return { mutedCategories: isEnabled ? others : [...others, category] };
      }),
  });
};
