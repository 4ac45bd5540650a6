// Says under every question whether HR will see the respondent's name.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_ANONYMOUS_RESPONSES } from '../../rules/surveys';
import { spacing } from '../../theme';
import { AppIcon, AppText } from '../ui';

export const AnonymityNote = ({ isAnonymous }) => {
  const { t } = useTranslation('surveys');
  const key = isAnonymous ? 'anonymousNote' : 'namedNote';
  return (
    <View style={styles.note}>
      <AppIcon name={isAnonymous ? 'incognito' : 'account-eye-outline'} size={20} />
      <AppText variant="secondary" color="textSecondary" style={styles.text}>
        <AppText variant="label">{t(`flow.${key}.title`)}</AppText>{' '}
        {t(`flow.${key}.text`, { minimum: MIN_ANONYMOUS_RESPONSES })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.md, marginTop: 'auto', paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
