// The photos of a report that is being written.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PHOTO_COUNT } from '../../rules/whistle';
import { spacing } from '../../theme';
import { PhotoSources, PhotoThumbnail } from '../photo';
import { AppIconButton, AppText, ListSection } from '../ui';

export const ReportPhotos = ({ photos, addPhoto, removePhoto }) => {
  const { t } = useTranslation('whistle');
  return (
    <ListSection
      title={t('photos.title')}
      trailing={t('photos.limit', { maxCount: MAX_PHOTO_COUNT })}
      footnote={t('photos.hint')}
      dividerInset="none"
    >
      {photos.map((photo, index) => {
        const name = t('photos.name', { number: index + 1 });
        return (
          <View key={photo.uri} style={styles.row}>
            <PhotoThumbnail uri={photo.uri} name={name} width={44} />
            <AppText variant="rowTitle" style={styles.name}>
              {name}
            </AppText>
            <AppIconButton
              icon="trash-can-outline"
              size={22}
              color="textSecondary"
              label={t('photos.remove', { name })}
              onPress={() => removePhoto(photo)}
            />
          </View>
        );
      })}
      {photos.length < MAX_PHOTO_COUNT && <PhotoSources onPick={addPhoto} />}
    </ListSection>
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
