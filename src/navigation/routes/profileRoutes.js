// The routes of the profile module.
import { ChangeEmailScreen } from '../../screens/employee/profile/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../screens/employee/profile/ChangePasswordScreen';
import { EmployeeProfileScreen } from '../../screens/employee/profile/EmployeeProfileScreen';

export const profileRoutes = [
  { name: 'Profile', getComponent: () => EmployeeProfileScreen, path: 'profile' },
  { name: 'ChangePassword', getComponent: () => ChangePasswordScreen, isForm: true },
  { name: 'ChangeEmail', getComponent: () => ChangeEmailScreen, isForm: true },
];
