// Offers to send a sign-in or reset mail again.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { translateError } from '../../i18n';
import { AppButton, AppText, InlineMessage, displayToast } from '../ui';

export const ResendMail = ({ mutation, email }) => {
  const { t } = useTranslation('auth');
  const resendMail = () =>
    mutation.mutate({ email }, { onSuccess: () => displayToast(t('checkMail.resent')) });

  return (
    <>
      {mutation.error && <InlineMessage tone="danger" message={translateError(mutation.error)} />}
      <View>
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('checkMail.resendHint')}
        </AppText>
        <AppButton
          variant="text"
          label={t('checkMail.resend')}
          loading={mutation.isPending}
          onPress={resendMail}
        />
      </View>
    </>
  );
};
