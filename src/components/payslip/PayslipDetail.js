// The body of a payslip: amounts, dates and the year so far.
import { useTranslation } from 'react-i18next';

import { useHiddenAmounts } from '../../hooks/usePayslips';
import { formatDate } from '../../i18n';
import { Card, Footnote, ListSection, RowDivider, SummaryPanel, ValueRow } from '../ui';
import { NetPay } from './NetPay';
import { PayBreakdown } from './PayBreakdown';
import { formatPay, formatPeriod } from './payText';

/** `ownerName` is set when an HR admin reads someone else's payslip. */
export const PayslipDetail = ({ payslip, ownerName }) => {
  const { t } = useTranslation('payslips');
  const [isHidden] = useHiddenAmounts();
  const { payDate, currency, yearToDate } = payslip;
  const totals = ['gross', 'deductions', 'net'].map(name => ({
    label: t(`yearToDate.${name}`),
    value: formatPay(yearToDate[`${name}Minor`], currency, isHidden),
  }));

  return (
    <>
      <Card isPadded={false}>
        <NetPay
          payslip={payslip}
          label={ownerName ? `${ownerName} · ${t('net')}` : t('net')}
          isHidden={isHidden}
        />
        <RowDivider inset="none" />
        <PayBreakdown payslip={payslip} isHidden={isHidden} />
      </Card>
      <ListSection>
        <ValueRow
          label={t('payDate')}
          value={formatDate(payDate, 'weekdayShortDayMonthShortYear')}
        />
        <ValueRow label={t('period')} value={formatPeriod(payslip)} />
      </ListSection>
      <ListSection
        title={t('yearToDate.title')}
        trailing={t('yearToDate.count', {
          count: yearToDate.payslipCount,
          year: payDate.slice(0, 4),
        })}
      >
        <SummaryPanel items={totals} valueVariant="bodyStrong" />
      </ListSection>
      <Footnote
        isCentered
        icon="lock-outline"
        text={ownerName ? t('privacyOf', { name: ownerName }) : t('privacy')}
      />
    </>
  );
};
