// Who sent a case and who can read it, with the way to add another HR admin.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddCaseRecipient } from '../../hooks/useCases';
import { useHome } from '../../hooks/useHome';
import { translateError } from '../../i18n';
import { ConfirmSheet, ListItem, ListSection, RadioRows, TextLink } from '../ui';

const AddRecipientSheet = ({ caseId, candidates, onClose }) => {
  const { t } = useTranslation('whistle');
  const addition = useAddCaseRecipient(caseId);
  const [employeeId, setEmployeeId] = useState(null);
  return (
    <ConfirmSheet
      visible
      title={t('recipient.action')}
      message={t('recipient.message')}
      confirmLabel={t('recipient.confirm')}
      isConfirmDisabled={!employeeId}
      loading={addition.isPending}
      error={addition.error && translateError(addition.error)}
      onConfirm={() => addition.mutateAsync(employeeId).then(onClose, () => {})}
      onDismiss={onClose}
    >
      <RadioRows
        label={t('recipient.candidates')}
        options={candidates.map(({ id, fullName }) => ({ value: id, label: fullName }))}
        value={employeeId}
        onChange={setEmployeeId}
      />
    </ConfirmSheet>
  );
};

export const CasePeople = ({ caseId, reporterName, recipients }) => {
  const { t } = useTranslation('whistle');
  const { readers } = useHome().data.summary.whistle;
  const [isAdding, setIsAdding] = useState(false);
  const candidates = readers.filter(reader => !recipients.some(({ id }) => id === reader.id));

  return (
    <>
      <ListSection dividerInset="icon">
        <ListItem
          icon={reporterName ? 'account-outline' : 'incognito'}
          title={t('case.reporter')}
          subtitle={reporterName ?? t('case.anonymous')}
        />
        <ListItem
          icon="eye-outline"
          title={t('case.recipients')}
          subtitle={recipients.map(({ fullName }) => fullName).join(', ')}
          trailing={
            candidates.length > 0 && (
              <TextLink
                aria-label={t('recipient.action')}
                label={t('recipient.add')}
                variant="bodyStrong"
                onPress={() => setIsAdding(true)}
              />
            )
          }
        />
      </ListSection>
      {isAdding && (
        <AddRecipientSheet
          caseId={caseId}
          candidates={candidates}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
};
