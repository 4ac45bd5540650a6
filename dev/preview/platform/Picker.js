// The option picker as a select element that fills its field.
import { useTheme } from 'react-native-paper';
import './views.css';

export const Picker = ({ value, options, onChange, accessibilityLabel }) => {
  const { colors } = useTheme();
  const selectedIndex = options.findIndex(option => option.value === value);
  return (
    <div className="picker" style={{ color: colors.onSurface }}>
      <select
        aria-label={accessibilityLabel}
        value={selectedIndex === -1 ? '' : value}
        onChange={event =>
          onChange(options.find(option => String(option.value) === event.target.value).value)
        }
      >
        {selectedIndex === -1 && <option value="" hidden />}
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </div>
  );
};
