// The in-memory API. A module adds its router to one of the two lists.
import express from 'express';
import { ApiError } from './ApiError';
import { createAbsenceRouter } from './routes/absences';
import { createAllowanceRouter } from './routes/allowances';
import { createAnnouncementRouter } from './routes/announcements';
import { createApprovalRouter } from './routes/approvals';
import { authenticate, createAuthRouter } from './routes/auth';
import { createCompanyRouter, createLogoRouter } from './routes/company';
import { createDirectoryRouter, createPhotoRouter } from './routes/directory';
import { createDocumentRouter } from './routes/documents';
import { createExpenseRouter } from './routes/expenses';
import { createHomeRouter } from './routes/home';
import { createImportRouter } from './routes/imports';
import { createLeaveRouter } from './routes/leave';
import { createNotificationRouter } from './routes/notifications';
import { createOnboardingRouter } from './routes/onboarding';
import { createPayslipRouter } from './routes/payslips';
import { createPdfViewerRouter } from './routes/pdf';
import { createProfileRouter } from './routes/profile';
import { createSetupRouter } from './routes/setup';
import { createSurveyRouter } from './routes/surveys';
import { createTeamCalendarRouter } from './routes/teamCalendar';
import { createCaseRouter, createReporterRouter } from './routes/whistle';
import { createSwitchRouter } from './switches';

const PUBLIC_ROUTERS = [
  createAuthRouter,
  createLogoRouter,
  createPdfViewerRouter,
  createPhotoRouter,
  createReporterRouter,
  createSetupRouter,
];

const SIGNED_IN_ROUTERS = [
  createAbsenceRouter,
  createAllowanceRouter,
  createAnnouncementRouter,
  createApprovalRouter,
  createDirectoryRouter,
  createDocumentRouter,
  createCompanyRouter,
  createCaseRouter,
  createExpenseRouter,
  createHomeRouter,
  createImportRouter,
  createLeaveRouter,
  createNotificationRouter,
  createOnboardingRouter,
  createPayslipRouter,
  createProfileRouter,
  createSurveyRouter,
  createTeamCalendarRouter,
];

const refuseUnknownRoute = ({ method, path }) => {
  const message = `The in-memory API does not implement ${method} ${path}. Use npm run dev.`;
  throw new ApiError(501, 'not_implemented', { message });
};

const sendError = (error, request, response, next) =>
  error instanceof ApiError ? response.status(error.status).json(error.body) : next(error);

export const createApp = state =>
  express()
    .get(['/healthz', '/readyz'], (request, response) => response.status(204).end())
    .use(express.json({ limit: '1mb' }))
    .use(createSwitchRouter())
    .use(PUBLIC_ROUTERS.map(createRouter => createRouter(state)))
    .use(authenticate(state))
    .use(SIGNED_IN_ROUTERS.map(createRouter => createRouter(state)))
    .use(refuseUnknownRoute)
    .use(sendError);
