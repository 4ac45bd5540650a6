// Imports staff in three steps: choose a file, review it, send the invites.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { ImportInvites } from '../../../components/imports/ImportInvites';
import { ImportReview } from '../../../components/imports/ImportReview';
import { ImportStart } from '../../../components/imports/ImportStart';
import { PageLayout, displayToast } from '../../../components/ui';
import {
  useConfirmImport,
  useInviteImportedStaff,
  useStaffImport,
} from '../../../hooks/useStaffImport';

export const StaffImportScreen = ({ navigation }) => {
  const { t } = useTranslation('imports');
  const query = useStaffImport();
  // Both mutations live here because their result replaces the step that starts them.
  const confirmation = useConfirmImport();
  const invitation = useInviteImportedStaff();
  const [isStartingAgain, setIsStartingAgain] = useState(false);

  const handleInvite = () =>
    invitation.mutate(undefined, {
      onSuccess: ({ invitedCount }) => {
        displayToast(t('invites.sent', { count: invitedCount }));
        navigation.goBack();
      },
    });

  const renderStep = ({ draft, uninvitedCount }) => {
    if (draft) {
      return (
        <ImportReview
          key={draft.id}
          draft={draft}
          confirmation={confirmation}
          onRefresh={() => query.refetch()}
        />
      );
    }
    if (confirmation.data || (uninvitedCount > 0 && !isStartingAgain)) {
      return (
        <ImportInvites
          result={confirmation.data}
          uninvitedCount={uninvitedCount}
          invitation={invitation}
          onInvite={handleInvite}
          onStartAgain={() => setIsStartingAgain(true)}
        />
      );
    }
    return <ImportStart onUploaded={() => query.refetch()} />;
  };

  return (
    <PageLayout title={t('title')} scroll={false}>
      <QueryContent query={query} errorTitle={t('errorTitle')}>
        {renderStep}
      </QueryContent>
    </PageLayout>
  );
};
