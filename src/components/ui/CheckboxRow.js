// A list row that is a checkbox as a whole.
import { AppIcon } from './AppIcon';
import { FieldMessage } from './FieldMessage';
import { ListItem } from './ListItem';

export const CheckboxRow = ({ label, hint, value, onChange, error, ...itemProps }) => (
  <ListItem
    role="checkbox"
    aria-label={label}
    aria-checked={value}
    accessibilityHint={hint}
    title={label}
    subtitle={error ? <FieldMessage error={error} /> : hint}
    leading={
      <AppIcon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={value ? 'primaryText' : 'caption'}
      />
    }
    hasChevron={false}
    onPress={() => onChange(!value)}
    {...itemProps}
  />
);
