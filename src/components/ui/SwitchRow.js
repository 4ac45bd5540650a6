// A list row that is a switch as a whole.
import { ListItem } from './ListItem';
import { SwitchIndicator } from './SwitchIndicator';

export const SwitchRow = ({ label, hint, value, onChange, ...itemProps }) => (
  <ListItem
    role="switch"
    aria-label={label}
    aria-checked={value}
    accessibilityHint={hint}
    title={label}
    subtitle={hint}
    trailing={<SwitchIndicator isOn={value} />}
    hasChevron={false}
    onPress={() => onChange(!value)}
    {...itemProps}
  />
);
