// The bell in Home's header, with a dot while a notification is unread.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '../../theme';
import { AppIconButton } from '../ui';

export const NotificationBell = ({ hasUnread }) => {
  const { t } = useTranslation('notifications');
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  return (
    <View>
      <AppIconButton
        icon="bell-outline"
        size={22}
        color="onHeader"
        label={t(hasUnread ? 'bellUnread' : 'title')}
        onPress={() => navigation.navigate('Notifications')}
        style={{ backgroundColor: colors.headerControl }}
      />
      {hasUnread && (
        <View
          style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.header }]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
});
