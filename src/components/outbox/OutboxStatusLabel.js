// The status of an item that is still on the phone.
import { useTranslation } from 'react-i18next';

import { StatusLabel } from '../ui';

export const OutboxStatusLabel = ({ item }) => {
  const { t } = useTranslation('outbox');
  return item.error ? (
    <StatusLabel tone="danger" label={t('status.refused')} />
  ) : (
    <StatusLabel icon="clock-outline" label={t('status.waiting')} />
  );
};
