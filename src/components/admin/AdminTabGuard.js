// Asks before a changed form in a tab of the admin console is left, also for another tab.
import { createContext, useContext, useEffect } from 'react';

import { DiscardChangesGuard } from '../common';

export const AdminTabContext = createContext(null);

export const AdminTabGuard = ({ isDirty }) => {
  const reportIsDirty = useContext(AdminTabContext);

  useEffect(() => {
    reportIsDirty(isDirty);
    return () => reportIsDirty(false);
  }, [isDirty, reportIsDirty]);

  return <DiscardChangesGuard isDirty={isDirty} />;
};
