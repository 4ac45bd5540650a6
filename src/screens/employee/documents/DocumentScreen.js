// One document, to open and, where HR asks for it, to acknowledge.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState, QueryContent } from '../../../components/common';
import { AcknowledgementStatus } from '../../../components/document/AcknowledgementStatus';
import { DocumentHeading } from '../../../components/document/DocumentHeading';
import {
  AppButton,
  displayToast,
  FooterCheckbox,
  InlineMessage,
  ListSection,
  PageLayout,
  PageScrollView,
  ValueRow,
} from '../../../components/ui';
import { useAcknowledgeDocument, useDocument } from '../../../hooks/useDocuments';
import { formatTimestamp, translateError } from '../../../i18n';
import { isAwaitingAcknowledgement } from '../../../rules/documents';

const AcknowledgeFooter = ({ document }) => {
  const { t } = useTranslation('documents');
  const acknowledgeDocument = useAcknowledgeDocument(document);
  // The tick belongs to one PDF, so a replacement clears it.
  const [acceptedFileId, setAcceptedFileId] = useState(null);
  const isAccepted = acceptedFileId === document.file.id;

  return (
    <>
      {acknowledgeDocument.error && (
        <InlineMessage tone="danger" message={translateError(acknowledgeDocument.error)} />
      )}
      <FooterCheckbox
        label={t('accept')}
        value={isAccepted}
        onChange={value => setAcceptedFileId(value ? document.file.id : null)}
      />
      <AppButton
        label={t('acknowledge')}
        disabled={!isAccepted}
        loading={acknowledgeDocument.isPending}
        onPress={() =>
          acknowledgeDocument.mutate(undefined, { onSuccess: () => displayToast(t('thanks')) })
        }
      />
    </>
  );
};

export const DocumentScreen = ({ route }) => {
  const { t } = useTranslation('documents');
  const { query, document } = useDocument(route.params.id);
  const isPending = Boolean(document) && isAwaitingAcknowledgement(document);

  return (
    <PageLayout
      title={t('document')}
      footer={isPending && <AcknowledgeFooter document={document} />}
      scroll={false}
    >
      <QueryContent
        query={query}
        errorTitle={t('errorTitle')}
        isEmpty={!document}
        empty={<NotFoundState />}
      >
        {() => (
          <PageScrollView onRefresh={query.refetch}>
            <DocumentHeading
              document={document}
              status={
                document.requiresAcknowledgement && <AcknowledgementStatus document={document} />
              }
            />
            {isPending && <InlineMessage message={t('acknowledgeHint')} />}
            {document.acknowledgedAt && (
              <ListSection>
                <ValueRow
                  label={t('youAcknowledged')}
                  value={formatTimestamp(document.acknowledgedAt, 'dateTimeYear')}
                />
              </ListSection>
            )}
          </PageScrollView>
        )}
      </QueryContent>
    </PageLayout>
  );
};
