// The routes of the admin console. A tab is registered in screens/admin/adminTabs.js.
import { AdminScreen } from '../../screens/admin/AdminScreen';
import { EditEmployeeScreen } from '../../screens/admin/people/EditEmployeeScreen';
import { EmployeeDepartureScreen } from '../../screens/admin/people/EmployeeDepartureScreen';
import { EmployeeScheduleScreen } from '../../screens/admin/people/EmployeeScheduleScreen';
import { EmployeeScreen } from '../../screens/admin/people/EmployeeScreen';
import { InviteEmployeeScreen } from '../../screens/admin/people/InviteEmployeeScreen';
import { AuditLogScreen } from '../../screens/admin/settings/AuditLogScreen';

const FORM = { module: 'admin', isForm: true };

export const adminRoutes = [
  { name: 'Admin', getComponent: () => AdminScreen, path: 'admin/:tab?', module: 'admin' },
  { name: 'Employee', getComponent: () => EmployeeScreen, path: 'people/:id', module: 'admin' },
  { name: 'InviteEmployee', getComponent: () => InviteEmployeeScreen, ...FORM },
  { name: 'EditEmployee', getComponent: () => EditEmployeeScreen, ...FORM },
  { name: 'EmployeeSchedule', getComponent: () => EmployeeScheduleScreen, ...FORM },
  { name: 'EmployeeDeparture', getComponent: () => EmployeeDepartureScreen, ...FORM },
  { name: 'AuditLog', getComponent: () => AuditLogScreen, path: 'audit-log', module: 'admin' },
];
