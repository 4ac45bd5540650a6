// The kinds of request that Approvals shows. Each has its texts under `<kind>` in approvals.json.
import { ABSENCE_TOPIC } from '../../hooks/useAbsences';
import { EXPENSES_TOPIC } from '../../hooks/useExpenses';
import { LEAVE_TOPIC } from '../../hooks/useLeave';
import { AbsenceApprovalCard, AbsenceApprovalDetail } from './absenceApproval';
import { ExpenseApprovalCard } from './ExpenseApprovalCard';
import { ExpenseApprovalDetail } from './ExpenseApprovalDetail';
import { LeaveApprovalCard } from './LeaveApprovalCard';
import { LeaveApprovalDetail } from './LeaveApprovalDetail';

/**
 * - `module` is the company module that must be on; `topic` the queries that a decision changes.
 * - `Card` receives `{ approval, today, onOpen, isSelecting }`, and `Detail` `{ approval, today }`.
 */
export const APPROVAL_KINDS = {
  leave: {
    module: 'leave',
    topic: LEAVE_TOPIC,
    Card: LeaveApprovalCard,
    Detail: LeaveApprovalDetail,
  },
  expense: {
    module: 'expenses',
    topic: EXPENSES_TOPIC,
    Card: ExpenseApprovalCard,
    Detail: ExpenseApprovalDetail,
  },
  absence: {
    module: 'sickness',
    topic: ABSENCE_TOPIC,
    Card: AbsenceApprovalCard,
    Detail: AbsenceApprovalDetail,
  },
};

export const listEnabledKinds = modules =>
  Object.keys(APPROVAL_KINDS).filter(kind => modules.includes(APPROVAL_KINDS[kind].module));
