import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { renderInApp } from '../../testing';
import { AppButton } from './AppButton';
import { ConfirmSheet } from './ConfirmSheet';
import { displayToast } from './displayToast';
import { PageFooter } from './PageFooter';

const SavingSheet = () => {
  const [isVisible, setIsVisible] = useState(false);
  const saveAndClose = () => {
    displayToast('Saved');
    setIsVisible(false);
  };
  return (
    <>
      <AppButton label="Open" onPress={() => setIsVisible(true)} />
      <ConfirmSheet
        visible={isVisible}
        title="Save?"
        confirmLabel="Save"
        onConfirm={saveAndClose}
      />
    </>
  );
};

it('announces its message', async () => {
  await renderInApp(null);

  act(() => displayToast('Holiday approved'));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Holiday approved',
    { queue: true },
  );
});

it('appears above the footer of the screen', async () => {
  await renderInApp(<PageFooter hint="Footer" />);
  fireEvent(screen.getByText('Footer'), 'layout', { nativeEvent: { layout: { height: 160 } } });

  act(() => displayToast('Saved'));

  expect(screen.getByRole('alert', { name: 'Saved' })).toHaveStyle({ marginBottom: 160 });
});

it('stays visible after the sheet that showed it closes', async () => {
  await renderInApp(<SavingSheet />);
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByRole('alert', { name: 'Saved' })).toBeOnTheScreen();
});
