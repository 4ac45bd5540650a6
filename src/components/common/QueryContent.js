// Renders a query's data, or the state that stands in for it: loading, failed, refused or empty.
import { useTranslation } from 'react-i18next';

import { useGoHome } from '../../hooks/useGoHome';
import { translateError } from '../../i18n';
import { AccessDeniedState, ErrorState, ListSkeleton, ModuleOffState, StateMessage } from '../ui';
import { NotFoundState } from './NotFoundState';

const QueryError = ({ error, title, onRetry }) => {
  const { t } = useTranslation();
  const goHome = useGoHome();

  if (error.code === 'module_disabled') {
    return <ModuleOffState onGoHome={goHome} />;
  }
  if (error.status === 403) {
    return <AccessDeniedState onGoHome={goHome} />;
  }
  if (error.status === 404) {
    return <NotFoundState />;
  }
  if (error.kind === 'offline') {
    return (
      <StateMessage
        icon="cloud-off-outline"
        title={t('states.offlineTitle')}
        message={t('states.offlineHint')}
      />
    );
  }
  return <ErrorState title={title} message={translateError(error)} onRetry={onRetry} />;
};

/**
 * `children` is a function of the data. Cached data stays visible during a refresh and after a
 * failed one, unless the server refuses it. `empty` replaces the content while `isEmpty` is true.
 */
export const QueryContent = ({
  query,
  skeleton = <ListSkeleton />,
  errorTitle,
  isEmpty = false,
  empty,
  children,
}) => {
  const { data, error, refetch } = query;
  const hasData = data !== undefined;

  if (error && (!hasData || error.isRefusal)) {
    return <QueryError error={error} title={errorTitle} onRetry={() => refetch()} />;
  }
  if (!hasData) {
    return skeleton;
  }
  return isEmpty ? empty : children(data);
};
