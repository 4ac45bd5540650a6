// The iOS calendar in a sheet. It reports only on Done, because changing the month also changes its value.
import DateTimePicker from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { IosPickerSheet } from './IosPickerSheet';
import { formatPickerDate, parsePickerDate } from './pickerDates';

export const IosDatePicker = ({ value, minimumDate, maximumDate, onChange, onDismiss }) => {
  const { i18n } = useTranslation();
  const { colors, dark } = useTheme();
  const earliestDate = parsePickerDate(minimumDate ?? '1900-01-01');
  const latestDate = parsePickerDate(maximumDate ?? '2199-12-31');
  // The calendar moves an out-of-range value into range without reporting it.
  const [selectedDate, setSelectedDate] = useState(() =>
    clamp(parsePickerDate(value) ?? new Date(), { start: earliestDate, end: latestDate }),
  );
  return (
    <IosPickerSheet
      onConfirm={() => onChange(formatPickerDate(selectedDate))}
      onDismiss={() => onDismiss()}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        minimumDate={earliestDate}
        maximumDate={latestDate}
        locale={i18n.language}
        accentColor={colors.primaryText}
        themeVariant={dark ? 'dark' : 'light'}
        style={styles.calendar}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </IosPickerSheet>
  );
};

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
