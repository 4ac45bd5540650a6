// Whether the employee has acknowledged a document that needs it.
import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '../../i18n';
import { StatusLabel } from '../ui';

export const AcknowledgementStatus = ({ document: { acknowledgedAt } }) => {
  const { t } = useTranslation('documents');
  return acknowledgedAt ? (
    <StatusLabel
      tone="success"
      label={t('acknowledgedOn', { date: formatTimestamp(acknowledgedAt, 'dayMonthShortYear') })}
    />
  ) : (
    <StatusLabel tone="warning" label={t('pleaseAcknowledge')} />
  );
};
