// A request for unpaid or parental leave in Approvals.
import { AbsenceDetail } from '../absence/AbsenceDetail';
import { AbsenceRow } from '../absence/AbsenceRow';

export const AbsenceApprovalCard = ({ approval, today, onOpen, isSelecting }) => (
  <AbsenceRow
    absence={approval.absence}
    scope="team"
    today={today}
    onOpen={() => onOpen(approval.id)}
    hasChevron={!isSelecting}
  />
);

export const AbsenceApprovalDetail = ({ approval, today }) => (
  <AbsenceDetail absence={approval.absence} today={today} isOwn={false} />
);
