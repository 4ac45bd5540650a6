// A single choice as rows of one card. An option is `{ value, label, hint? }`.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppIcon } from './AppIcon';
import { FieldMessage } from './FieldMessage';
import { ListItem } from './ListItem';
import { ListSection } from './ListSection';

export const RadioRows = ({ label, options, value, onChange, error, hint }) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    <ListSection title={label} dividerInset="icon">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <ListItem
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            accessibilityHint={option.hint}
            title={option.label}
            subtitle={option.hint}
            leading={
              <AppIcon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'primaryText' : 'caption'}
              />
            }
            hasChevron={false}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </ListSection>
    <FieldMessage error={error} hint={hint} style={styles.message} />
  </View>
);

const styles = StyleSheet.create({
  group: { gap: 6 },
  message: { paddingHorizontal: spacing.xs },
});
