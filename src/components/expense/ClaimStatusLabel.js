// A claim's status as a dot and a word.
import { useTranslation } from 'react-i18next';

import { StatusLabel } from '../ui';

const TONES = {
  draft: 'neutral',
  submitted: 'warning',
  approved: 'success',
  rejected: 'danger',
  paid: 'info',
};

export const ClaimStatusLabel = ({ status }) => {
  const { t } = useTranslation('expenses');
  return <StatusLabel tone={TONES[status]} label={t(`status.${status}`)} />;
};
