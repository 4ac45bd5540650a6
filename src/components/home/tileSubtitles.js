// The line under each tile's title, by module key, from the Home summary.
// A module that has no entry, or whose entry returns nothing, shows `tiles.<key>.idle`.
import { formatAmount, formatDate } from '../../i18n';

const TILE_SUBTITLES = {
  leave: ({ leave }, t) =>
    formatCount(t, 'leave.pending', leave?.pendingCount) ??
    formatCount(t, 'leave.booked', leave?.bookedDays),
  expenses: ({ expenses }, t, { company }) =>
    formatCount(t, 'expenses.rejected', expenses?.rejectedCount) ??
    (expenses?.approvedMinor > 0
      ? t('tiles.expenses.approved', {
          amount: formatAmount(expenses.approvedMinor, company.currencyDefault),
        })
      : formatCount(t, 'expenses.submitted', expenses?.submittedCount)),
  sickness: ({ absence }, t) =>
    absence?.openSickness
      ? t('tiles.sickness.open', { date: formatDate(absence.openSickness.startDate) })
      : formatCount(t, 'sickness.review', absence?.reviewCount),
  onboarding: ({ onboarding }, t) =>
    onboarding?.taskCount > 0 &&
    t(
      `tiles.onboarding.${onboarding.doneCount < onboarding.taskCount ? 'progress' : 'done'}`,
      onboarding,
    ),
  documents: ({ documents }, t) => formatCount(t, 'documents.pending', documents?.pendingCount),
  payslips: ({ payslips }, t) =>
    payslips && t('tiles.payslips.ready', { month: formatDate(payslips.periodEnd, 'month') }),
  approvals: ({ approvals }, t) => approvals && describeApprovals(approvals, t),
  admin: ({ cases }, t) => formatCount(t, 'admin.cases', cases?.newCount),
  surveys: ({ surveys }, t) =>
    surveys?.nextClosesOn &&
    t('tiles.surveys.closes', {
      date: formatDate(surveys.nextClosesOn, 'weekdayShortDayMonthShort'),
    }),
  announcements: ({ announcements }, t) =>
    formatCount(t, 'announcements.unread', announcements?.unreadCount),
  teamCalendar: ({ team }, t) => formatCount(t, 'teamCalendar.away', team?.awayTodayCount),
};

const formatCount = (t, key, count) => (count > 0 ? t(`tiles.${key}`, { count }) : undefined);

// Two kinds fit beside the requesters' avatars, and three do not.
const describeApprovals = ({ leaveCount, expenseCount, absenceCount }, t) => {
  const parts = [
    formatCount(t, 'approvals.leave', leaveCount),
    formatCount(t, 'approvals.expense', expenseCount),
    formatCount(t, 'approvals.absence', absenceCount),
  ].filter(Boolean);
  return parts.length > 2
    ? t('tiles.approvals.total', { total: leaveCount + expenseCount + absenceCount })
    : parts.join(', ');
};

/** `t` translates the `home` namespace. */
export const getTileSubtitle = (moduleKey, home, t) =>
  TILE_SUBTITLES[moduleKey]?.(home.summary, t, home) || t(`tiles.${moduleKey}.idle`);
