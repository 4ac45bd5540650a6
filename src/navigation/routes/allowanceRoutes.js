// The routes behind the Allowances tab.
import { BulkAllowancesScreen } from '../../screens/admin/allowances/BulkAllowancesScreen';
import { CarryOverScreen } from '../../screens/admin/allowances/CarryOverScreen';
import { EditAllowanceScreen } from '../../screens/admin/allowances/EditAllowanceScreen';
import { EmployeeAllowanceScreen } from '../../screens/admin/allowances/EmployeeAllowanceScreen';
import { RecordLeaveScreen } from '../../screens/admin/allowances/RecordLeaveScreen';
import { HolidayCalendarScreen } from '../../screens/admin/holidays/HolidayCalendarScreen';
import { HolidayCalendarsScreen } from '../../screens/admin/holidays/HolidayCalendarsScreen';
import { NewHolidayCalendarScreen } from '../../screens/admin/holidays/NewHolidayCalendarScreen';
import { PublicHolidayScreen } from '../../screens/admin/holidays/PublicHolidayScreen';
import { RenameHolidayCalendarScreen } from '../../screens/admin/holidays/RenameHolidayCalendarScreen';

const LEAVE_ADMIN = { module: 'leave', roles: ['hr_admin'] };

export const allowanceRoutes = [
  {
    name: 'EmployeeAllowance',
    getComponent: () => EmployeeAllowanceScreen,
    path: 'allowances/:id',
    ...LEAVE_ADMIN,
  },
  { name: 'EditAllowance', getComponent: () => EditAllowanceScreen, ...LEAVE_ADMIN, isForm: true },
  { name: 'RecordLeave', getComponent: () => RecordLeaveScreen, ...LEAVE_ADMIN, isForm: true },
  {
    name: 'BulkAllowances',
    getComponent: () => BulkAllowancesScreen,
    ...LEAVE_ADMIN,
    isForm: true,
  },
  { name: 'CarryOver', getComponent: () => CarryOverScreen, path: 'carry-over', ...LEAVE_ADMIN },
  {
    name: 'HolidayCalendars',
    getComponent: () => HolidayCalendarsScreen,
    path: 'public-holidays',
    module: 'admin',
  },
  {
    name: 'HolidayCalendar',
    getComponent: () => HolidayCalendarScreen,
    path: 'public-holidays/:id',
    module: 'admin',
  },
  {
    name: 'NewHolidayCalendar',
    getComponent: () => NewHolidayCalendarScreen,
    module: 'admin',
    isForm: true,
  },
  {
    name: 'RenameHolidayCalendar',
    getComponent: () => RenameHolidayCalendarScreen,
    module: 'admin',
    isForm: true,
  },
  { name: 'PublicHoliday', getComponent: () => PublicHolidayScreen, module: 'admin', isForm: true },
];
