// What the owner can do with a claim: withdraw a submitted one, or edit or delete the others.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/deviceState';
import { useDeleteClaim, useWithdrawClaim } from '../../hooks/useExpenses';
import { displayErrorToast } from '../common';
import { AppButton, ButtonRow, ConfirmSheet, PageFooter, displayToast } from '../ui';

/** `action` names the texts in expenses.json. */
const ConfirmedButton = ({ action, mutation, isDestructive, onDone }) => {
  const { t } = useTranslation('expenses', { keyPrefix: action });
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  const closeSheet = () => {
    setIsConfirming(false);
    mutation.reset();
  };

  // The outcome is a toast, because the refetched claim may no longer have this button.
  const runAction = () =>
    mutation
      .mutateAsync()
      .then(() => {
        displayToast(t('done'));
        onDone?.();
      })
      .catch(displayErrorToast)
      .finally(closeSheet);

  return (
    <>
      <AppButton
        variant={isDestructive ? 'dangerOutline' : 'secondary'}
        label={t('action')}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        isDestructive={isDestructive}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        loading={mutation.isPending}
        onConfirm={runAction}
        onDismiss={closeSheet}
      />
    </>
  );
};

export const ClaimFooter = ({ claim: { id, status } }) => {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const withdrawal = useWithdrawClaim(id);
  const deletion = useDeleteClaim(id);

  if (status === 'approved' || status === 'paid') {
    return null;
  }
  if (status === 'submitted') {
    return (
      <PageFooter hint={t(isOnline ? 'withdraw.hint' : 'withdraw.needsConnection')}>
        <ConfirmedButton action="withdraw" mutation={withdrawal} />
      </PageFooter>
    );
  }
  return (
    <PageFooter hint={!isOnline && t('delete.needsConnection')}>
      <ButtonRow>
        <ConfirmedButton
          isDestructive
          action="delete"
          mutation={deletion}
          onDone={() => navigation.popTo('Expenses')}
        />
        <AppButton
          label={t('editAction')}
          onPress={() => navigation.navigate('ClaimForm', { claimId: id })}
        />
      </ButtonRow>
    </PageFooter>
  );
};
