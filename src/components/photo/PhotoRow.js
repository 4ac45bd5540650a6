// One chosen photo in a form, with the button that removes it.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppIconButton, AppText } from '../ui';
import { PhotoThumbnail } from './PhotoThumbnail';

export const PhotoRow = ({ uri, name, onRemove }) => {
  const { t } = useTranslation('ui');
  return (
    <View style={styles.row}>
      <PhotoThumbnail uri={uri} name={name} width={56} />
      <AppText variant="rowTitle" style={styles.name}>
        {name}
      </AppText>
      <AppIconButton
        icon="trash-can-outline"
        size={22}
        color="textSecondary"
        label={t('reorder.remove', { name })}
        onPress={onRemove}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  name: { flex: 1 },
});
