import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { AppButton, PageLayout } from '../components/ui';
import { flushUpdates, pressButton, renderInApp } from '../testing';
import { useScreenQuery } from './useScreenQuery';

const Stack = createNativeStackNavigator();

const DetailScreen = () => <PageLayout title="Detail" />;

const renderListScreen = async staleTime => {
  const queryFn = jest.fn(async () => []);
  const ListScreen = ({ navigation }) => {
    useScreenQuery({ queryKey: ['items'], queryFn, staleTime });
    return <AppButton label="Open" onPress={() => navigation.navigate('Detail')} />;
  };
  await renderInApp(
    <Stack.Navigator>
      <Stack.Screen name="List" component={ListScreen} />
      <Stack.Screen name="Detail" component={DetailScreen} />
    </Stack.Navigator>,
  );
  return queryFn;
};

const setAppState = async state => {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  await flushUpdates();
};

it.each([
  ['stale', 0, 2],
  ['fresh', Infinity, 1],
])('refetches on return to the screen only stale data: %s', async (_, staleTime, expectedCount) => {
  const queryFn = await renderListScreen(staleTime);

  await pressButton('Open');
  await pressButton('Back');

  expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});

it('refetches stale data on return to the foreground', async () => {
  AppState.addEventListener.mockClear();
  const queryFn = await renderListScreen(0);

  await setAppState('background');
  await setAppState('active');

  expect(queryFn).toHaveBeenCalledTimes(2);
});
