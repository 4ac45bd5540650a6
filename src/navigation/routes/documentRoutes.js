// The routes of the documents module.
import { EditDocumentScreen } from '../../screens/admin/documents/EditDocumentScreen';
import { ManageDocumentScreen } from '../../screens/admin/documents/ManageDocumentScreen';
import { DocumentScreen } from '../../screens/employee/documents/DocumentScreen';
import { DocumentsScreen } from '../../screens/employee/documents/DocumentsScreen';

const HR_PAGE = { module: 'documents', roles: ['hr_admin'] };

export const documentRoutes = [
  {
    name: 'Documents',
    getComponent: () => DocumentsScreen,
    path: 'documents',
    module: 'documents',
  },
  {
    name: 'Document',
    getComponent: () => DocumentScreen,
    path: 'documents/:id',
    module: 'documents',
  },
  { name: 'ManageDocument', getComponent: () => ManageDocumentScreen, ...HR_PAGE },
  {
    name: 'EditDocument',
    getComponent: () => EditDocumentScreen,
    ...HR_PAGE,
    isForm: true,
  },
];
