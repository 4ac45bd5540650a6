// The routes of sickness and other absence.
import { AbsenceScreen } from '../../screens/employee/absence/AbsenceScreen';
import { AbsencesScreen } from '../../screens/employee/absence/AbsencesScreen';
import { NewAbsenceScreen } from '../../screens/employee/absence/NewAbsenceScreen';
import { SicknessFormScreen } from '../../screens/employee/absence/SicknessFormScreen';

export const absenceRoutes = [
  { name: 'Absences', getComponent: () => AbsencesScreen, path: 'absences' },
  {
    name: 'AbsenceReviews',
    getComponent: () => AbsencesScreen,
    path: 'absence-reviews',
    roles: ['hr_admin'],
    initialParams: { scope: 'review' },
  },
  {
    name: 'SicknessForm',
    getComponent: () => SicknessFormScreen,
    path: 'absences/sick',
    isForm: true,
  },
  { name: 'NewAbsence', getComponent: () => NewAbsenceScreen, path: 'absences/new', isForm: true },
  { name: 'Absence', getComponent: () => AbsenceScreen, path: 'absences/:id' },
].map(route => ({ ...route, module: 'sickness', isPrivate: true }));
