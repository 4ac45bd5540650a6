// The buttons that move a case on. Closing and deleting ask first.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeleteCase, useSetCaseStatus } from '../../hooks/useCases';
import { translateError } from '../../i18n';
import { spacing } from '../../theme';
import { AppButton, ButtonRow, ConfirmSheet, displayToast, InlineMessage } from '../ui';

export const CaseActions = ({ caseId, status }) => {
  const { t } = useTranslation('whistle');
  const navigation = useNavigation();
  const investigation = useSetCaseStatus(caseId);
  const closing = useSetCaseStatus(caseId);
  const deletion = useDeleteCase(caseId);
  const [isConfirming, setIsConfirming] = useState(false);
  const isClosed = status === 'closed';
  const action = isClosed ? 'delete' : 'close';
  const mutation = isClosed ? deletion : closing;

  const confirmAction = () => {
    const onSuccess = () => {
      setIsConfirming(false);
      displayToast(t(`${action}.done`));
      if (isClosed) {
        navigation.goBack();
      }
    };
    mutation.mutate(isClosed ? undefined : 'closed', { onSuccess });
  };

  return (
    <View style={styles.actions}>
      {investigation.error && (
        <InlineMessage tone="danger" message={translateError(investigation.error)} />
      )}
      <ButtonRow>
        <AppButton
          variant={isClosed ? 'dangerOutline' : 'secondary'}
          label={t(`${action}.action`)}
          onPress={() => setIsConfirming(true)}
        />
        {status !== 'investigating' && (
          <AppButton
            variant={isClosed ? 'secondary' : 'primary'}
            label={t(isClosed ? 'case.reopen' : 'case.investigate')}
            loading={investigation.isPending}
            onPress={() => investigation.mutate('investigating')}
          />
        )}
      </ButtonRow>
      <ConfirmSheet
        visible={isConfirming}
        isDestructive={isClosed}
        title={t(`${action}.title`)}
        message={t(`${action}.message`)}
        confirmLabel={t(`${action}.action`)}
        loading={mutation.isPending}
        error={mutation.error && translateError(mutation.error)}
        onConfirm={confirmAction}
        onDismiss={() => setIsConfirming(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
