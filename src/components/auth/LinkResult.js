// The full-page states of a link from a mail: in progress, finished, expired or failed.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { useSession } from '../../context/SessionContext';
import { useGoHome } from '../../hooks/useGoHome';
import { translateError } from '../../i18n';
import { ErrorState, PageLayout, StateMessage } from '../ui';

const LinkPage = ({ children }) => (
  <PageLayout leading="close" background="surface" scroll={false}>
    {children}
  </PageLayout>
);

export const LinkProgress = ({ title }) => (
  <LinkPage>
    <StateMessage
      illustration={<ActivityIndicator aria-label={title} size="large" />}
      title={title}
    />
  </LinkPage>
);

/** Takes StateMessage's props, and leads back to Home or Sign-in. */
export const LinkResult = messageProps => {
  const { t } = useTranslation('auth');
  const { isSignedIn } = useSession();
  const goHome = useGoHome();
  const label = t(isSignedIn ? 'common:actions.backToHome' : 'link.backToSignIn');
  return (
    <LinkPage>
      <StateMessage action={{ label, onPress: goHome }} {...messageProps} />
    </LinkPage>
  );
};

/** `purpose` is signIn, invite, reset, setup or confirmEmail. */
export const LinkFailure = ({ error, purpose, onRetry }) => {
  const { t } = useTranslation('auth');
  if (error.code === 'invalid_code') {
    return (
      <LinkResult
        icon="link-variant-off"
        tone="warning"
        title={t('link.expiredTitle')}
        message={t(`link.expired.${purpose}`)}
      />
    );
  }
  if (error.status === 422) {
    return (
      <LinkResult
        icon="alert-circle-outline"
        tone="danger"
        title={t('link.failedTitle')}
        message={translateError(error)}
      />
    );
  }
  return (
    <LinkPage>
      <ErrorState title={t('link.failedTitle')} message={translateError(error)} onRetry={onRetry} />
    </LinkPage>
  );
};
