// An opened case as its reporter sees it. The case and its credentials live only in this state.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReporterRequests } from '../../hooks/useReporter';
import { formatCredential } from '../../rules/whistle';
import { displayErrorToast } from '../common';
import { PageLayout } from '../ui';
import { CaseProgressCard } from './CaseProgressCard';
import { MessageBubble } from './MessageBubble';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';

export const ReporterThread = ({ credentials, initialCase }) => {
  const { t } = useTranslation('whistle');
  const { sendLookup, sendReply } = useReporterRequests();
  const [reportedCase, setReportedCase] = useState(initialCase);
  const { today, status, isAnonymous, description, createdAt, messages } = reportedCase;
  const isClosed = status === 'closed';

  const refreshCase = () => sendLookup(credentials).then(setReportedCase, displayErrorToast);

  const composer = (
    <MessageComposer
      label={t('thread.reply')}
      hint={
        isAnonymous
          ? { icon: 'incognito', text: t('thread.anonymous') }
          : { icon: 'account-outline', text: t('thread.named') }
      }
      onSend={body => sendReply({ ...credentials, body }).then(setReportedCase)}
    />
  );

  return (
    <PageLayout
      title={t('thread.title', { code: formatCredential(credentials.caseCode) })}
      scroll={false}
      footer={!isClosed && composer}
      footerHint={isClosed && t('errors.case_closed')}
    >
      <MessageList
        header={<CaseProgressCard progress={reportedCase} today={today} />}
        messages={[{ id: 'report', fromHr: false, body: description, createdAt }, ...messages]}
        renderMessage={message => (
          <MessageBubble
            variant={message.fromHr ? 'other' : 'own'}
            author={t(message.fromHr ? 'thread.hr' : 'thread.you')}
            body={message.body}
            createdAt={message.createdAt}
          />
        )}
        onRefresh={refreshCase}
      />
    </PageLayout>
  );
};
