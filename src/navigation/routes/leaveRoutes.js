// The routes of the leave module.
import { LeaveRequestScreen } from '../../screens/employee/leave/LeaveRequestScreen';
import { LeaveScreen } from '../../screens/employee/leave/LeaveScreen';
import { NewLeaveRequestScreen } from '../../screens/employee/leave/NewLeaveRequestScreen';
import { TeamCalendarScreen } from '../../screens/manager/TeamCalendarScreen';

export const leaveRoutes = [
  { name: 'Leave', getComponent: () => LeaveScreen, path: 'holidays', module: 'leave' },
  {
    name: 'NewLeaveRequest',
    getComponent: () => NewLeaveRequestScreen,
    path: 'holidays/new',
    module: 'leave',
    isForm: true,
  },
  {
    name: 'LeaveRequest',
    getComponent: () => LeaveRequestScreen,
    path: 'holidays/:id',
    module: 'leave',
  },
  {
    name: 'TeamCalendar',
    getComponent: () => TeamCalendarScreen,
    path: 'team-calendar',
    module: 'teamCalendar',
  },
];
