// What has happened to a leave request, and what happens next.
import { useTranslation } from 'react-i18next';

import { formatDate, formatRelativeDay, formatTimestamp } from '../../i18n';
import { usesAllowance } from '../../rules/leaveStatus';
import { Timeline } from '../ui';

const buildDecisionStep = (t, request, approver) => {
  if (request.status === 'pending') {
    return {
      state: 'current',
      title: approver
        ? t('timeline.waitingFor', { name: approver.fullName })
        : t('timeline.waiting'),
    };
  }
  // A request that was cancelled while pending has no decision.
  if (!request.decidedAt) {
    return null;
  }
  const isRejected = request.status === 'rejected';
  const titleKey = request.isRecorded ? 'timeline.recorded' : 'timeline.approved';
  return {
    state: isRejected ? 'rejected' : 'done',
    title: t(isRejected ? 'timeline.rejected' : titleKey, {
      name: request.decidedByName,
    }),
    subtitle: formatTimestamp(request.decidedAt),
    reason: request.decisionReason,
  };
};

const buildStartStep = (t, { status, startDate }, today) => {
  const hasStarted = startDate <= today;
  return {
    state: hasStarted && status === 'approved' ? 'done' : 'future',
    title: t(hasStarted ? 'timeline.started' : 'timeline.starts'),
    subtitle: `${formatDate(startDate, 'weekdayShortDayMonthShort')}, ${formatRelativeDay(startDate, today)}`,
  };
};

export const LeaveTimeline = ({
  request,
  approver,
  cancelledByName,
  today,
  hasStartStep = true,
}) => {
  const { t } = useTranslation('leave');
  const steps = [
    !request.isRecorded && {
      state: 'done',
      title: t('timeline.requested'),
      subtitle: formatTimestamp(request.createdAt),
    },
    buildDecisionStep(t, request, approver),
    hasStartStep && usesAllowance(request) && buildStartStep(t, request, today),
    request.status === 'cancelled' && {
      state: 'cancelled',
      title: cancelledByName
        ? t('timeline.cancelledBy', { name: cancelledByName })
        : t('timeline.cancelled'),
      subtitle: request.cancelledAt && formatTimestamp(request.cancelledAt),
      reason: request.cancellationReason,
    },
  ];
  return <Timeline title={t('detail.status')} steps={steps.filter(Boolean)} />;
};
