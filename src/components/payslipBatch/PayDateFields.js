// The pay date and period of a form.
import { useTranslation } from 'react-i18next';

import { FormDateField } from '../common';
import { ListSection } from '../ui';

export const PayDateFields = sectionProps => {
  const { t } = useTranslation('payslipBatch');
  return (
    <ListSection {...sectionProps}>
      {['payDate', 'periodStart', 'periodEnd'].map(name => (
        <FormDateField key={name} name={name} label={t(`fields.${name}`)} />
      ))}
    </ListSection>
  );
};
