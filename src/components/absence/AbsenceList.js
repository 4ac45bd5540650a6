// The absences of one scope: the current and upcoming ones, then the past.
import { useTranslation } from 'react-i18next';

import { getModule } from '../../config/modules';
import { isCurrentAbsence } from '../../rules/absence';
import { GroupedList, ListEmptyState } from '../ui';
import { AbsenceRow } from './AbsenceRow';

export const AbsenceList = ({ query, scope, onOpen }) => {
  const { t } = useTranslation('absence', { keyPrefix: 'list' });
  const { today } = query.firstPage;
  const current = query.items.filter(absence => isCurrentAbsence(absence, today)).reverse();
  const past = query.items.filter(absence => !isCurrentAbsence(absence, today));
  const sections =
    scope === 'review'
      ? [{ key: 'review', title: t('reviewHeading'), data: query.items }]
      : [
          { key: 'current', title: t('current'), data: current },
          { key: 'past', title: t('past'), data: past },
        ];
  return (
    <GroupedList
      sections={sections}
      renderItem={({ item }) => (
        <AbsenceRow absence={item} scope={scope} today={today} onOpen={onOpen} />
      )}
      empty={
        <ListEmptyState
          icon={getModule('sickness').icon}
          badgeIcon={scope === 'mine' ? 'plus' : 'check'}
          title={t(`${scope}.emptyTitle`)}
          message={t(`${scope}.emptyHint`)}
        />
      }
      paging={query}
      onRefresh={query.refetch}
    />
  );
};
