// What has happened to a claim that was sent, and what happens next.
import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '../../i18n';
import { Timeline } from '../ui';

const buildDecisionStep = (t, { status, decidedByName, decidedAt, decisionReason }) => {
  if (status === 'submitted') {
    return { state: 'current', title: t('leave:timeline.waiting') };
  }
  const isRejected = status === 'rejected';
  return {
    state: isRejected ? 'rejected' : 'done',
    title: t(`leave:timeline.${isRejected ? 'rejected' : 'approved'}`, { name: decidedByName }),
    subtitle: formatTimestamp(decidedAt),
    reason: decisionReason,
  };
};

const buildPaymentStep = (t, { status, paidAt }) =>
  ({
    submitted: { state: 'future', title: t('timeline.payment') },
    approved: { state: 'current', title: t('timeline.waitingForPayment') },
    paid: { state: 'done', title: t('status.paid'), subtitle: paidAt && formatTimestamp(paidAt) },
  })[status];

export const ClaimTimeline = ({ claim }) => {
  const { t } = useTranslation('expenses');
  const steps = [
    {
      state: 'done',
      title: t(claim.previousRejection ? 'timeline.resubmitted' : 'timeline.submitted'),
      subtitle: formatTimestamp(claim.submittedAt),
    },
    buildDecisionStep(t, claim),
    buildPaymentStep(t, claim),
  ];
  return <Timeline title={t('leave:detail.status')} steps={steps.filter(Boolean)} />;
};
