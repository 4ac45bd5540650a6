// The routes of the inbox, which no company can switch off.
import { ALL_ROLES } from '../../config/modules';
import { InboxScreen } from '../../screens/employee/notifications/InboxScreen';
import { MailSettingsScreen } from '../../screens/employee/notifications/MailSettingsScreen';

export const notificationRoutes = [
  { name: 'Notifications', getComponent: () => InboxScreen, path: 'notifications' },
  // `roles` adds the route guard, which waits for the Home data that this screen reads.
  {
    name: 'MailSettings',
    getComponent: () => MailSettingsScreen,
    path: 'mail-settings',
    roles: ALL_ROLES,
  },
];
