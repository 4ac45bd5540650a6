// The uploaded file: what it would do, and the way to its columns.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatNumber } from '../../i18n';
import { AppIconButton, IconTile, ListItem, ListSection, SummaryPanel } from '../ui';

/** `counts` maps an outcome to its number of rows, and is absent until there is a preview. */
export const ImportFileCard = ({ draft, counts, onDiscard }) => {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const sheet = draft.sheetName && t('file.sheet', { name: draft.sheetName });
  const buildFigure = (outcome, color) => ({
    label: t(`figures.${outcome}`),
    value: formatNumber(counts[outcome]),
    color: counts[outcome] > 0 ? color : 'caption',
  });

  return (
    <ListSection dividerInset="none">
      <ListItem
        title={draft.fileName}
        subtitle={[t('file.rows', { count: draft.rowCount }), sheet].filter(Boolean).join(' · ')}
        leading={<IconTile icon="file-table-outline" />}
        trailing={
          <AppIconButton
            icon="trash-can-outline"
            size={22}
            color="textSecondary"
            style={styles.discardButton}
            label={t('discard.action')}
            onPress={onDiscard}
          />
        }
      />
      {counts && (
        <SummaryPanel
          items={[
            buildFigure('added', 'success'),
            buildFigure('changed', 'text'),
            buildFigure('invalid', 'warning'),
          ]}
        />
      )}
      <ListItem
        title={t('columns.title')}
        trailing={t('columns.used', {
          used: draft.options.mapping.length,
          total: draft.columns.length,
        })}
        onPress={() => navigation.navigate('StaffImportColumns')}
      />
    </ListSection>
  );
};

const styles = StyleSheet.create({
  discardButton: { marginRight: -10 },
});
