// The last step: the import's result, and the invites that it has not sent.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { translateError } from '../../i18n';
import { AppButton, InlineMessage, PageFooter, StateMessage } from '../ui';

/** `result` is a StaffImportResult, and is absent when HR returns later. */
export const ImportInvites = ({ result, uninvitedCount, invitation, onInvite, onStartAgain }) => {
  const { t } = useTranslation('imports', { keyPrefix: 'invites' });
  const navigation = useNavigation();
  const hasUninvited = uninvitedCount > 0;

  return (
    <>
      <StateMessage
        icon={result ? 'check' : 'email-fast-outline'}
        tone={result ? 'success' : 'brand'}
        title={
          result
            ? t('imported', { count: result.addedCount + result.changedCount })
            : t('waiting', { count: uninvitedCount })
        }
        message={t(hasUninvited ? 'message' : 'noneNeeded')}
        action={hasUninvited ? undefined : { label: t('done'), onPress: navigation.goBack }}
      />
      {hasUninvited && (
        <PageFooter>
          {invitation.error && (
            <InlineMessage tone="danger" message={translateError(invitation.error)} />
          )}
          <AppButton
            icon="send-outline"
            label={t('send', { count: uninvitedCount })}
            loading={invitation.isPending}
            onPress={onInvite}
          />
          <AppButton
            variant="text"
            label={t(result ? 'later' : 'importMore')}
            onPress={result ? navigation.goBack : onStartAgain}
          />
        </PageFooter>
      )}
    </>
  );
};
