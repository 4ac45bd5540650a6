// A row that shows a `YYYY-MM-DD` date and opens the system date picker.
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import { formatDate } from '../../i18n';
import { fromLocalDate, MAX_DATE, MIN_DATE } from '../../rules/dates';
import { SelectRow, useFormField } from '../ui';

/** With no `value`, the picker opens at `initialDate`. Other props go to SelectRow. */
export const DateField = ({
  value,
  onChange,
  initialDate = fromLocalDate(new Date()),
  minimumDate = MIN_DATE,
  maximumDate = MAX_DATE,
  formatName = 'weekdayShortDayMonthShortYear',
  ...rowProps
}) => {
  const { t } = useTranslation();
  const { DatePicker } = usePlatform().views;
  const [isOpen, setIsOpen] = useState(false);
  const openPicker = useCallback(() => setIsOpen(true), []);

  const handleChange = date => {
    setIsOpen(false);
    onChange(date);
  };

  return (
    <>
      <SelectRow
        icon="calendar-blank-outline"
        value={value && formatDate(value, formatName)}
        placeholder={t('fields.choose')}
        onPress={openPicker}
        {...rowProps}
      />
      {isOpen && (
        <DatePicker
          value={value || initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={handleChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export const FormDateField = ({ name, ...fieldProps }) => {
  const { value, error, setValue } = useFormField(name);
  return <DateField value={value} error={error} onChange={setValue} {...fieldProps} />;
};
