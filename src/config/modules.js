// The module registry. It drives Home's tiles and the guards of routes and deep links.

export const ALL_ROLES = ['employee', 'manager', 'hr_admin'];
export const APPROVER_ROLES = ['manager', 'hr_admin'];

/**
 * - `key` names the title, `modules.<key>` in common.json, and is a route's `module`.
 * - `requires` lists company modules, one of which must be on; without it, it is always on.
 * - `badge` is a key of `badges` in the Home response.
 */
export const MODULES = [
  {
    key: 'leave',
    icon: 'umbrella-beach-outline',
    route: 'Leave',
    roles: ALL_ROLES,
    requires: ['leave'],
  },
  {
    key: 'expenses',
    icon: 'receipt-text-outline',
    route: 'Expenses',
    roles: ALL_ROLES,
    requires: ['expenses'],
    badge: 'expenses',
  },
  {
    key: 'payslips',
    icon: 'wallet-outline',
    route: 'Payslips',
    roles: ALL_ROLES,
    requires: ['payslips'],
  },
  {
    key: 'onboarding',
    icon: 'clipboard-check-outline',
    route: 'Onboarding',
    roles: ALL_ROLES,
    requires: ['onboarding'],
    badge: 'onboarding',
  },
  {
    key: 'surveys',
    icon: 'comment-question-outline',
    route: 'Surveys',
    roles: ALL_ROLES,
    requires: ['surveys'],
    badge: 'surveys',
  },
  {
    key: 'whistle',
    icon: 'shield-lock-outline',
    route: 'Whistle',
    roles: ALL_ROLES,
    requires: ['whistle'],
  },
  {
    key: 'directory',
    icon: 'account-group-outline',
    route: 'Directory',
    roles: ALL_ROLES,
    requires: ['directory'],
  },
  {
    key: 'sickness',
    icon: 'calendar-heart-outline',
    route: 'Absences',
    roles: ALL_ROLES,
    requires: ['sickness'],
    badge: 'sickness',
  },
  {
    key: 'documents',
    icon: 'folder-outline',
    route: 'Documents',
    roles: ALL_ROLES,
    requires: ['documents'],
    badge: 'documents',
  },
  {
    key: 'announcements',
    icon: 'bullhorn-outline',
    route: 'Announcements',
    roles: ALL_ROLES,
    requires: ['announcements'],
    badge: 'announcements',
  },
  {
    key: 'approvals',
    icon: 'check-decagram-outline',
    route: 'Approvals',
    roles: APPROVER_ROLES,
    requires: ['leave', 'expenses', 'sickness'],
    badge: 'approvals',
  },
  {
    key: 'teamCalendar',
    icon: 'calendar-account-outline',
    route: 'TeamCalendar',
    roles: APPROVER_ROLES,
    requires: ['leave'],
  },
  { key: 'admin', icon: 'cog-outline', route: 'Admin', roles: ['hr_admin'], badge: 'cases' },
];

export const getModule = key => MODULES.find(module => module.key === key);

export const isModuleEnabled = ({ requires }, home) =>
  requires?.some(name => home.modules.includes(name)) ?? true;

/** Returns the modules that the company has on and the employee's role may open. */
export const listAvailableModules = home =>
  MODULES.filter(
    module => isModuleEnabled(module, home) && module.roles.includes(home.employee.role),
  );
