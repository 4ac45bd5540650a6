// A form row that opens the employee picker. Its value is `{ id, fullName }` or null.
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow, useFormField } from '../ui';
import { EmployeePicker } from './EmployeePicker';

export const FormEmployeeField = ({ name, label, noneLabel, ...pickerProps }) => {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);
  const openPicker = useCallback(() => setIsOpen(true), []);

  const handleSelect = employee => {
    setIsOpen(false);
    setValue(employee);
  };

  return (
    <>
      <SelectRow
        label={label}
        value={value?.fullName ?? noneLabel}
        placeholder={t('fields.choose')}
        error={error}
        onPress={openPicker}
      />
      {isOpen && (
        <EmployeePicker
          title={label}
          noneLabel={noneLabel}
          onSelect={handleSelect}
          onDismiss={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </>
  );
};
