// How each kind of notification looks, and what it opens. Its text is `kinds.<kind>` in notifications.json.
import { APPROVER_ROLES, getModule, isModuleEnabled } from './modules';

const getIcon = moduleKey => getModule(moduleKey).icon;

const LEAVE = { icon: getIcon('leave'), route: 'LeaveRequest' };
const ABSENCE = { icon: getIcon('sickness'), route: 'Absence' };
const CLAIM = { icon: getIcon('expenses'), route: 'Claim' };
const TASK = { icon: getIcon('onboarding'), route: 'OnboardingTask' };

// `route` is opened with the item's id. `tone` defaults to brand.
const NOTIFICATION_KINDS = {
  leave_requested: { ...LEAVE, route: 'Approval' },
  leave_approved: { ...LEAVE, tone: 'success' },
  leave_rejected: { ...LEAVE, tone: 'danger' },
  leave_recorded: LEAVE,
  leave_cancelled: { ...LEAVE, tone: 'neutral', route: 'Approval' },
  leave_revoked: { ...LEAVE, tone: 'neutral' },
  absence_requested: { ...ABSENCE, route: 'Approval' },
  absence_approved: { ...ABSENCE, tone: 'success' },
  absence_rejected: { ...ABSENCE, tone: 'danger' },
  absence_withdrawn: { ...ABSENCE, tone: 'neutral' },
  sickness_reported: { ...ABSENCE, tone: 'info' },
  sickness_review_requested: { ...ABSENCE, tone: 'warning', route: 'AbsenceReviews' },
  sickness_reviewed: ABSENCE,
  claim_submitted: { ...CLAIM, route: 'Approval' },
  claim_approved: { ...CLAIM, tone: 'success' },
  claim_rejected: { ...CLAIM, tone: 'danger' },
  // A withdrawn claim is a draft, which only its owner may read.
  claim_withdrawn: { ...CLAIM, tone: 'neutral', route: 'Approvals' },
  claim_paid: { ...CLAIM, tone: 'info' },
  request_reminder: { icon: 'clock-outline', tone: 'warning', route: 'Approval' },
  payslip_published: { icon: getIcon('payslips'), route: 'Payslip' },
  task_due: { ...TASK, tone: 'warning' },
  tasks_due: { ...TASK, tone: 'warning', route: 'Onboarding' },
  task_sent_back: { ...TASK, tone: 'danger' },
  survey_opened: { icon: getIcon('surveys'), route: 'Survey' },
  announcement_posted: { icon: getIcon('announcements'), route: 'Announcement' },
};

// A later server can send a kind that this version of the app does not know.
const UNKNOWN_KIND = { icon: 'bell-outline', tone: 'neutral' };

export const getNotificationKind = kind => NOTIFICATION_KINDS[kind] ?? UNKNOWN_KIND;

// `key` is a MailCategory; `module` is a key of the module registry.
const MAIL_CATEGORIES = [
  { key: 'requests', module: 'approvals', roles: APPROVER_ROLES, icon: 'clock-outline' },
  { key: 'decisions', module: 'approvals' },
  { key: 'cancellations', module: 'approvals', icon: 'calendar-remove-outline' },
  { key: 'payments', module: 'expenses' },
  { key: 'payslips', module: 'payslips' },
  { key: 'tasks', module: 'onboarding' },
  { key: 'surveys', module: 'surveys' },
  { key: 'announcements', module: 'announcements' },
];

/** Returns `{ key, icon }` for each category that can reach the employee. */
export const listMailCategories = home =>
  MAIL_CATEGORIES.filter(
    ({ module, roles }) =>
      isModuleEnabled(getModule(module), home) && (roles?.includes(home.employee.role) ?? true),
  ).map(({ key, module, icon = getIcon(module) }) => ({ key, icon }));
