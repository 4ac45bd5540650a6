// The claim form's receipt: a new photo, or the one that the stored claim already has.
import { useTranslation } from 'react-i18next';

import { useReceiptLink } from '../../hooks/useExpenses';
import { formatAmount } from '../../i18n';
import { getReceiptThresholdMinor } from '../../rules/claimForm';
import { PhotoField } from '../photo';
import { useFormField } from '../ui';

export const ReceiptField = ({ claimId, currency, companyCurrency, onProcessingChange }) => {
  const { t } = useTranslation('expenses');
  const { value, error, setValue } = useFormField('receipt');
  const link = useReceiptLink(claimId, value?.id);
  const threshold = formatAmount(getReceiptThresholdMinor(companyCurrency), companyCurrency);
  return (
    <PhotoField
      title={t('receipt.title')}
      hint={
        currency === companyCurrency
          ? t('receipt.threshold', { amount: threshold })
          : t('receipt.otherCurrency', { currency })
      }
      name={t('receipt.name')}
      photo={value && { uri: link.data?.url, hasFailed: !link.isFetching, ...value }}
      error={error}
      onChange={setValue}
      onProcessingChange={onProcessingChange}
    />
  );
};
