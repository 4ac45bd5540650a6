// The photos of a report that is being written.
import { useTranslation } from 'react-i18next';

import { MAX_PHOTO_COUNT } from '../../rules/whistle';
import { PhotoRow, PhotoSources } from '../photo';
import { ListSection } from '../ui';

export const ReportPhotos = ({ photos, addPhoto, removePhoto }) => {
  const { t } = useTranslation('whistle');
  return (
    <ListSection
      title={t('photos.title')}
      trailing={t('photos.limit', { maxCount: MAX_PHOTO_COUNT })}
      footnote={t('photos.hint')}
      dividerInset="none"
    >
      {photos.map((photo, index) => (
        <PhotoRow
          key={photo.uri}
          uri={photo.uri}
          name={t('photos.name', { number: index + 1 })}
          onRemove={() => removePhoto(photo)}
        />
      ))}
      {photos.length < MAX_PHOTO_COUNT && <PhotoSources onPick={addPhoto} />}
    </ListSection>
  );
};
