// Signs in with the code of a magic link.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkFailure, LinkProgress, LinkResult } from '../../components/auth/LinkResult';
import { AppButton } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useVerifyMagicLink } from '../../hooks/useSignIn';

export const MagicLinkScreen = ({ route }) => {
  const { code } = route.params;
  const { t } = useTranslation('auth');
  const { isSignedIn } = useSession();
  const { mutate, error, isIdle } = useVerifyMagicLink();
  const verifyCode = () => mutate({ code });

  // Anyone can send a link to their own account, so it never replaces a session unasked.
  useEffect(() => {
    if (!isSignedIn) {
      mutate({ code });
    }
  }, [code, isSignedIn, mutate]);

  if (error) {
    return <LinkFailure error={error} purpose="signIn" onRetry={verifyCode} />;
  }
  if (isSignedIn && isIdle) {
    return (
      <LinkResult
        icon="account-check-outline"
        title={t('link.signedInTitle')}
        message={t('link.signedInHint')}
      >
        <AppButton variant="text" label={t('link.switchAccount')} onPress={verifyCode} />
      </LinkResult>
    );
  }
  return <LinkProgress title={t('link.signingIn')} />;
};
