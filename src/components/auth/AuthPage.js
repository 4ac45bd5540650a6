// The layout of the sign-in screens: a large heading above a form, on a plain surface.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, PageLayout, useIsNarrow } from '../ui';

export const AuthPage = ({ illustration, heading, subtitle, children, ...layoutProps }) => {
  const isNarrow = useIsNarrow();
  return (
    <PageLayout background="surface" contentStyle={styles.content} {...layoutProps}>
      {illustration}
      <View style={styles.texts}>
        <AppText role="heading" variant={isNarrow ? 'display' : 'heading'}>
          {heading}
        </AppText>
        <AppText color="textSecondary">{subtitle}</AppText>
      </View>
      {children}
    </PageLayout>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  texts: { gap: spacing.sm, marginBottom: spacing.sm },
});
