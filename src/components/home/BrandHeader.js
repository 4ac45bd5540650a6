// Home's header in the company's colour: logo, name, round buttons (`children`) and the greeting.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../i18n';
import { getFirstName } from '../../rules/names';
import { spacing, useAppTheme } from '../../theme';
import { AppText } from '../ui';
import { CompanyLogo } from './CompanyLogo';

/** How far the summary card reaches into the header. */
export const SUMMARY_OVERLAP = 46;

const getDayPart = hour => {
  if (hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
};

export const BrandHeader = ({ companyName, logoUri, fullName, today, hasOverlap, children }) => {
  const { t } = useTranslation('home');
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.header, hasOverlap && styles.overlapped, { backgroundColor: colors.header }]}
    >
      <View style={styles.bar}>
        <CompanyLogo name={companyName} uri={logoUri} />
        <AppText variant="bodyStrong" color="onHeader" numberOfLines={2} style={styles.companyName}>
          {companyName}
        </AppText>
        {children}
      </View>
      <AppText role="heading" variant="display" color="onHeader">
        {t(`greeting.${getDayPart(new Date().getHours())}`, { name: getFirstName(fullName) })}
      </AppText>
      <AppText variant="status" color="onHeader">
        {formatDate(today, 'weekdayDayMonth')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  overlapped: { paddingBottom: spacing.lg + SUMMARY_OVERLAP },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  companyName: { flex: 1, marginLeft: 2 },
});
