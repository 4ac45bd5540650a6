// The status of a leave request as a dot and a word.
import { useTranslation } from 'react-i18next';

import { StatusLabel } from '../ui';

const TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  taken: 'neutral',
  cancelled: 'neutral',
};

export const LeaveStatusLabel = ({ status }) => {
  const { t } = useTranslation('leave');
  return <StatusLabel tone={TONES[status]} label={t(`status.${status}`)} />;
};
