// The photos of a case, each loaded into memory on its own.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCasePhoto } from '../../hooks/useCases';
import { spacing } from '../../theme';
import { PhotoThumbnail, PhotoViewer } from '../photo';
import { SectionHeader } from '../ui';

const CasePhoto = ({ caseId, index }) => {
  const { t } = useTranslation('whistle');
  const { data, isError, refetch } = useCasePhoto(caseId, index);
  const [isOpen, setIsOpen] = useState(false);
  const photoProps = { uri: data?.dataUri, name: t('photos.name', { number: index + 1 }) };

  const openPhoto = () => {
    setIsOpen(true);
    if (isError) {
      refetch();
    }
  };

  return (
    <>
      <PhotoThumbnail width={64} onPress={openPhoto} {...photoProps} />
      {isOpen && (
        <PhotoViewer hasFailed={isError} onClose={() => setIsOpen(false)} {...photoProps} />
      )}
    </>
  );
};

export const CasePhotos = ({ caseId, photoCount }) => {
  const { t } = useTranslation('whistle');
  return (
    <View>
      <SectionHeader title={t('photos.title')} />
      <View style={styles.photos}>
        {Array.from({ length: photoCount }, (_, index) => (
          <CasePhoto key={index} caseId={caseId} index={index} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
