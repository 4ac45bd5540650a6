// The routes of the payslip module.
import { PayslipBatchItemScreen } from '../../screens/admin/payslips/PayslipBatchItemScreen';
import { PayslipBatchScreen } from '../../screens/admin/payslips/PayslipBatchScreen';
import { PayslipColumnsScreen } from '../../screens/admin/payslips/PayslipColumnsScreen';
import { PayslipDatesScreen } from '../../screens/admin/payslips/PayslipDatesScreen';
import { PayslipFiguresScreen } from '../../screens/admin/payslips/PayslipFiguresScreen';
import { PublishedPayslipsScreen } from '../../screens/admin/payslips/PublishedPayslipsScreen';
import { PayslipDetailScreen } from '../../screens/employee/payslips/PayslipDetailScreen';
import { PayslipsScreen } from '../../screens/employee/payslips/PayslipsScreen';

const HR_PAGE = { module: 'payslips', roles: ['hr_admin'] };
const HR_FORM = { ...HR_PAGE, isForm: true };

export const payslipRoutes = [
  { name: 'Payslips', getComponent: () => PayslipsScreen, path: 'payslips', module: 'payslips' },
  {
    name: 'Payslip',
    getComponent: () => PayslipDetailScreen,
    path: 'payslips/:id',
    module: 'payslips',
  },
  { name: 'PublishedPayslips', getComponent: () => PublishedPayslipsScreen, ...HR_PAGE },
  { name: 'PayslipBatch', getComponent: () => PayslipBatchScreen, ...HR_PAGE },
  { name: 'PayslipBatchItem', getComponent: () => PayslipBatchItemScreen, ...HR_PAGE },
  { name: 'PayslipDates', getComponent: () => PayslipDatesScreen, ...HR_FORM },
  { name: 'PayslipFigures', getComponent: () => PayslipFiguresScreen, ...HR_FORM },
  { name: 'PayslipColumns', getComponent: () => PayslipColumnsScreen, ...HR_FORM },
];
