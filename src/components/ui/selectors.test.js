import { fireEvent, screen } from '@testing-library/react-native';

import { renderInApp } from '../../testing';
import { FilterChips } from './FilterChips';
import { ScrollingTabBar } from './ScrollingTabBar';
import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 'leave', label: 'Holidays' },
  { value: 'expense', label: 'Expenses' },
];

describe.each([
  { name: 'SegmentedControl', Selector: SegmentedControl, role: 'tab', state: { selected: true } },
  { name: 'ScrollingTabBar', Selector: ScrollingTabBar, role: 'tab', state: { selected: true } },
  { name: 'FilterChips', Selector: FilterChips, role: 'radio', state: { checked: true } },
])('$name', ({ Selector, role, state }) => {
  it('exposes the selected option to screen readers', async () => {
    await renderInApp(<Selector options={OPTIONS} value="expense" />);

    expect(screen.getByRole(role, state)).toHaveTextContent('Expenses');
  });

  it('calls onChange with the value of the pressed option', async () => {
    const onChange = jest.fn();
    await renderInApp(<Selector options={OPTIONS} value="leave" onChange={onChange} />);

    fireEvent.press(screen.getByRole(role, { name: 'Expenses' }));

    expect(onChange).toHaveBeenCalledWith('expense');
  });
});
