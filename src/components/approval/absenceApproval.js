// A request for unpaid or parental leave in Approvals.
import { formatDayCount } from '../../i18n';
import { AbsenceDetail } from '../absence/AbsenceDetail';
import { AbsenceStatusLabel } from '../absence/AbsenceStatusLabel';
import { ABSENCE_ICONS, formatAbsencePeriod, formatAbsenceType } from '../absence/absenceText';
import { ApprovalCard } from './ApprovalCard';
import { ApprovalFact } from './ApprovalFact';

export const AbsenceApprovalCard = cardProps => {
  const { approval, today } = cardProps;
  const { absence } = approval;
  const isPending = absence.status === 'pending';
  const typeName = formatAbsenceType(absence.type);
  const period = formatAbsencePeriod(absence, today);
  return (
    <ApprovalCard
      {...cardProps}
      isPending={isPending}
      subtitle={isPending ? period : [typeName, period]}
      figure={formatDayCount(absence.days)}
      status={<AbsenceStatusLabel absence={absence} today={today} />}
    >
      <ApprovalFact icon={ABSENCE_ICONS[absence.type]}>{typeName}</ApprovalFact>
    </ApprovalCard>
  );
};

export const AbsenceApprovalDetail = ({ approval, today }) => (
  <AbsenceDetail absence={approval.absence} today={today} isOwn={false} />
);
