// The routes of the onboarding module.
import { AssignOnboardingScreen } from '../../screens/admin/onboarding/AssignOnboardingScreen';
import { EditOnboardingTaskScreen } from '../../screens/admin/onboarding/EditOnboardingTaskScreen';
import { EditOnboardingTemplateScreen } from '../../screens/admin/onboarding/EditOnboardingTemplateScreen';
import { OnboardingJoinerScreen } from '../../screens/admin/onboarding/OnboardingJoinerScreen';
import { OnboardingTemplateScreen } from '../../screens/admin/onboarding/OnboardingTemplateScreen';
import { OnboardingScreen } from '../../screens/employee/onboarding/OnboardingScreen';
import { OnboardingTaskScreen } from '../../screens/employee/onboarding/OnboardingTaskScreen';

const HR_PAGE = { module: 'onboarding', roles: ['hr_admin'] };
const HR_FORM = { ...HR_PAGE, isForm: true };

export const onboardingRoutes = [
  {
    name: 'Onboarding',
    getComponent: () => OnboardingScreen,
    path: 'onboarding',
    module: 'onboarding',
  },
  {
    name: 'OnboardingTask',
    getComponent: () => OnboardingTaskScreen,
    path: 'onboarding/:id',
    module: 'onboarding',
  },
  {
    name: 'OnboardingJoiner',
    getComponent: () => OnboardingJoinerScreen,
    path: 'joiners/:id',
    ...HR_PAGE,
  },
  { name: 'OnboardingTemplate', getComponent: () => OnboardingTemplateScreen, ...HR_PAGE },
  { name: 'EditOnboardingTemplate', getComponent: () => EditOnboardingTemplateScreen, ...HR_FORM },
  { name: 'EditOnboardingTask', getComponent: () => EditOnboardingTaskScreen, ...HR_FORM },
  { name: 'AssignOnboarding', getComponent: () => AssignOnboardingScreen, ...HR_FORM },
];
