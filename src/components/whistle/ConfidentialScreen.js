// Wraps every whistle-blower screen: holds the privacy guard, and covers it in the app switcher.
import { useEffect } from 'react';

import { useSession } from '../../context/SessionContext';
import { CrashBoundary, PrivateScreen } from '../common';

export const ConfidentialScreen = ({ isReporter = false, children }) => {
  const { privacyGuard } = useSession();
  useEffect(() => privacyGuard.acquireHold({ isReporter }), [privacyGuard, isReporter]);

  // The app's own boundary would record an error of the first render, before the hold exists.
  return (
    <PrivateScreen>
      <CrashBoundary>{children}</CrashBoundary>
    </PrivateScreen>
  );
};
