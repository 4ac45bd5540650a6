// Confirms a change of email address with the code of its link.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkFailure, LinkProgress, LinkResult } from '../../components/auth/LinkResult';
import { useConfirmEmailChange } from '../../hooks/useSignIn';

export const ConfirmEmailScreen = ({ route }) => {
  const { code } = route.params;
  const { t } = useTranslation('auth');
  const { mutate, error, isSuccess } = useConfirmEmailChange();

  useEffect(() => {
    mutate({ code });
  }, [code, mutate]);

  if (error) {
    return <LinkFailure error={error} purpose="confirmEmail" onRetry={() => mutate({ code })} />;
  }
  if (isSuccess) {
    return (
      <LinkResult
        icon="check"
        tone="success"
        title={t('link.confirmedTitle')}
        message={t('link.confirmedHint')}
      />
    );
  }
  return <LinkProgress title={t('link.confirming')} />;
};
