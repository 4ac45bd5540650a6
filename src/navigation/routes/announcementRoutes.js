// The routes of the announcements module.
import { AnnouncementEditorScreen } from '../../screens/admin/announcements/AnnouncementEditorScreen';
import { AnnouncementScreen } from '../../screens/employee/announcements/AnnouncementScreen';
import { AnnouncementsScreen } from '../../screens/employee/announcements/AnnouncementsScreen';

export const announcementRoutes = [
  { name: 'Announcements', getComponent: () => AnnouncementsScreen, path: 'announcements' },
  { name: 'Announcement', getComponent: () => AnnouncementScreen, path: 'announcements/:id' },
  {
    name: 'AnnouncementEditor',
    getComponent: () => AnnouncementEditorScreen,
    roles: ['hr_admin'],
    isForm: true,
  },
].map(route => ({ ...route, module: 'announcements' }));
