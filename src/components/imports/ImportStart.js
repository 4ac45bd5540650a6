// The first step: how an import works, and where its file comes from.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDownloadTemplate } from '../../hooks/useStaffImport';
import { translateError } from '../../i18n';
import { spacing } from '../../theme';
import { ChooseFiles } from '../common';
import { AppButton, AppText, Card, IconTile, InlineMessage, PageScrollView } from '../ui';

const STEPS = ['upload', 'review', 'invite'];

export const ImportStart = ({ onUploaded }) => {
  const { t } = useTranslation('imports', { keyPrefix: 'start' });
  const download = useDownloadTemplate();

  return (
    <PageScrollView>
      <Card contentStyle={styles.card}>
        <AppText role="heading" variant="title">
          {t('title')}
        </AppText>
        {STEPS.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <IconTile size={28} isRound>
              <AppText variant="label" color="primaryText" maxFontSizeMultiplier={1}>
                {index + 1}
              </AppText>
            </IconTile>
            <View style={styles.texts}>
              <AppText variant="rowTitle">{t(`${step}.title`)}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {t(`${step}.hint`)}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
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

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
