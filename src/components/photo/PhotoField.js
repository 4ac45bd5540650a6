// A form's card for one photo: its thumbnail and size, Remove, Camera and Library.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import {
  AppIcon,
  AppIconButton,
  AppText,
  Card,
  FieldMessage,
  RowDivider,
  SectionHeader,
} from '../ui';
import { PhotoSources } from './PhotoSources';
import { PhotoThumbnail } from './PhotoThumbnail';

/**
 * `photo` is `{ uri, size?, hasFailed? }` or null, and `name` says what it shows: "Receipt photo". `title` and
 * `hint` go above the card. Other props are the options of usePhotoPicker.
 */
export const PhotoField = ({ title, hint, name, photo, onChange, error, ...pickerOptions }) => {
  const { t } = useTranslation('photo');
  return (
    <View>
      {title && <SectionHeader title={title} trailing={hint} />}
      <Card isPadded={false}>
        {photo && (
          <>
            <View style={styles.photo}>
              <PhotoThumbnail uri={photo.uri} hasFailed={photo.hasFailed} name={name} />
              <View style={styles.texts}>
                <AppText variant="rowTitle">{name}</AppText>
                <View style={styles.status}>
                  <AppIcon name="check-circle-outline" size={16} color="success" />
                  <AppText variant="secondary" color="textSecondary" style={styles.texts}>
                    {photo.size
                      ? t('attachedWithSize', { kilobytes: Math.ceil(photo.size / 1000) })
                      : t('attached')}
                  </AppText>
                </View>
              </View>
              <AppIconButton
                icon="trash-can-outline"
                size={22}
                color="textSecondary"
                label={t('remove')}
                onPress={() => onChange(null)}
              />
            </View>
            <RowDivider inset="none" />
          </>
        )}
        <PhotoSources hasPhoto={Boolean(photo)} onPick={onChange} {...pickerOptions} />
      </Card>
      <FieldMessage error={error} style={styles.error} />
    </View>
  );
};

const styles = StyleSheet.create({
  photo: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  error: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
