// The whistle-blower routes. A reporter's code and PIN are never route parameters.
import { CaseScreen } from '../../screens/admin/cases/CaseScreen';
import { FollowUpScreen } from '../../screens/employee/whistle/FollowUpScreen';
import { NewReportScreen } from '../../screens/employee/whistle/NewReportScreen';
import { WhistleScreen } from '../../screens/employee/whistle/WhistleScreen';

// It has no module, so it opens while signed out and while the module is off.
export const followUpRoute = {
  name: 'FollowUp',
  getComponent: () => FollowUpScreen,
  path: 'follow-up',
};

export const whistleRoutes = [
  { name: 'Whistle', getComponent: () => WhistleScreen, path: 'whistle', module: 'whistle' },
  { name: 'NewReport', getComponent: () => NewReportScreen, module: 'whistle', isForm: true },
  {
    name: 'Case',
    getComponent: () => CaseScreen,
    path: 'cases/:id',
    module: 'whistle',
    roles: ['hr_admin'],
  },
  followUpRoute,
];
