// A case code or PIN in groups of four, with a button that copies it.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { formatCredential } from '../../rules/whistle';
import { spacing } from '../../theme';
import { AppIconButton, AppText, displayToast, useIsNarrow } from '../ui';

export const CredentialRow = ({ label, value }) => {
  const { t } = useTranslation('whistle');
  const { clipboard } = usePlatform();
  const isNarrow = useIsNarrow();

  const copyValue = () => {
    clipboard.setString(formatCredential(value));
    displayToast(t('receipt.copied', { label }));
  };

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <AppText
          isTabular
          variant={isNarrow ? 'title' : 'number'}
          weight="700"
          accessibilityLabel={[...value].join(' ')}
          style={styles.value}
        >
          {formatCredential(value)}
        </AppText>
      </View>
      <AppIconButton
        icon="content-copy"
        size={22}
        color="primaryText"
        label={t('receipt.copy', { label })}
        onPress={copyValue}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xs },
  value: { letterSpacing: 0.6 },
});
