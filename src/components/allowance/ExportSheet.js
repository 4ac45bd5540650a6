// Downloads the balances or the leave of one leave year. It is open while mounted.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportAllowances } from '../../hooks/useAllowances';
import { translateError } from '../../i18n';
import { formatLeaveYear } from '../leave/leaveText';
import { ConfirmSheet, RadioRows } from '../ui';

export const ExportSheet = ({ yearStart, onDismiss }) => {
  const { t } = useTranslation('allowances', { keyPrefix: 'export' });
  const [content, setContent] = useState('balances');
  const download = useExportAllowances();

  return (
    <ConfirmSheet
      visible
      title={t('title', { year: formatLeaveYear(yearStart) })}
      message={t('message')}
      confirmLabel={t('confirm')}
      loading={download.isPending}
      error={download.error && translateError(download.error)}
      onConfirm={() => download.mutate({ content, yearStart }, { onSuccess: onDismiss })}
      onDismiss={onDismiss}
    >
      <RadioRows
        options={['balances', 'leave'].map(value => ({
          value,
          label: t(value),
          hint: t(`${value}Hint`),
        }))}
        value={content}
        onChange={setContent}
      />
    </ConfirmSheet>
  );
};
