// A private page whose header button hides and shows amounts, if it has any.
import { useTranslation } from 'react-i18next';

import { useHiddenAmounts } from '../../hooks/usePayslips';
import { PrivateScreen } from '../common';
import { PageLayout } from '../ui';

export const PayPage = ({ hasAmounts = true, ...pageProps }) => {
  const { t } = useTranslation('payslips');
  const [areHidden, toggle] = useHiddenAmounts();
  const action = {
    icon: areHidden ? 'eye-outline' : 'eye-off-outline',
    label: t(areHidden ? 'showAmounts' : 'hideAmounts'),
    onPress: toggle,
  };
  return (
    <PrivateScreen>
      <PageLayout action={hasAmounts && action} scroll={false} {...pageProps} />
    </PrivateScreen>
  );
};
