// The profile's rows for photo, phone and emergency contact. `contact` is undefined until loaded.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListItem, ListSection } from '../ui';

export const MyContactSection = ({ contact }) => {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();

  const renderRow = (key, icon, route, value) => (
    <ListItem
      icon={icon}
      title={t(`${key}.title`)}
      subtitle={contact && (value || t('notAdded'))}
      onPress={() => navigation.navigate(route)}
    />
  );

  return (
    <ListSection title={t('myDetails')} dividerInset="icon">
      {renderRow('photo', 'camera-outline', 'MyPhoto', contact?.photoUrl && t('photo.added'))}
      {renderRow('phone', 'phone-outline', 'MyPhone', contact?.phone)}
      {renderRow('emergency', 'heart-outline', 'EmergencyContact', contact?.emergencyContact?.name)}
    </ListSection>
  );
};
