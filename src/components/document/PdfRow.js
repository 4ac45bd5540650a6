// A PDF by its file name. With `linkPath` it opens in the viewer under `title`.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListItem } from '../ui';

export const PdfRow = ({ fileName, title, linkPath, ...itemProps }) => {
  const { t } = useTranslation('pdf');
  const navigation = useNavigation();
  return (
    <ListItem
      title={linkPath ? t('open') : fileName}
      subtitle={linkPath && fileName}
      leading={<IconTile icon="file-document-outline" />}
      onPress={linkPath && (() => navigation.navigate('PdfViewer', { title, linkPath }))}
      {...itemProps}
    />
  );
};
