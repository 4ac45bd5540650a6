// The employee's initials in Home's header, which open the profile.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppTheme } from '../../theme';
import { AppIconButton, AppText, getInitials } from '../ui';

export const ProfileButton = ({ fullName }) => {
  const { t } = useTranslation('home');
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  return (
    <AppIconButton
      label={t('openProfile')}
      onPress={() => navigation.navigate('Profile')}
      style={{ backgroundColor: colors.surface }}
    >
      <AppText variant="bodyStrong" color="primaryText" maxFontSizeMultiplier={1}>
        {getInitials(fullName)}
      </AppText>
    </AppIconButton>
  );
};
