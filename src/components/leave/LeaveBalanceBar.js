// A leave year's allowance split into taken, booked, pending and left.
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { formatNumber } from '../../i18n';
import { BarLegend, SegmentedBar } from '../ui';

const FULL_LEGEND_MIN_WIDTH = 380;

export const LeaveBalanceBar = ({ balance, hasLegend = false, ...barProps }) => {
  const { t } = useTranslation('leave');
  const { width } = useWindowDimensions();
  const segments = [
    { label: t('balance.taken'), value: balance.takenDays, color: 'bar' },
    { label: t('balance.booked'), value: balance.bookedDays, color: 'barSecondary' },
    { label: t('balance.pending'), value: balance.pendingDays, color: 'warning' },
    { label: t('balance.left'), value: balance.remainingDays, color: 'track' },
  ];
  // The days left are also shown beside the bar, so a narrow legend omits them instead of wrapping.
  const legendSegments = width < FULL_LEGEND_MIN_WIDTH ? segments.slice(0, -1) : segments;
  return (
    <>
      <SegmentedBar segments={segments} {...barProps} />
      {hasLegend && (
        <BarLegend
          items={legendSegments.map(segment => ({
            ...segment,
            value: formatNumber(segment.value),
          }))}
        />
      )}
    </>
  );
};
