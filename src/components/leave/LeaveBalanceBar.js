// A leave year's allowance split into taken, booked, pending and left.
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../i18n';
import { BarLegend, SegmentedBar } from '../ui';

export const LeaveBalanceBar = ({ balance, hasLegend = false, ...barProps }) => {
  const { t } = useTranslation('leave');
  const segments = [
    { label: t('balance.taken'), value: balance.takenDays, color: 'bar' },
    { label: t('balance.booked'), value: balance.bookedDays, color: 'barSecondary' },
    { label: t('balance.pending'), value: balance.pendingDays, color: 'warning' },
    { label: t('balance.left'), value: balance.remainingDays, color: 'track' },
  ];
  return (
    <>
      <SegmentedBar segments={segments} {...barProps} />
      {hasLegend && (
        <BarLegend
          items={segments.map(segment => ({ ...segment, value: formatNumber(segment.value) }))}
        />
      )}
    </>
  );
};
