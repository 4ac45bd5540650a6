// User actions for screen tests.
import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './render';

export const enterText = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
};

export const pressButton = async name => {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
};
