// Marks an announcement as read, also when it was opened offline.
import { markAnnouncementRead } from '../../services/announcement.service';

// The announcement was deleted, or its module switched off, so there is nothing left to mark.
const OBSOLETE_STATUSES = [403, 404];

export const announcementReadKind = {
  module: 'announcements',
  topics: ['announcements'],

  send: async (api, { payload }) => {
    try {
      await markAnnouncementRead(api, payload.announcementId);
    } catch (error) {
      if (!OBSOLETE_STATUSES.includes(error.status)) {
        throw error;
      }
    }
  },
};
