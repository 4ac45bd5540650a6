// The form rows that set-up and Settings share.
import { useTranslation } from 'react-i18next';

import { formatMonthName } from '../../i18n';
import { CURRENCY_CODES } from '../../rules/money';
import { FormPickerField } from '../common';
import { FormRowInput } from '../ui';

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1));
const CURRENCY_OPTIONS = CURRENCY_CODES.map(code => ({ value: code, label: code }));

export const CurrencyField = () => {
  const { t } = useTranslation('admin');
  return (
    <FormPickerField
      name="currencyDefault"
      label={t('settings.currency')}
      options={CURRENCY_OPTIONS}
    />
  );
};

export const LeaveYearField = () => {
  const { t } = useTranslation('admin');
  const options = MONTH_NUMBERS.map(value => ({ value, label: formatMonthName(value) }));
  return (
    <FormPickerField name="leaveYearStartMonth" label={t('settings.leaveYear')} options={options} />
  );
};

export const DefaultAllowanceField = () => {
  const { t } = useTranslation('admin');
  return (
    <FormRowInput
      name="defaultEntitledDays"
      label={t('settings.defaultAllowance')}
      inputMode="decimal"
    />
  );
};
