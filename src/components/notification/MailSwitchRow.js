// The switch of one mail category. It saves at once, and goes back if that fails.
import { useTranslation } from 'react-i18next';

import { useSetMailEnabled } from '../../hooks/useNotifications';
import { displayErrorToast } from '../common';
import { SwitchRow } from '../ui';

export const MailSwitchRow = ({ category, icon, isEnabled }) => {
  const { t } = useTranslation('notifications');
  const { mutate, isPending, variables } = useSetMailEnabled(category);
  return (
    <SwitchRow
      icon={icon}
      label={t(`mail.categories.${category}`)}
      value={isPending ? variables : isEnabled}
      onChange={value => mutate(value, { onError: displayErrorToast })}
    />
  );
};
