import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, neverRespond, renderInApp } from '../../testing';
import { AppButton } from './AppButton';

const pressButton = async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await flushUpdates();
};

it('ignores a second press while the first is pending', async () => {
  const onPress = jest.fn(neverRespond);
  await renderInApp(<AppButton label="Save" onPress={onPress} />);

  await pressButton();
  await pressButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts a press after the previous one has settled', async () => {
  const onPress = jest.fn().mockResolvedValue();
  await renderInApp(<AppButton label="Save" onPress={onPress} />);

  await pressButton();
  await pressButton();

  expect(onPress).toHaveBeenCalledTimes(2);
});

it.each(['loading', 'disabled'])('ignores a press while %s', async propName => {
  const onPress = jest.fn();
  await renderInApp(<AppButton label="Save" onPress={onPress} {...{ [propName]: true }} />);

  await pressButton();

  expect(onPress).not.toHaveBeenCalled();
});
