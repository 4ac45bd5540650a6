// A checkbox above a footer's button, aligned with the button's edge.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { CheckboxRow } from './CheckboxRow';

export const FooterCheckbox = checkboxProps => (
  <View style={styles.checkbox}>
    <CheckboxRow {...checkboxProps} />
  </View>
);

const styles = StyleSheet.create({
  checkbox: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm, marginBottom: -spacing.xs },
});
