// A row that shows the chosen option and opens the system picker in a sheet.
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import { AppButton, BottomSheet, SelectRow, useFormField } from '../ui';

// The iOS wheel reports no change for the option it starts on, so Done confirms the value.
export const PickerPanel = ({ label, options, initialValue, onConfirm, onDismiss }) => {
  const { t } = useTranslation();
  const { Picker } = usePlatform().views;
  const [value, setValue] = useState(initialValue);

  return (
    <BottomSheet
      visible
      title={label}
      onDismiss={onDismiss}
      footer={<AppButton label={t('actions.done')} onPress={() => onConfirm(value)} />}
    >
      <Picker accessibilityLabel={label} options={options} value={value} onChange={setValue} />
    </BottomSheet>
  );
};

/** `options` is `[{ value, label, icon? }]`. Other props go to SelectRow. */
export const PickerField = ({ label, options, value, onChange, ...rowProps }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const openPicker = useCallback(() => setIsOpen(true), []);
  const selectedOption = options.find(option => option.value === value);

  const handleConfirm = nextValue => {
    setIsOpen(false);
    onChange(nextValue);
  };

  return (
    <>
      <SelectRow
        label={label}
        value={selectedOption?.label}
        valueIcon={selectedOption?.icon}
        placeholder={t('fields.choose')}
        onPress={openPicker}
        {...rowProps}
      />
      {isOpen && (
        <PickerPanel
          label={label}
          options={options}
          initialValue={(selectedOption ?? options[0])?.value}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export const FormPickerField = ({ name, ...fieldProps }) => {
  const { value, error, setValue } = useFormField(name);
  return <PickerField value={value} error={error} onChange={setValue} {...fieldProps} />;
};
