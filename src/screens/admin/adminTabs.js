// The tabs of the admin console. `key` is the tab's deep link, `admin/<key>`, and names its title,
// `tabs.<key>` in admin.json. `module` hides it while that company module is off, and `badge` is a
// key of `badges` in the Home response. Metro evaluates a tab's files when `getComponent` is called.
import { ModulesTab } from './modules/ModulesTab';

export const ADMIN_TABS = [
  // Order: people, allowances, payslips, onboarding, surveys, cases, announcements, documents, then:
  { key: 'modules', getComponent: () => ModulesTab },
];
