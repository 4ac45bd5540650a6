// The routes of the staff import.
import { StaffImportColumnsScreen } from '../../screens/admin/imports/StaffImportColumnsScreen';
import { StaffImportRowsScreen } from '../../screens/admin/imports/StaffImportRowsScreen';
import { StaffImportScreen } from '../../screens/admin/imports/StaffImportScreen';

export const importRoutes = [
  {
    name: 'StaffImport',
    getComponent: () => StaffImportScreen,
    path: 'staff-import',
    module: 'admin',
  },
  { name: 'StaffImportColumns', getComponent: () => StaffImportColumnsScreen, module: 'admin' },
  { name: 'StaffImportRows', getComponent: () => StaffImportRowsScreen, module: 'admin' },
];
