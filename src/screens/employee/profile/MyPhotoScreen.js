// Takes, chooses or removes the photo that colleagues see.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MyContactLoader } from '../../../components/directory/MyContactLoader';
import { PhotoSources } from '../../../components/photo';
import { AccountFormPage } from '../../../components/profile/AccountFormPage';
import {
  AppButton,
  AppText,
  Card,
  PersonAvatar,
  RowDivider,
  displayToast,
} from '../../../components/ui';
import { usePlatform } from '../../../context/PlatformContext';
import { useSetMyPhoto } from '../../../hooks/useDirectory';
import { useHome } from '../../../hooks/useHome';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { photoSchema } from '../../../rules/directory';
import { spacing } from '../../../theme';

const MAX_EDGE = 512;

const PhotoForm = ({ title, contact: { photoUrl } }) => {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const { files, crashReporter } = usePlatform();
  const { employee } = useHome().data;
  const { mutateAsync: setPhoto } = useSetMyPhoto();
  const form = useRecordForm({
    initialValues: { photo: photoUrl ? { uri: photoUrl } : null },
    schema: photoSchema,
    onSubmit: async values => {
      if (form.dirty) {
        await setPhoto(values.photo);
        displayToast(t('saved'));
      }
      navigation.goBack();
    },
  });
  const { photo } = form.values;
  const pickedUri = form.dirty ? photo?.uri : undefined;

  useEffect(
    () => () => {
      if (pickedUri) {
        files.deleteFile(pickedUri).catch(crashReporter.recordError);
      }
    },
    [pickedUri, files, crashReporter],
  );

  return (
    <AccountFormPage form={form} title={title} submitLabel={t('common:actions.save')}>
      <Card isPadded={false}>
        <View style={styles.preview}>
          <PersonAvatar person={{ ...employee, photoUrl: photo?.uri }} size={160} />
          <AppText color="textSecondary" align="center">
            {t('photo.hint')}
          </AppText>
        </View>
        <RowDivider inset="none" />
        <PhotoSources maxEdge={MAX_EDGE} onPick={picked => form.setFieldValue('photo', picked)} />
      </Card>
      {photo && (
        <AppButton
          variant="dangerOutline"
          label={t('photo:remove')}
          onPress={() => form.setFieldValue('photo', null)}
        />
      )}
    </AccountFormPage>
  );
};

export const MyPhotoScreen = () => {
  const { t } = useTranslation('directory');
  return <MyContactLoader title={t('photo.title')} Form={PhotoForm} />;
};

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: spacing.lg, padding: spacing.xl },
});
