// A checkbox bound to a preview setting.
import { useEffect, useState } from 'react';
import { getSetting, setSetting, subscribeToSetting } from '../settings';

export const SettingCheckbox = ({ name, label, onValue = 'true', offValue = 'false' }) => {
  const [value, setValue] = useState(getSetting(name));

  useEffect(() => subscribeToSetting(name, () => setValue(getSetting(name))), [name]);

  const handleChange = event => {
    setSetting(name, event.target.checked ? onValue : offValue);
    setValue(getSetting(name));
  };

  return (
    <label>
      {label}
      <input type="checkbox" checked={value === onValue} onChange={handleChange} />
    </label>
  );
};
