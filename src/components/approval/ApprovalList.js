// The cards of one kind of request in one view: pending, company or decided.
import { useTranslation } from 'react-i18next';

import { getModule } from '../../config/modules';
import { GroupedList, ListEmptyState } from '../ui';
import { APPROVAL_KINDS } from './approvalKinds';

export const ApprovalList = ({ query, kind, view, onViewChange, onOpen }) => {
  const { t } = useTranslation('approvals');
  const { Card } = APPROVAL_KINDS[kind];
  const isDecided = view === 'decided';
  const emptyAction = {
    variant: 'secondary',
    label: t(isDecided ? 'empty.showPending' : 'empty.showDecided'),
    onPress: () => onViewChange(isDecided ? 'pending' : 'decided'),
  };
  return (
    <GroupedList
      sections={[
        {
          key: view,
          title: t(isDecided ? 'decidedHeading' : `${kind}.pendingHeading`),
          data: query.items,
        },
      ]}
      hasSeparateCards={!isDecided}
      renderItem={({ item }) => (
        <Card approval={item} today={query.firstPage.today} onOpen={onOpen} />
      )}
      empty={
        <ListEmptyState
          icon={getModule('approvals').icon}
          badgeIcon="check"
          title={t(`empty.${view}.title`)}
          message={t(`empty.${view}.hint`)}
          action={emptyAction}
        />
      }
      paging={query}
      onRefresh={query.refetch}
    />
  );
};
