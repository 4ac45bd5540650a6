// Builds the in-memory API's data from a seed in the format of dev/seed.json.
import { randomUUID } from 'node:crypto';
import { getDateInTimeZone } from '../../src/rules/dates';
import { resolveDate } from '../demo/dates';
import { listEnglandHolidays } from '../demo/englandHolidays';
import { seedCases } from './cases';
import { seedExpenseClaims } from './expenseClaims';
import { seedLeaveRequests } from './leaveRequests';
import { seedAbsences } from './routes/absences';
import { seedAnnouncements } from './routes/announcements';
import { seedSurveys } from './routes/surveys';
import { seedDocuments } from './routes/documents';
import { seedInboxes } from './routes/notifications';
import { seedOnboarding } from './routes/onboarding';
import { seedPayslips } from './routes/payslips';

const seedEmployees = (entries, today) => {
  const employees = entries.map(entry => ({
    id: randomUUID(),
    key: entry.email.split('@')[0],
    status: 'active',
    locale: 'en',
    workingDays: [1, 2, 3, 4, 5],
    ...entry,
    startDate: resolveDate(entry.startDate, today),
    endDate: entry.endDate && resolveDate(entry.endDate, today),
  }));
  for (const employee of employees) {
    employee.manager = employees.find(({ email }) => email === employee.managerEmail);
  }
  return employees;
};

/** `sendMail(text)` receives the codes that the real server would email. */
export const createState = (seed, { sendMail, now = new Date() }) => {
  const today = getDateInTimeZone(now, seed.company.timeZone);
  const year = Number(today.slice(0, 4));
  const state = {
    today,
    sendMail,
    company: { id: randomUUID(), ...seed.company },
    employees: seedEmployees(seed.employees, today),
    contacts: seed.contacts ?? [],
    publicHolidays: [year - 1, year, year + 1].flatMap(listEnglandHolidays),
    employeesByAccessToken: new Map(),
    employeesByRefreshToken: new Map(),
    linkCodes: new Map(),
    pdfLinks: new Map(),
    imageUrls: new Map(),
  };
  state.leaveRequests = seedLeaveRequests(state, seed.leaveRequests);
  state.absences = seedAbsences(state, seed.absences);
  state.cases = seedCases(state, seed.cases);
  state.onboarding = seedOnboarding(state, seed.onboardingTemplates);
  state.documents = seedDocuments(state, seed.documents);
  state.expenseClaims = seedExpenseClaims(state, seed.expenseClaims);
  state.surveys = seedSurveys(state, seed.surveys);
  state.announcements = seedAnnouncements(state, seed.announcements);
  state.inboxes = seedInboxes(state);
  state.payslips = seedPayslips(state, seed.payslips);
  return state;
};
