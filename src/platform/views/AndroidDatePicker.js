// Android's date dialog, open while this component is mounted.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';
import { formatPickerDate, parsePickerDate } from './pickerDates';

export const AndroidDatePicker = ({ value, minimumDate, maximumDate, onChange, onDismiss }) => {
  // The library's own component reopens the dialog, losing the selection, whenever a callback changes.
  const callbacksRef = useRef(null);
  useEffect(() => {
    callbacksRef.current = { onChange, onDismiss };
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parsePickerDate(value) ?? new Date(),
      minimumDate: parsePickerDate(minimumDate),
      maximumDate: parsePickerDate(maximumDate),
      onValueChange: (_event, date) => callbacksRef.current.onChange(formatPickerDate(date)),
      onDismiss: () => callbacksRef.current.onDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value, minimumDate, maximumDate]);

  return null;
};
