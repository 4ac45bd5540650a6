// The Camera and Library buttons at the foot of a card, with the reason when either fails.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { translateError } from '../../i18n';
import { heights, spacing, useAppTheme } from '../../theme';
import { AppButton, InlineMessage } from '../ui';

/** Other props are the options of usePhotoPicker. */
export const PhotoSources = ({ hasPhoto = false, ...pickerOptions }) => {
  const { t } = useTranslation('photo');
  const { colors } = useAppTheme();
  const { permissions } = usePlatform();
  const { pickPhoto, isProcessing, errorCode } = usePhotoPicker(pickerOptions);
  const isDenied = errorCode?.endsWith('_denied');

  if (isProcessing) {
    return <AppButton loading variant="text" label={t('preparing')} onPress={() => {}} />;
  }
  return (
    <View>
      {errorCode && (
        <View style={[styles.problem, { borderColor: colors.divider }]}>
          <InlineMessage
            tone={isDenied ? 'warning' : 'danger'}
            message={translateError({ code: errorCode })}
          />
          {isDenied && (
            <AppButton
              variant="secondary"
              icon="cog-outline"
              label={t('openSettings')}
              onPress={() => permissions.openSettings()}
            />
          )}
        </View>
      )}
      <View style={styles.buttons}>
        <AppButton
          variant="text"
          icon="camera-outline"
          label={t(hasPhoto ? 'retake' : 'camera')}
          onPress={() => pickPhoto('camera')}
          style={styles.button}
        />
        <View style={[styles.divider, { backgroundColor: colors.divider }]} />
        <AppButton
          variant="text"
          icon="image-outline"
          label={t('library')}
          onPress={() => pickPhoto('library')}
          style={styles.button}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  problem: { gap: spacing.sm, padding: spacing.md, borderBottomWidth: 1 },
  buttons: { flexDirection: 'row', minHeight: heights.button },
  button: { flex: 1, borderRadius: 0 },
  divider: { width: 1 },
});
