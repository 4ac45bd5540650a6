// Says how many employees a change leaves with a negative balance. Nothing is drawn for none.
import { useTranslation } from 'react-i18next';

import { InlineMessage } from '../ui';

export const OverdrawnWarning = ({ count }) => {
  const { t } = useTranslation('allowances');
  return count > 0 && <InlineMessage tone="warning" message={t('overdrawn', { count })} />;
};
