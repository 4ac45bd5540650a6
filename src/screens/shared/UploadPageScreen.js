// Shows the upload page in the in-app browser, and closes once its files have arrived.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InAppBrowser } from '../../components/common';
import { ErrorState, PageLayout } from '../../components/ui';
import { useApi } from '../../context/SessionContext';
import { useUploadSession } from '../../hooks/useUploadSession';

export const UploadPageScreen = ({ navigation, route }) => {
  const { id, pagePath } = route.params;
  const { t } = useTranslation('uploads');
  const api = useApi();
  const [attemptCount, setAttemptCount] = useState(1);
  const isComplete = useUploadSession(id).data?.status === 'complete';

  useEffect(() => {
    if (isComplete) {
      navigation.goBack();
    }
  }, [isComplete, navigation]);

  return (
    <PageLayout title={t('title')} leading="close" scroll={false}>
      <InAppBrowser
        key={attemptCount}
        uri={api.resolveUrl(pagePath)}
        renderError={() => (
          <ErrorState title={t('errorTitle')} onRetry={() => setAttemptCount(attemptCount + 1)} />
        )}
      />
    </PageLayout>
  );
};
