// The details that HR keeps: company, role and manager.
import { useTranslation } from 'react-i18next';

import { InlineMessage, ListSection, ValueRow } from '../ui';

export const WorkSection = ({ employee, company }) => {
  const { t } = useTranslation('profile');
  const { role, manager, hasApprover } = employee;
  return (
    <>
      <ListSection
        title={t('work.title')}
        footnote={hasApprover && t(manager ? 'work.footnote' : 'work.hrApproves')}
      >
        <ValueRow label={t('work.company')} value={company.name} />
        <ValueRow label={t('work.role')} value={t(`common:roles.${role}`)} />
        <ValueRow label={t('work.manager')} value={manager?.fullName ?? t('work.noManager')} />
      </ListSection>
      {!hasApprover && <InlineMessage tone="warning" message={t('work.noApprover')} />}
    </>
  );
};
