import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';

import { renderInApp } from '../../testing';
import { ReasonSheet } from './ReasonSheet';

const renderSheet = props =>
  renderInApp(
    <ReasonSheet visible title="Reject this request?" confirmLabel="Reject" {...props} />,
  );

const pressAndroidBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

it('disables the confirm button while the reason is blank', async () => {
  await renderSheet();

  fireEvent.changeText(screen.getByLabelText('Reason'), '  ');

  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
});

it('confirms with the trimmed reason', async () => {
  const onConfirm = jest.fn();
  await renderSheet({ onConfirm });

  fireEvent.changeText(screen.getByLabelText('Reason'), ' Audit week ');
  fireEvent.press(screen.getByRole('button', { name: 'Reject' }));

  expect(onConfirm).toHaveBeenCalledWith('Audit week');
});

it('dismisses on Android Back', async () => {
  const onDismiss = jest.fn();
  await renderSheet({ onDismiss });

  pressAndroidBack();

  expect(onDismiss).toHaveBeenCalled();
});

it('stays open during a request', async () => {
  const onDismiss = jest.fn();
  await renderSheet({ onDismiss, loading: true });

  pressAndroidBack();

  expect(onDismiss).not.toHaveBeenCalled();
});

it('announces its error', async () => {
  await renderSheet({ error: 'Already decided' });

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Already decided',
    { queue: true },
  );
});
