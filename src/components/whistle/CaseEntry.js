// One entry of a case's thread as HR sees it: a message, a note or a change.
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n';
import { Footnote } from '../ui';
import { MessageBubble } from './MessageBubble';

export const CaseEntry = ({ entry, reporterName }) => {
  const { t } = useTranslation('whistle');
  const { kind, authorName, body, createdAt, newStatus, recipientName } = entry;
  const bubble = {
    reporter: { variant: 'other', author: reporterName ?? t('case.reporter') },
    hr: { variant: 'own', author: authorName },
    note: { variant: 'note', author: `${t('case.note')} · ${authorName}` },
  }[kind];

  if (bubble) {
    return <MessageBubble body={body} createdAt={createdAt} {...bubble} />;
  }
  const change = t(`changes.${newStatus ?? kind}`, {
    author: authorName ?? t('changes.operator'),
    recipient: recipientName,
  });
  return <Footnote isCentered text={`${change} · ${formatDate(createdAt)}`} />;
};
