// The option picker as a select element.
import { useTheme } from 'react-native-paper';
import './views.css';

export const Picker = ({ value, options, onChange, accessibilityLabel }) => {
  const { colors } = useTheme();
  return (
    <div className="picker" style={{ color: colors.onSurface }}>
      <select
        aria-label={accessibilityLabel}
        value={value}
        onChange={event =>
          onChange(options.find(option => String(option.value) === event.target.value).value)
        }
      >
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </div>
  );
};
