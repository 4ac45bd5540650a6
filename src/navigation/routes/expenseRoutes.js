// The routes of the expenses module.
import { ClaimFormScreen } from '../../screens/employee/expense/ClaimFormScreen';
import { ClaimScreen } from '../../screens/employee/expense/ClaimScreen';
import { ExpensesScreen } from '../../screens/employee/expense/ExpensesScreen';

export const expenseRoutes = [
  { name: 'Expenses', getComponent: () => ExpensesScreen, path: 'expenses', module: 'expenses' },
  {
    name: 'ClaimForm',
    getComponent: () => ClaimFormScreen,
    path: 'expenses/new',
    module: 'expenses',
    isForm: true,
  },
  { name: 'Claim', getComponent: () => ClaimScreen, path: 'expenses/:id', module: 'expenses' },
];
