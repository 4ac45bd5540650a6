// The first step: how an import works, and where its file comes from.
import { useTranslation } from 'react-i18next';

import { useDownloadTemplate } from '../../hooks/useStaffImport';
import { translateError } from '../../i18n';
import { StepsCard } from '../admin/StepsCard';
import { ChooseFiles } from '../common';
import { AppButton, InlineMessage, PageScrollView } from '../ui';

const STEPS = ['upload', 'review', 'invite'];

export const ImportStart = ({ onUploaded }) => {
  const { t } = useTranslation('imports', { keyPrefix: 'start' });
  const download = useDownloadTemplate();

  return (
    <PageScrollView>
      <StepsCard
        title={t('title')}
        steps={STEPS.map(step => ({ title: t(`${step}.title`), hint: t(`${step}.hint`) }))}
      />
      <ChooseFiles
        purpose="staff_import"
        title={t('choose')}
        footnote={t('limits')}
        onUploaded={onUploaded}
      />
      <AppButton
        variant="text"
        icon="tray-arrow-down"
        label={t('template')}
        loading={download.isPending}
        onPress={() => download.mutate()}
      />
      {download.error && <InlineMessage tone="danger" message={translateError(download.error)} />}
    </PageScrollView>
  );
};
