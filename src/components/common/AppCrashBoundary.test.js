import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressButton, renderInApp } from '../../testing';
import { ConfidentialScreen } from '../whistle/ConfidentialScreen';

const RENDER_ERROR = new Error('render failed');
let shouldThrow;

const FailingContent = () => {
  if (shouldThrow) {
    throw RENDER_ERROR;
  }
  return <Text>Content</Text>;
};

beforeEach(() => {
  shouldThrow = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => console.error.mockRestore());

it('records an error that a screen throws', async () => {
  const { platform } = await renderInApp(<FailingContent />);

  expect(platform.controls.state.recordedErrors).toEqual([RENDER_ERROR]);
});

it('shows the screens again after Restart', async () => {
  await renderInApp(<FailingContent />);
  shouldThrow = false;

  await pressButton('Restart');

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

it('records nothing that a whistle-blower screen throws', async () => {
  const { platform } = await renderInApp(
    <ConfidentialScreen isReporter>
      <FailingContent />
    </ConfidentialScreen>,
  );

  expect(screen.getByRole('button', { name: 'Restart' })).toBeOnTheScreen();
  expect(platform.controls.state.recordedErrors).toEqual([]);
});
