// The PDF and the figures of a review item.
import { useTranslation } from 'react-i18next';

import { formatAmount, formatDate } from '../../i18n';
import { formatPeriod } from '../payslip/payText';
import { IconTile, ListItem, ListSection, TextLink, ValueRow } from '../ui';
import { getRowTitle } from './problems';

export const ItemFacts = ({ item: { file, row }, onOpenPdf, onEditFigures }) => {
  const { t } = useTranslation('payslips');
  const formatCell = amountMinor =>
    amountMinor === undefined ? '–' : formatAmount(amountMinor, row.currency);
  return (
    <>
      {file && !file.errorCode && (
        <ListSection>
          <ListItem
            title={file.name}
            subtitle={t('payslipBatch:item.viewPdf')}
            leading={<IconTile icon="file-document-outline" />}
            onPress={onOpenPdf}
          />
        </ListSection>
      )}
      {row && (
        <ListSection
          title={getRowTitle(row)}
          trailing={<TextLink label={t('payslipBatch:item.edit')} onPress={onEditFigures} />}
        >
          {['gross', 'deductions', 'net'].map(name => (
            <ValueRow key={name} label={t(name)} value={formatCell(row[`${name}Minor`])} />
          ))}
          <ValueRow
            label={t('payDate')}
            value={formatDate(row.dates.payDate, 'weekdayShortDayMonthShortYear')}
          />
          <ValueRow label={t('period')} value={formatPeriod(row.dates)} />
        </ListSection>
      )}
    </>
  );
};
