// Shows a PDF in the in-app browser. Its params are `{ title, linkPath }`.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PrivateScreen, QueryContent } from '../../components/common';
import {
  AppButton,
  ErrorState,
  PageLayout,
  SkeletonBlock,
  SkeletonGroup,
  displayToast,
} from '../../components/ui';
import { usePlatform } from '../../context/PlatformContext';
import { usePdfViewerUri, useSavePdf } from '../../hooks/usePdfLink';
import { translateError } from '../../i18n';
import { spacing, useAppTheme } from '../../theme';

const LINK_EXPIRED_STATUS = 410;

const PageSkeleton = () => {
  const { colors } = useAppTheme();
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.skeleton, { backgroundColor: colors.background }]}
    >
      <SkeletonGroup>
        <SkeletonBlock height={480} radius={spacing.sm} />
      </SkeletonGroup>
    </View>
  );
};

const ViewerPage = ({ uri, onRetry }) => {
  const { t } = useTranslation('pdf');
  const { WebView } = usePlatform().views;
  const [isLoaded, setIsLoaded] = useState(false);
  const [failure, setFailure] = useState(null);

  if (failure === 'expired') {
    return (
      <ErrorState
        icon="timer-sand-complete"
        tone="neutral"
        title={t('expiredTitle')}
        message={t('expiredHint')}
        onRetry={onRetry}
      />
    );
  }
  if (failure) {
    return <ErrorState title={t('errorTitle')} onRetry={onRetry} />;
  }
  return (
    <>
      <WebView
        uri={uri}
        onLoadEnd={() => setIsLoaded(true)}
        onError={() => setFailure('failed')}
        onHttpError={({ nativeEvent }) =>
          setFailure(nativeEvent.statusCode === LINK_EXPIRED_STATUS ? 'expired' : 'failed')
        }
      />
      {!isLoaded && <PageSkeleton />}
    </>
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
          onError: error => displayToast(translateError(error), { tone: 'danger' }),
        })
      }
    />
  );
  return (
    <PrivateScreen>
      <PageLayout title={title} scroll={false} footer={!query.error && saveButton}>
        <QueryContent query={query} skeleton={<PageSkeleton />} errorTitle={t('errorTitle')}>
          {uri => (
            <ViewerPage
              key={attemptCount}
              uri={uri}
              onRetry={() => setAttemptCount(attemptCount + 1)}
            />
          )}
        </QueryContent>
      </PageLayout>
    </PrivateScreen>
  );
};

const styles = StyleSheet.create({
  skeleton: { padding: spacing.md },
});
