// A document's title, date and `status`, with the row that opens its PDF.
import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '../../i18n';
import { HeadingCard } from '../ui';
import { PdfRow } from './PdfRow';

export const DocumentHeading = ({ document, status }) => {
  const { t } = useTranslation('documents');
  return (
    <HeadingCard
      icon="folder-outline"
      caption={t('updated', { date: formatTimestamp(document.publishedAt, 'dayMonthShortYear') })}
      title={document.title}
      status={status}
    >
      <PdfRow
        fileName={document.file.name}
        title={document.title}
        linkPath={`/documents/${document.id}/pdf-link`}
      />
    </HeadingCard>
  );
};
