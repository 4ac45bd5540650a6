// Tells the employee who learns what of an absence.
import { useTranslation } from 'react-i18next';

import { ListItem, ListSection } from '../ui';

const ROW_ICONS = {
  approvers: 'eye-outline',
  colleagues: 'eye-off-outline',
  allowance: 'umbrella-beach-outline',
};

export const AbsenceAudience = () => {
  const { t } = useTranslation('absence', { keyPrefix: 'audience' });
  return (
    <ListSection title={t('title')} dividerInset="icon">
      {Object.entries(ROW_ICONS).map(([key, icon]) => (
        <ListItem key={key} icon={icon} title={t(key)} titleColor="textSecondary" />
      ))}
    </ListSection>
  );
};
