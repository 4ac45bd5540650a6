// The links to what needs no account. They are not pinned, which would hide Sign in on a small phone.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useAppTheme } from '../../theme';
import { TextLink } from '../ui';

export const SignInFooter = () => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  return (
    <View style={[styles.links, { borderColor: colors.border }]}>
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
    justifyContent: 'space-evenly',
    columnGap: spacing.lg,
    rowGap: spacing.xl,
    marginTop: 'auto',
    marginHorizontal: -spacing.xl,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
  },
});
