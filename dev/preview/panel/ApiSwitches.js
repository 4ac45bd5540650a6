// The in-memory API's switches. The Go server has none, so the section is then absent.
import { useEffect, useState } from 'react';
import axios from 'axios';

const SWITCHES_URL = '/api/__switches';
const SWITCHES = [
  {
    name: 'delayMs',
    label: 'Delay',
    options: [
      [0, 'None'],
      [2000, '2 seconds'],
      [20_000, '20 seconds (timeout)'],
    ],
  },
  {
    name: 'status',
    label: 'Response',
    options: [
      [null, 'Normal'],
      [500, '500 Server error'],
      [401, '401 Session expired'],
      [403, '403 Access denied'],
      [422, '422 Refused'],
      [429, '429 Too many requests'],
    ],
  },
];

export const ApiSwitches = () => {
  const [switches, setSwitches] = useState(null);

  useEffect(() => {
    axios.get(SWITCHES_URL).then(
      ({ data }) => setSwitches(data),
      () => setSwitches(null),
    );
  }, []);

  const updateSwitch = async (name, value) => {
    const nextSwitches = { ...switches, [name]: value };
    await axios.put(SWITCHES_URL, nextSwitches);
    setSwitches(nextSwitches);
  };

  return (
    switches && (
      <section>
        <h2>In-memory API</h2>
        {SWITCHES.map(({ name, label, options }) => (
          <label key={name}>
            {label}
            <select
              value={JSON.stringify(switches[name])}
              onChange={event => updateSwitch(name, JSON.parse(event.target.value))}
            >
              {options.map(([value, optionLabel]) => (
                <option key={optionLabel} value={JSON.stringify(value)}>
                  {optionLabel}
                </option>
              ))}
            </select>
          </label>
        ))}
      </section>
    )
  );
};
