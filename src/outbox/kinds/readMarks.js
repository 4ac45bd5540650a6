// Marks an announcement or a notification as read, also when it was opened offline.
import { markAnnouncementRead } from '../../services/announcement.service';
import { markNotificationRead } from '../../services/notification.service';

// The record was deleted, or its module switched off, so there is nothing left to mark.
const OBSOLETE_STATUSES = [403, 404];

const ignoreObsolete = error => {
  if (!OBSOLETE_STATUSES.includes(error.status)) {
    throw error;
  }
};

export const announcementReadKind = {
  module: 'announcements',
  topics: ['announcements'],
  send: (api, { payload }) =>
    markAnnouncementRead(api, payload.announcementId).catch(ignoreObsolete),
};

export const notificationReadKind = {
  topics: ['notifications'],
  send: (api, { payload }) =>
    markNotificationRead(api, payload.notificationId).catch(ignoreObsolete),
};
