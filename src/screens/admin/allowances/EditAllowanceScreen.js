// Edits one employee's allowance for one leave year.
import { useTranslation } from 'react-i18next';

import { AllowanceForm } from '../../../components/allowance/AllowanceForm';
import { QueryContent } from '../../../components/common';
import { PageLayout } from '../../../components/ui';
import { useAllowance } from '../../../hooks/useAllowances';

export const EditAllowanceScreen = ({ navigation, route }) => {
  const { t } = useTranslation('allowances');
  const query = useAllowance(route.params.id, route.params.yearStart);

  return (
    <PageLayout title={t('edit.title')} leading="close" scroll={false}>
      <QueryContent query={query} errorTitle={t('errorTitle')}>
        {detail => <AllowanceForm detail={detail} onSaved={navigation.goBack} />}
      </QueryContent>
    </PageLayout>
  );
};
