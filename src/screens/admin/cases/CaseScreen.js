// One case as its recipients see it: status, people, photos and the whole thread.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { PageLayout } from '../../../components/ui';
import { CaseActions } from '../../../components/whistle/CaseActions';
import { CaseComposer } from '../../../components/whistle/CaseComposer';
import { CaseEntry } from '../../../components/whistle/CaseEntry';
import { CasePeople } from '../../../components/whistle/CasePeople';
import { CasePhotos } from '../../../components/whistle/CasePhotos';
import { CaseProgressCard } from '../../../components/whistle/CaseProgressCard';
import { ConfidentialScreen } from '../../../components/whistle/ConfidentialScreen';
import { MessageList } from '../../../components/whistle/MessageList';
import { useCase } from '../../../hooks/useCases';

const CaseHeader = ({ id, progress, today, reporterName, recipients, photoCount }) => (
  <>
    <CaseProgressCard progress={progress} today={today}>
      <CaseActions caseId={id} status={progress.status} />
    </CaseProgressCard>
    <CasePeople caseId={id} reporterName={reporterName} recipients={recipients} />
    {photoCount > 0 && <CasePhotos caseId={id} photoCount={photoCount} />}
  </>
);

const listEntries = ({ id, description, progress, entries }) => [
  { id, kind: 'reporter', body: description, createdAt: progress.createdAt },
  ...entries,
];

export const CaseScreen = ({ route }) => {
  const { t } = useTranslation('whistle');
  const { id } = route.params;
  const query = useCase(id);
  const isReadable = query.data && !query.error?.isRefusal;

  return (
    <ConfidentialScreen>
      <PageLayout
        title={t('case.title')}
        scroll={false}
        footer={isReadable && <CaseComposer caseId={id} />}
      >
        <QueryContent query={query} errorTitle={t('case.errorTitle')}>
          {detail => (
            <MessageList
              header={<CaseHeader {...detail} />}
              messages={listEntries(detail)}
              renderMessage={entry => (
                <CaseEntry entry={entry} reporterName={detail.reporterName} />
              )}
              onRefresh={query.refetch}
            />
          )}
        </QueryContent>
      </PageLayout>
    </ConfidentialScreen>
  );
};
