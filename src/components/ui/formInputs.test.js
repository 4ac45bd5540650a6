import { act, fireEvent, screen } from '@testing-library/react-native';
import { Formik } from 'formik';

import { renderInApp } from '../../testing';
import {
  FormCheckboxRow,
  FormPasswordInput,
  FormRadioRows,
  FormRowInput,
  FormSwitchRow,
  FormTextInput,
} from './formInputs';

const INITIAL_VALUES = { name: '', note: '', isOn: false, choice: 'first' };

const renderForm = (children, formProps) =>
  renderInApp(
    <Formik initialValues={INITIAL_VALUES} {...formProps}>
      {children}
    </Formik>,
  );

const fireFormEvent = (...eventArguments) => act(async () => fireEvent(...eventArguments));

it('does not re-render another field on a keystroke', async () => {
  await renderForm(
    <>
      <FormTextInput name="name" label="Name" />
      <FormRowInput name="note" label="Note" />
    </>,
  );
  const expected = screen.getByLabelText('Note').props;

  await fireFormEvent(screen.getByLabelText('Name'), 'changeText', 'M');

  expect(screen.getByLabelText('Note').props).toBe(expected);
});

it('hides an error until the field is touched', async () => {
  await renderForm(<FormTextInput name="name" label="Name" />, {
    initialErrors: { name: 'Required' },
  });

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('shows an error after the field loses focus', async () => {
  await renderForm(<FormTextInput name="name" label="Name" />, {
    initialErrors: { name: 'Required' },
  });

  await fireFormEvent(screen.getByLabelText('Name'), 'blur');

  expect(screen.getByRole('alert')).toHaveTextContent('Required');
});

it('reveals a password', async () => {
  await renderForm(<FormPasswordInput name="name" label="Password" />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it.each([
  ['switch', <FormSwitchRow name="isOn" label="Target" />],
  ['checkbox', <FormCheckboxRow name="isOn" label="Target" />],
  ['radio', <FormRadioRows name="choice" options={[{ value: 'second', label: 'Target' }]} />],
])('checks a %s on press', async (role, input) => {
  await renderForm(input);

  await fireFormEvent(screen.getByRole(role, { name: 'Target' }), 'press');

  expect(screen.getByRole(role, { name: 'Target' })).toBeChecked();
});
