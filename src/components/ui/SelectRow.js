// A row that shows a field's value and opens its picker. `trailing` is a control beside it.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { heights, spacing } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { PressableArea } from './PressableArea';

export const SelectRow = memo(
  ({ label, value, placeholder, valueIcon, icon = 'chevron-down', trailing, error, onPress }) => (
    <View>
      <View style={styles.row}>
        <PressableArea
          aria-label={`${label}, ${value || placeholder || ''}`}
          onPress={onPress}
          style={styles.grow}
          contentStyle={styles.button}
        >
          <View style={styles.texts}>
            <AppText variant="caption" color="caption">
              {label}
            </AppText>
            <View style={styles.value}>
              {valueIcon && <AppIcon name={valueIcon} size={18} color="primaryText" />}
              <AppText color={value ? 'text' : 'caption'} style={styles.grow}>
                {value || placeholder}
              </AppText>
            </View>
          </View>
          {icon && !trailing && <AppIcon name={icon} />}
        </PressableArea>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldMessage error={error} style={styles.message} />
    </View>
  ),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  button: {
    minHeight: heights.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 3 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  trailing: { paddingRight: spacing.lg },
  message: { marginTop: -2, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
