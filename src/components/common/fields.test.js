import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderInApp } from '../../testing';
import { DateField } from './DateField';
import { PickerField } from './PickerField';

const OPTIONS = [
  { value: 'travel', label: 'Travel' },
  { value: 'meals', label: 'Meals' },
];

const openPickerField = async () => {
  const onChange = jest.fn();
  await renderInApp(
    <PickerField label="Category" options={OPTIONS} value="" onChange={onChange} />,
  );
  await pressButton(/Category/);
  return onChange;
};

it('reports the date from the system picker', async () => {
  const onChange = jest.fn();
  await renderInApp(<DateField label="Date" value="2027-06-07" onChange={onChange} />);
  await pressButton('Date, Mon 7 Jun 2027');

  fireEvent(screen.getByTestId('date-picker'), 'change', '2027-06-08');

  expect(onChange).toHaveBeenCalledWith('2027-06-08');
});

it('reports the picked option on Done', async () => {
  const onChange = await openPickerField();

  fireEvent(screen.getByRole('combobox'), 'change', 'meals');
  await pressButton('Done');

  expect(onChange).toHaveBeenCalledWith('meals');
});

it('reports the first option when the picker was not moved', async () => {
  const onChange = await openPickerField();

  await pressButton('Done');

  expect(onChange).toHaveBeenCalledWith('travel');
});
