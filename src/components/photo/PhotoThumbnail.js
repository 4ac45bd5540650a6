// A small photo that opens full screen. An icon shows until `uri` has loaded.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { radii, useAppTheme } from '../../theme';
import { AppIcon, PressableArea } from '../ui';
import { PhotoViewer } from './PhotoViewer';

const ASPECT_RATIO = 0.9;

/** `onPress` replaces the built-in viewer. */
export const PhotoThumbnail = ({ uri, name, width = 80, hasFailed, onPress }) => {
  const { t } = useTranslation('photo');
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableArea
        aria-label={t('view', { name })}
        onPress={onPress ?? (() => setIsOpen(true))}
        style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}
        contentStyle={[styles.content, { width, height: width / ASPECT_RATIO }]}
      >
        <AppIcon name="image-outline" color="caption" />
        {uri && <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />}
      </PressableArea>
      {isOpen && (
        <PhotoViewer uri={uri} name={name} hasFailed={hasFailed} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: radii.input },
  content: { alignItems: 'center', justifyContent: 'center' },
});
