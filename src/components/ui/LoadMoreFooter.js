// The end of a paged list: a spinner while the next page loads, or a retry after it failed.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { useAppTheme } from '../../theme';
import { InlineMessage } from './InlineMessage';

export const LoadMoreFooter = ({ paging }) => {
  const { t } = useTranslation('ui');
  const { colors } = useAppTheme();
  if (paging.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('loading')} color={colors.primaryText} />;
  }
  if (paging.isFetchNextPageError) {
    return (
      <InlineMessage
        tone="danger"
        message={t('loadMoreFailed')}
        action={{ label: t('retry'), onPress: () => paging.fetchNextPage() }}
      />
    );
  }
  return null;
};
