// Every route of the app. See "Add a screen" in docs/app.md for the fields of a route.
import { NotFoundScreen } from '../../screens/NotFoundScreen';
import { PdfViewerScreen } from '../../screens/shared/PdfViewerScreen';
import { UploadPageScreen } from '../../screens/shared/UploadPageScreen';
import { absenceRoutes } from './absenceRoutes';
import { adminRoutes } from './adminRoutes';
import { allowanceRoutes } from './allowanceRoutes';
import { announcementRoutes } from './announcementRoutes';
import { approvalRoutes } from './approvalRoutes';
import { authLinkRoutes, authRoutes } from './authRoutes';
import { directoryRoutes } from './directoryRoutes';
import { documentRoutes } from './documentRoutes';
import { expenseRoutes } from './expenseRoutes';
import { homeRoutes } from './homeRoutes';
import { importRoutes } from './importRoutes';
import { leaveRoutes } from './leaveRoutes';
import { notificationRoutes } from './notificationRoutes';
import { onboardingRoutes } from './onboardingRoutes';
import { payslipRoutes } from './payslipRoutes';
import { profileRoutes } from './profileRoutes';
import { surveyRoutes } from './surveyRoutes';
import { followUpRoute, whistleRoutes } from './whistleRoutes';

// The first route of each list is its initial screen. `*` matches only what no other path does.
export const signedInRoutes = [
  ...homeRoutes,
  { name: 'NotFound', getComponent: () => NotFoundScreen, path: '*' },
  { name: 'PdfViewer', getComponent: () => PdfViewerScreen },
  { name: 'UploadPage', getComponent: () => UploadPageScreen, roles: ['hr_admin'] },
  ...profileRoutes,
  ...notificationRoutes,
  ...leaveRoutes,
  ...absenceRoutes,
  ...expenseRoutes,
  ...whistleRoutes,
  ...onboardingRoutes,
  ...directoryRoutes,
  ...documentRoutes,
  ...surveyRoutes,
  ...announcementRoutes,
  ...payslipRoutes,
  ...approvalRoutes,
  ...adminRoutes,
  ...importRoutes,
  ...allowanceRoutes,
  ...authLinkRoutes,
];

export const signedOutRoutes = [...authRoutes, followUpRoute, ...authLinkRoutes];
