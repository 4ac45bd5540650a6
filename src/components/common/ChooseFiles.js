// Lets an HR admin open the upload page on this phone, or get its link by mail.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useUploadLink } from '../../hooks/useUploadSession';
import { translateError } from '../../i18n';
import { spacing } from '../../theme';
import { IconTile, InlineMessage, ListItem, ListSection } from '../ui';

const OptionRow = ({ name, icon, isPending, onPress }) => {
  const { t } = useTranslation('uploads');
  return (
    <ListItem
      title={t(`${name}.title`)}
      subtitle={t(`${name}.hint`)}
      leading={
        <IconTile icon={icon}>{isPending ? <ActivityIndicator size={20} /> : null}</IconTile>
      }
      disabled={isPending}
      onPress={onPress}
    />
  );
};

/**
 * `purpose` is registered on the server. `onUploaded` is optional and receives `{ files, fileCount }`.
 * It opens a screen, so place it on a page and not in a sheet.
 */
export const ChooseFiles = ({ purpose, subjectId, title, footnote, onUploaded }) => {
  const { t } = useTranslation('uploads');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { session, openPage, mailLink, reset } = useUploadLink({ purpose, subjectId });
  const error = openPage.error ?? mailLink.error;
  const isExpired = session?.status === 'expired';

  useEffect(() => {
    // Waits for the upload page to close, so that onUploaded may navigate.
    if (session?.status === 'complete' && isFocused) {
      reset();
      onUploaded?.(session);
    }
  });

  const handleOpen = () => {
    mailLink.reset();
    openPage.mutate(undefined, { onSuccess: link => navigation.navigate('UploadPage', link) });
  };
  const handleMail = () => {
    openPage.reset();
    mailLink.mutate();
  };

  return (
    <View style={styles.stack}>
      {error && <InlineMessage tone="danger" message={translateError(error)} />}
      {mailLink.isSuccess && (
        <InlineMessage
          tone={isExpired ? 'warning' : 'success'}
          message={t(isExpired ? 'errors.upload_closed' : 'mailed')}
        />
      )}
      <ListSection title={title} footnote={footnote} dividerInset="tile">
        <OptionRow
          name="here"
          icon="tray-arrow-up"
          isPending={openPage.isPending}
          onPress={handleOpen}
        />
        <OptionRow name="mail" icon="laptop" isPending={mailLink.isPending} onPress={handleMail} />
      </ListSection>
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
