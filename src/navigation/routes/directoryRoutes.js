// The routes of the directory, and of the contact forms, which work with the module off.
import { ColleagueScreen } from '../../screens/employee/directory/ColleagueScreen';
import { DirectoryScreen } from '../../screens/employee/directory/DirectoryScreen';
import { EmergencyContactScreen } from '../../screens/employee/profile/EmergencyContactScreen';
import { MyPhoneScreen } from '../../screens/employee/profile/MyPhoneScreen';
import { MyPhotoScreen } from '../../screens/employee/profile/MyPhotoScreen';

export const directoryRoutes = [
  {
    name: 'Directory',
    getComponent: () => DirectoryScreen,
    path: 'directory',
    module: 'directory',
  },
  {
    name: 'Colleague',
    getComponent: () => ColleagueScreen,
    path: 'directory/:id',
    module: 'directory',
  },
  { name: 'MyPhoto', getComponent: () => MyPhotoScreen, isForm: true },
  { name: 'MyPhone', getComponent: () => MyPhoneScreen, isForm: true },
  { name: 'EmergencyContact', getComponent: () => EmergencyContactScreen, isForm: true },
];
