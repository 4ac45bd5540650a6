// The row of the Holidays list: date tile, dates, day count and status.
import { formatDateRange, formatDayCount, formatWeekdayRange } from '../../i18n';
import { ListItem, useIsNarrow } from '../ui';
import { DateTile } from './DateTile';

export const LeavePeriodItem = ({
  period: { startDate, endDate },
  days,
  isHighlighted,
  status,
  onPress,
}) => {
  const weekdays = formatWeekdayRange(startDate, endDate);
  const formatName = useIsNarrow() ? 'dayMonthShort' : 'dayMonth';
  return (
    <ListItem
      leading={<DateTile date={startDate} isHighlighted={isHighlighted} />}
      title={formatDateRange(startDate, endDate, formatName)}
      subtitle={days === undefined ? weekdays : `${weekdays} · ${formatDayCount(days)}`}
      trailing={status}
      hasChevron={false}
      onPress={onPress}
    />
  );
};
