// The routes of the approvals module.
import { ApprovalScreen } from '../../screens/manager/ApprovalScreen';
import { ApprovalsScreen } from '../../screens/manager/ApprovalsScreen';

export const approvalRoutes = [
  {
    name: 'Approvals',
    getComponent: () => ApprovalsScreen,
    path: 'approvals',
    module: 'approvals',
  },
  {
    name: 'Approval',
    getComponent: () => ApprovalScreen,
    path: 'approvals/:id',
    module: 'approvals',
  },
];
