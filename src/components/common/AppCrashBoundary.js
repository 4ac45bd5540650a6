// The boundary around all screens, which records what it catches.
import { useQueryClient } from '@tanstack/react-query';

import { getIsOnline } from '../../context/deviceState';
import { usePlatform } from '../../context/PlatformContext';
import { CrashBoundary } from './CrashBoundary';

export const AppCrashBoundary = ({ children }) => {
  const { crashReporter } = usePlatform();
  const queryClient = useQueryClient();

  // A cached response may be the cause. Offline it is kept, because it could not be loaded again.
  const resetCache = () => getIsOnline() && queryClient.resetQueries();

  return (
    <CrashBoundary onError={crashReporter.recordError} onRestart={resetCache}>
      {children}
    </CrashBoundary>
  );
};
