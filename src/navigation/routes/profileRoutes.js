// The routes of the profile module.
import { ChangeEmailScreen } from '../../screens/employee/profile/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../screens/employee/profile/ChangePasswordScreen';
import { EmployeeProfileScreen } from '../../screens/employee/profile/EmployeeProfileScreen';

const FORM_OPTIONS = { presentation: 'fullScreenModal' };

export const profileRoutes = [
  { name: 'Profile', getComponent: () => EmployeeProfileScreen, path: 'profile' },
  { name: 'ChangePassword', getComponent: () => ChangePasswordScreen, options: FORM_OPTIONS },
  { name: 'ChangeEmail', getComponent: () => ChangeEmailScreen, options: FORM_OPTIONS },
];
