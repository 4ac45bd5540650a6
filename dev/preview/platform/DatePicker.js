// The system date picker as a dialog with a month grid and a field for typing a date.
import { useState } from 'react';
import { Modal } from 'react-native';
import { useTheme } from 'react-native-paper';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import './views.css';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const formatIsoDate = date => format(date, 'yyyy-MM-dd');

export const DatePicker = ({ value, minimumDate, maximumDate, onChange, onDismiss }) => {
  const { colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value || formatIsoDate(new Date()));
  const [month, setMonth] = useState(startOfMonth(parseISO(selectedDate)));
  const isSelectable = date =>
    date >= (minimumDate ?? '1900-01-01') && date <= (maximumDate ?? '2199-12-31');

  const selectDate = date => {
    setSelectedDate(date);
    if (isSelectable(date)) {
      setMonth(startOfMonth(parseISO(date)));
    }
  };

  const themeVariables = {
    '--primary': colors.primary,
    '--on-primary': colors.onPrimary,
    '--surface': colors.surface,
    color: colors.onSurface,
  };

  return (
    <Modal transparent aria-label="Choose a date" onRequestClose={onDismiss}>
      <div className="date-picker-scrim">
        <div className="date-picker" style={themeVariables}>
          <header>
            <strong>{format(month, 'MMMM yyyy')}</strong>
            <button aria-label="Previous month" onClick={() => setMonth(addMonths(month, -1))}>
              ‹
            </button>
            <button aria-label="Next month" onClick={() => setMonth(addMonths(month, 1))}>
              ›
            </button>
          </header>
          <div className="days">
            {WEEKDAYS.map(weekday => (
              <small key={weekday}>{weekday}</small>
            ))}
            {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(day => {
              const date = formatIsoDate(day);
              const gridPosition = { gridColumn: getISODay(day) };
              return (
                <button
                  key={date}
                  style={gridPosition}
                  aria-pressed={date === selectedDate}
                  disabled={!isSelectable(date)}
                  onClick={() => selectDate(date)}
                >
                  {day.getDate()}
                </button>
              );
            })}
          </div>
          <footer>
            <input
              type="date"
              aria-label="Date"
              value={selectedDate}
              onChange={event => selectDate(event.target.value)}
            />
            <button onClick={() => onDismiss()}>Cancel</button>
            <button
              className="confirm"
              disabled={!isSelectable(selectedDate)}
              onClick={() => onChange(selectedDate)}
            >
              Done
            </button>
          </footer>
        </div>
      </div>
    </Modal>
  );
};
