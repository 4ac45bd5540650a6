// The tabs of the admin console. `key` is the tab's deep link, `admin/<key>`, and names its title,
// `tabs.<key>` in admin.json. `module` hides it while that company module is off, and `badge` is a
// key of `badges` in the Home response. Metro evaluates a tab's files when `getComponent` is called.
import { AllowancesTab } from './allowances/AllowancesTab';
import { AnnouncementsTab } from './announcements/AnnouncementsTab';
import { BrandingTab } from './branding/BrandingTab';
import { CasesTab } from './cases/CasesTab';
import { DocumentsTab } from './documents/DocumentsTab';
import { ModulesTab } from './modules/ModulesTab';
import { OnboardingTab } from './onboarding/OnboardingTab';
import { PayslipsTab } from './payslips/PayslipsTab';
import { PeopleTab } from './people/PeopleTab';
import { SettingsTab } from './settings/SettingsTab';
import { SurveysTab } from './surveys/SurveysTab';

export const ADMIN_TABS = [
  { key: 'people', getComponent: () => PeopleTab },
  { key: 'allowances', getComponent: () => AllowancesTab, module: 'leave' },
  { key: 'payslips', getComponent: () => PayslipsTab, module: 'payslips' },
  { key: 'onboarding', getComponent: () => OnboardingTab, module: 'onboarding' },
  { key: 'surveys', getComponent: () => SurveysTab, module: 'surveys' },
  { key: 'cases', getComponent: () => CasesTab, module: 'whistle', badge: 'cases' },
  { key: 'announcements', getComponent: () => AnnouncementsTab, module: 'announcements' },
  { key: 'documents', getComponent: () => DocumentsTab, module: 'documents' },
  { key: 'modules', getComponent: () => ModulesTab },
  { key: 'branding', getComponent: () => BrandingTab },
  { key: 'settings', getComponent: () => SettingsTab },
];
