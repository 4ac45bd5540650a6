// The part of Sign-in below the password form: "or" and the button that mails a link.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { translateError } from '../../i18n';
import { spacing } from '../../theme';
import { AppButton, AppText, InlineMessage } from '../ui';

export const MagicLinkOption = ({ isSending, error, onPress }) => {
  const { t } = useTranslation('auth');
  return (
    <>
      <View style={styles.separator}>
        <Divider bold style={styles.line} />
        <AppText variant="secondary" color="textSecondary">
          {t('signIn.or')}
        </AppText>
        <Divider bold style={styles.line} />
      </View>
      {error && <InlineMessage tone="danger" message={translateError(error)} />}
      <View style={styles.option}>
        <AppButton
          variant="secondary"
          icon="email-fast-outline"
          label={t('signIn.emailLink')}
          loading={isSending}
          onPress={onPress}
        />
        <AppText variant="caption" color="caption" align="center">
          {t('signIn.emailLinkHint')}
        </AppText>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1 },
  option: { gap: spacing.sm },
});
