// The photos of an upload task, bound to `photos`, with Camera and Library to add another.
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { MAX_PHOTO_COUNT } from '../../rules/onboardingForms';
import { spacing } from '../../theme';
import { PhotoRow, PhotoSources } from '../photo';
import { FieldMessage, ListSection, useFormField } from '../ui';

/** `storedPhotos` has the current links of the photos that are already on the server. */
export const TaskPhotosField = ({ storedPhotos }) => {
  const { t } = useTranslation('onboarding');
  const { files, crashReporter } = usePlatform();
  const { value: photos, error, setValue } = useFormField('photos');
  const pickedUris = useRef([]).current;

  // These are often identity documents, so no copy stays on the phone.
  useEffect(
    () => () => pickedUris.forEach(uri => files.deleteFile(uri).catch(crashReporter.recordError)),
    [pickedUris, files, crashReporter],
  );

  const addPhoto = ({ uri }) => {
    pickedUris.push(uri);
    setValue([...photos, { uri }]);
  };

  const renderPhoto = (photo, index) => (
    <PhotoRow
      key={photo.id ?? photo.uri}
      uri={photo.uri ?? storedPhotos.find(({ id }) => id === photo.id)?.url}
      name={t('task.photoName', { number: index + 1 })}
      onRemove={() => setValue(photos.filter(other => other !== photo))}
    />
  );

  return (
    <View style={styles.field}>
      <ListSection
        title={t('task.photos')}
        trailing={t('task.photoLimit', { maxCount: MAX_PHOTO_COUNT })}
        dividerInset="none"
      >
        {photos.map(renderPhoto)}
        {photos.length < MAX_PHOTO_COUNT && <PhotoSources onPick={addPhoto} />}
      </ListSection>
      <FieldMessage error={error} hint={t('task.photoHint')} style={styles.message} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  message: { paddingHorizontal: spacing.xs },
});
