// Keeps a form's unsent values on the device, through a restart and through token expiry.
import { useMemo } from 'react';

import { usePlatform } from '../context/PlatformContext';
import { useSession } from '../context/SessionContext';

/**
 * Returns `{ savedValues, saveDraft(values), deleteDraft() }`. `savedValues` is read once, for
 * the form's initial values, so saving does not re-render the form.
 */
export const useDraft = id => {
  const { drafts } = useSession();
  const { crashReporter } = usePlatform();

  return useMemo(() => {
    // The form still has its values after a failed write, so the user is not interrupted.
    const writeDraft = draft =>
      drafts.updateRecord(id, () => draft).catch(crashReporter.recordError);
    return {
      savedValues: drafts.getRecord(id)?.values,
      saveDraft: values => writeDraft({ id, createdAt: new Date().toISOString(), values }),
      deleteDraft: () => writeDraft(undefined),
    };
  }, [drafts, crashReporter, id]);
};
