// The routes of the admin console. A tab is registered in screens/admin/adminTabs.js.
import { AdminScreen } from '../../screens/admin/AdminScreen';

export const adminRoutes = [
  { name: 'Admin', getComponent: () => AdminScreen, path: 'admin/:tab?', module: 'admin' },
];
