import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildHome, pressButton, renderRoute } from '../../testing';
import { buildTeamCalendar, buildTeamLeave } from '../../testing/leaveBuilders';

const renderCalendar = async (leave = [buildTeamLeave()]) => {
  await renderRoute('TeamCalendar', {
    home: buildHome({ employee: { role: 'manager' } }),
    routes: {
      'GET /team-calendar': ({ params }) => buildTeamCalendar({ month: params.month, leave }),
    },
  });
  await screen.findByText('0 of 6 away');
};

it('lists who is away on the selected day', async () => {
  await renderCalendar();

  fireEvent.press(screen.getByRole('button', { name: 'Thursday 28 January 2027, 1 away' }));

  expect(screen.getByText('Ravi Shah')).toBeOnTheScreen();
});

it('shows no pill on a day that the employee does not work', async () => {
  await renderCalendar([buildTeamLeave({ workingDays: [1, 2] })]);

  expect(screen.getAllByText('RS')).toHaveLength(2);
});

it('shows two pills and a count when four people are away', async () => {
  const buildLeave = id =>
    buildTeamLeave({ id, employee: { id, fullName: 'Ravi Shah' }, endDate: '2027-01-25' });
  await renderCalendar(['a', 'b', 'c', 'd'].map(buildLeave));

  expect(screen.getAllByText('RS')).toHaveLength(2);
  expect(screen.getByText('+2')).toBeOnTheScreen();
});

it('shows the next month after a swipe to the left', async () => {
  await renderCalendar();

  act(() =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [
      { translationX: -20 },
      { translationX: -120 },
    ]),
  );

  expect(await screen.findByText('February 2027')).toBeOnTheScreen();
});

it('returns to today from another month', async () => {
  await renderCalendar();
  await pressButton('Next month');

  fireEvent.press(screen.getByRole('button', { name: 'Go to today' }));

  expect(await screen.findByText('Monday 11 January')).toBeOnTheScreen();
});
