// The links under Sign-in to what needs no account.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { TextLink } from '../ui';

export const SignInFooter = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      <TextLink
        variant="bodyStrong"
        label={t('whistle:followUp.link')}
        onPress={() => navigation.navigate('FollowUp')}
      />
      <TextLink
        variant="bodyStrong"
        label={t('setup:title')}
        onPress={() => navigation.navigate('CompanySetup')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xs,
  },
});
