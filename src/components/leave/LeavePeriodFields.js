// The inputs for the dates of a request: the calendar, then the date rows followed by `children`.
import { useCallback, useState } from 'react';

import { getMonth } from '../../rules/dates';
import { selectDate } from '../../rules/leaveForm';
import { getInitialDate } from '../../rules/leavePreview';
import { ListSection } from '../ui';
import { LeavePeriodRows } from './LeavePeriodRows';
import { LeaveSuggestions } from './LeaveSuggestions';
import { RangeCalendar } from './RangeCalendar';

/** `onChange` receives a function of the current period. */
export const LeavePeriodFields = ({ planner, period, onChange, hasSuggestions, children }) => {
  const [selectedMonth, setMonth] = useState(null);
  const month = selectedMonth ?? getMonth(period.startDate || getInitialDate(planner));

  const showMonthOf = useCallback(date => setMonth(getMonth(date)), []);
  const handleSelectDate = useCallback(
    date => {
      showMonthOf(date);
      onChange(current => selectDate(current, date));
    },
    [showMonthOf, onChange],
  );
  const handleSelectSuggestion = useCallback(
    suggestedPeriod => {
      showMonthOf(suggestedPeriod.startDate);
      onChange(() => suggestedPeriod);
    },
    [showMonthOf, onChange],
  );

  return (
    <>
      <RangeCalendar
        planner={planner}
        period={period}
        month={month}
        onMonthChange={setMonth}
        onSelectDate={handleSelectDate}
      />
      <ListSection>
        <LeavePeriodRows
          planner={planner}
          period={period}
          onChange={onChange}
          onDatePicked={showMonthOf}
        />
        {children}
      </ListSection>
      {hasSuggestions && (
        <LeaveSuggestions planner={planner} period={period} onSelect={handleSelectSuggestion} />
      )}
    </>
  );
};
