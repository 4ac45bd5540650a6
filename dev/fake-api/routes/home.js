// Everything that Home shows.
import { Router } from 'express';
import { addDays, getWeekStart } from '../../../src/rules/dates';
import { summarizeCases } from '../cases';
import { findEmployee, isApprover, toEmployeeRef } from '../employees';
import { listClaims, sumAmounts } from '../expenseClaims';
import { getBalance, listAwayPeriods, listOwnRequests, listTeamLeave } from '../leaveRequests';
import { summarizeAnnouncements } from './announcements';
import { listPendingRequests } from './approvals';
import { summarizeSurveys } from './surveys';
import { summarizeDocuments } from './documents';
import { hasUnreadNotifications } from './notifications';
import { summarizeOnboarding } from './onboarding';
import { summarizePayslips } from './payslips';

const MAX_REQUESTER_COUNT = 3;
const EMPLOYEE_FIELDS = ['id', 'fullName', 'email', 'role', 'locale', 'jobTitle'];
const COMPANY_FIELDS = [
  'id',
  'name',
  'primaryColor',
  'accentColor',
  'logoUrl',
  'timeZone',
  'currencyDefault',
  'leaveYearStartMonth',
];

const pickFields = (object, names) => Object.fromEntries(names.map(name => [name, object[name]]));

const summarizeLeave = (state, employee) => {
  const balance = getBalance(state, employee, state.today);
  const requests = listOwnRequests(state, employee);
  return {
    remainingDays: balance.remainingDays,
    totalDays: balance.entitledDays + balance.carriedDays,
    bookedDays: balance.bookedDays,
    pendingCount: requests.filter(({ status }) => status === 'pending').length,
    nextStartDate: requests.find(
      ({ status, startDate }) => status === 'approved' && startDate > state.today,
    )?.startDate,
  };
};

const summarizeExpenses = (state, employee) => {
  const claims = listClaims(state, owner => owner === employee);
  return {
    rejectedCount: claims.filter(({ status }) => status === 'rejected').length,
    submittedCount: claims.filter(({ status }) => status === 'submitted').length,
    approvedMinor: sumAmounts(claims, 'approved', state.company.currencyDefault),
  };
};

const summarizeApprovals = (state, approver) => {
  const { leave, expense } = listPendingRequests(state, approver);
  const requests = [...leave, ...expense];
  const requesterIds = [...new Set(requests.map(({ employeeId }) => employeeId))];
  return {
    leaveCount: leave.length,
    expenseCount: expense.length,
    requesters: requesterIds
      .slice(0, MAX_REQUESTER_COUNT)
      .map(id => toEmployeeRef(findEmployee(state, id))),
  };
};

const summarizeTeam = (state, approver) => {
  const leave = listTeamLeave(
    state,
    other => isApprover(approver, other),
    state.today,
    state.today,
  );
  return { awayTodayCount: leave.filter(({ status }) => status === 'approved').length };
};

export const createHomeRouter = state =>
  Router().get('/home', ({ employee }, response) => {
    const weekStart = getWeekStart(state.today);
    const summary = {
      hasUnreadNotifications: hasUnreadNotifications(state, employee) || undefined,
      leave: summarizeLeave(state, employee),
      payslips: summarizePayslips(state, employee),
      surveys: summarizeSurveys(state, employee),
      announcements: summarizeAnnouncements(state, employee),
      expenses: summarizeExpenses(state, employee),
      onboarding: summarizeOnboarding(state, employee),
      documents: summarizeDocuments(state, employee),
      ...summarizeCases(state, employee),
      ...(employee.role !== 'employee' && {
        approvals: summarizeApprovals(state, employee),
        team: summarizeTeam(state, employee),
      }),
    };
    response.json({
      today: state.today,
      employee: {
        ...pickFields(employee, EMPLOYEE_FIELDS),
        manager: toEmployeeRef(employee.manager),
        hasApprover: state.employees.some(other => isApprover(other, employee)),
      },
      company: pickFields(state.company, COMPANY_FIELDS),
      modules: state.company.enabledModules,
      badges: {
        surveys: summary.surveys.openCount,
        announcements: summary.announcements?.unreadCount ?? 0,
        cases: summary.cases.newCount,
        approvals: summary.approvals
          ? summary.approvals.leaveCount + summary.approvals.expenseCount
          : 0,
        expenses: summary.expenses.rejectedCount,
        onboarding: summary.onboarding.taskCount - summary.onboarding.doneCount,
        documents: summary.documents.pendingCount,
      },
      summary,
      away: listAwayPeriods(state, employee, weekStart, addDays(weekStart, 6)),
    });
  });
