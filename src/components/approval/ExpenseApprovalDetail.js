// An expense claim as its approver sees it.
import { useTranslation } from 'react-i18next';

import { getFirstName } from '../../rules/names';
import { ClaimStatusLabel } from '../expense/ClaimStatusLabel';
import { ClaimSummary } from '../expense/ClaimSummary';
import { ClaimTimeline } from '../expense/ClaimTimeline';
import { InlineMessage, ListItem, PersonAvatar, TextSection } from '../ui';
import { useSentLabel } from './useSentLabel';

export const ExpenseApprovalDetail = ({ approval, today }) => {
  const { t } = useTranslation('expenses');
  const { employee, createdAt, expense: claim } = approval;
  const sentLabel = useSentLabel(createdAt, today);
  const name = getFirstName(employee.fullName);
  return (
    <>
      {claim.isDuplicate && (
        <InlineMessage tone="warning" message={t('duplicate.other', { name })} />
      )}
      <ClaimSummary
        claim={claim}
        header={
          <ListItem
            title={employee.fullName}
            subtitle={sentLabel}
            leading={<PersonAvatar person={employee} />}
            trailing={<ClaimStatusLabel status={claim.status} />}
          />
        }
      />
      <TextSection title={t('previousRejection')} text={claim.previousRejection} />
      {claim.status !== 'submitted' && <ClaimTimeline claim={claim} />}
    </>
  );
};
