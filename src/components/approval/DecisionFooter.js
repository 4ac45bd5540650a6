// Reject and Approve for a pending request of any kind, with the sheet that asks for a reason.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/deviceState';
import { useDecideApproval } from '../../hooks/useApprovals';
import { translateError } from '../../i18n';
import { getFirstName } from '../../rules/names';
import { AppButton, ButtonRow, InlineMessage, PageFooter, ReasonSheet, displayToast } from '../ui';
import { APPROVAL_KINDS } from './approvalKinds';

/** Calls `onSettled` once the request is no longer pending, whoever decided it. */
export const DecisionFooter = ({ approval: { id, kind, version, employee }, onSettled }) => {
  const { t } = useTranslation('approvals');
  const isOnline = useIsOnline();
  const decision = useDecideApproval(id, APPROVAL_KINDS[kind].topic);
  const [isRejecting, setIsRejecting] = useState(false);
  const name = getFirstName(employee.fullName);
  const errorMessage = decision.error && translateError(decision.error);
  const isBusy = decision.isPending || decision.isSuccess;

  const setSheetVisible = isVisible => {
    decision.reset();
    setIsRejecting(isVisible);
  };

  const finishDecision = (message, tone) => {
    setIsRejecting(false);
    displayToast(message, { tone });
    onSettled();
  };

  const sendDecision = (body, successKey) =>
    decision.mutateAsync({ ...body, version }).then(
      () => finishDecision(t(`${kind}.${successKey}`, { name }), 'success'),
      // Any other failure stays on screen as `errorMessage`.
      error => error.status === 409 && finishDecision(translateError(error), 'info'),
    );

  return (
    <PageFooter hint={!isOnline && t('needsConnection')}>
      {errorMessage && !isRejecting && <InlineMessage tone="danger" message={errorMessage} />}
      <ButtonRow>
        <AppButton
          variant="dangerOutline"
          label={t('reject')}
          disabled={!isOnline || isBusy}
          onPress={() => setSheetVisible(true)}
        />
        <AppButton
          label={t('approve')}
          disabled={!isOnline}
          loading={isBusy && decision.variables.decision === 'approve'}
          onPress={() => sendDecision({ decision: 'approve' }, 'approved')}
        />
      </ButtonRow>
      <ReasonSheet
        visible={isRejecting}
        title={t(`${kind}.rejectTitle`)}
        message={t(`${kind}.rejectMessage`, { name })}
        placeholder={t(`${kind}.reasonPlaceholder`, { name })}
        requiredHint={t('errors.reason_required')}
        confirmLabel={t('reject')}
        loading={isBusy}
        error={errorMessage}
        onConfirm={reason => sendDecision({ decision: 'reject', reason }, 'rejected')}
        onDismiss={() => setSheetVisible(false)}
      />
    </PageFooter>
  );
};
