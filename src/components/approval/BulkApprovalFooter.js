// Approves the ticked requests, and lists any that the server refused.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/deviceState';
import { useApproveRequests } from '../../hooks/useApprovals';
import { translateError } from '../../i18n';
import {
  AppButton,
  BottomSheet,
  ButtonRow,
  InlineMessage,
  ListItem,
  ListSection,
  PageFooter,
  PersonAvatar,
  displayToast,
} from '../ui';

// The limit of POST /approvals/approve.
const MAX_BATCH_SIZE = 100;

/** `onClose` ends the selection. */
export const BulkApprovalFooter = ({ approvals, topic, onClose }) => {
  const { t } = useTranslation('approvals');
  const isOnline = useIsOnline();
  const approval = useApproveRequests(topic);
  const [report, setReport] = useState(null);
  const count = approvals.length;
  const isOverLimit = count > MAX_BATCH_SIZE;

  const reportOutcomes = ({ items }) => {
    const refusals = items
      .map((outcome, index) => ({ ...outcome, employee: approvals[index].employee }))
      .filter(outcome => outcome.errorCode);
    if (refusals.length > 0) {
      setReport({
        refusals,
        title: t('bulk.partial', { approved: count - refusals.length, count }),
      });
    } else {
      displayToast(t('bulk.done', { count }));
      onClose();
    }
  };

  return (
    <PageFooter
      hint={
        isOnline ? isOverLimit && t('bulk.limit', { limit: MAX_BATCH_SIZE }) : t('needsConnection')
      }
    >
      {approval.error && <InlineMessage tone="danger" message={translateError(approval.error)} />}
      <ButtonRow>
        <AppButton
          variant="secondary"
          label={t('common:actions.cancel')}
          disabled={approval.isPending}
          onPress={onClose}
        />
        <AppButton
          label={count > 0 ? t('bulk.approve', { count }) : t('approve')}
          disabled={!isOnline || count === 0 || isOverLimit}
          loading={approval.isPending}
          onPress={() => approval.mutate(approvals, { onSuccess: reportOutcomes })}
        />
      </ButtonRow>
      {report && (
        <BottomSheet
          visible
          title={report.title}
          message={t('bulk.refused')}
          footer={<AppButton label={t('common:actions.done')} onPress={onClose} />}
          onDismiss={onClose}
        >
          <ListSection dividerInset="tile">
            {report.refusals.map(({ id, employee, errorCode }) => (
              <ListItem
                key={id}
                leading={<PersonAvatar person={employee} />}
                title={employee.fullName}
                subtitle={translateError({ code: errorCode })}
              />
            ))}
          </ListSection>
        </BottomSheet>
      )}
    </PageFooter>
  );
};
