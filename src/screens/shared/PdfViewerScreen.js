// Shows a PDF in the in-app browser. Its params are `{ title, linkPath }`.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  displayErrorToast,
  InAppBrowser,
  PrivateScreen,
  QueryContent,
  WebPageSkeleton,
} from '../../components/common';
import { AppButton, ErrorState, PageLayout } from '../../components/ui';
import { usePdfViewerUri, useSavePdf } from '../../hooks/usePdfLink';

const LINK_EXPIRED_STATUS = 410;

const ViewerError = ({ statusCode, onRetry }) => {
  const { t } = useTranslation('pdf');
  return statusCode === LINK_EXPIRED_STATUS ? (
    <ErrorState
      icon="timer-sand-complete"
      tone="neutral"
      title={t('expiredTitle')}
      message={t('expiredHint')}
      onRetry={onRetry}
    />
  ) : (
    <ErrorState title={t('errorTitle')} onRetry={onRetry} />
  );
};

export const PdfViewerScreen = ({ route }) => {
  const { title, linkPath } = route.params;
  const { t } = useTranslation('pdf');
  const [attemptCount, setAttemptCount] = useState(1);
  const query = usePdfViewerUri(linkPath, attemptCount);
  const savePdf = useSavePdf(linkPath);

  const saveButton = (
    <AppButton
      variant="secondary"
      icon="tray-arrow-down"
      label={t('save')}
      loading={savePdf.isPending}
      onPress={() =>
        savePdf.mutate(undefined, {
          onError: displayErrorToast,
        })
      }
    />
  );
  return (
    <PrivateScreen>
      <PageLayout title={title} scroll={false} footer={!query.error && saveButton}>
        <QueryContent query={query} skeleton={<WebPageSkeleton />} errorTitle={t('errorTitle')}>
          {uri => (
            <InAppBrowser
              key={attemptCount}
              uri={uri}
              renderError={failure => (
                <ViewerError {...failure} onRetry={() => setAttemptCount(attemptCount + 1)} />
              )}
            />
          )}
        </QueryContent>
      </PageLayout>
    </PrivateScreen>
  );
};
