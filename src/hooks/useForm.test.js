import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { FormikProvider } from 'formik';
import { z } from 'zod/v3';

import { DiscardChangesGuard, SubmitError } from '../components/common';
import { AppButton, FormTextInput, PageLayout } from '../components/ui';
import { useApi } from '../context/SessionContext';
import {
  enterText,
  flushUpdates,
  neverRespond,
  pressButton,
  renderInApp,
  respondWith,
} from '../testing';
import { useForm } from './useForm';

const Stack = createNativeStackNavigator();
const schema = z.object({ note: z.string().trim().min(1) });

const StartScreen = ({ navigation }) => (
  <AppButton label="Open form" onPress={() => navigation.navigate('Form')} />
);

const FormScreen = ({ navigation }) => {
  const api = useApi();
  const form = useForm({
    initialValues: { note: '' },
    schema,
    onSubmit: async values => {
      await api.post('/notes', values);
      navigation.goBack();
    },
  });
  return (
    <FormikProvider value={form}>
      <PageLayout title="Form">
        <FormTextInput name="note" label="Note" onSubmitEditing={form.submitForm} />
        <SubmitError />
        <AppButton label="Save" onPress={form.submitForm} />
        <DiscardChangesGuard isDirty={form.dirty && !form.isSubmitting} />
      </PageLayout>
    </FormikProvider>
  );
};

const openChangedForm = async (handler = {}) => {
  const { server } = await renderInApp(
    <Stack.Navigator>
      <Stack.Screen name="Start" component={StartScreen} />
      <Stack.Screen name="Form" component={FormScreen} />
    </Stack.Navigator>,
    { routes: { 'POST /notes': handler } },
  );
  await pressButton('Open form');
  await enterText('Note', ' Hello ');
  return server;
};

it('submits the parsed values once for two simultaneous submits', async () => {
  const server = await openChangedForm(neverRespond);
  const { onSubmitEditing } = screen.getByLabelText('Note').props;

  act(() => {
    onSubmitEditing();
    onSubmitEditing();
  });
  await flushUpdates();

  expect(server.getRequests('POST /notes').map(({ body }) => body)).toEqual([{ note: 'Hello' }]);
});

it('shows a 422 beside its field', async () => {
  await openChangedForm(
    respondWith(422, { code: 'validation_failed', fields: { note: 'too_long' } }),
  );

  await pressButton('Save');

  expect(screen.getByLabelText('Note')).toHaveProp('accessibilityHint', 'This is too long.');
});

it('shows a 422 for a field that the form lacks as the submit error', async () => {
  await openChangedForm(
    respondWith(422, { code: 'validation_failed', fields: { clientId: 'invalid' } }),
  );

  await pressButton('Save');

  expect(screen.getByText(/Some details aren’t right/)).toBeOnTheScreen();
});

it('dismisses the submit error on the next edit', async () => {
  await openChangedForm(respondWith(500, { code: 'internal' }));
  await pressButton('Save');
  await screen.findByRole('alert');

  await enterText('Note', 'Hello again');

  expect(screen.queryByRole('alert')).toBeNull();
});

describe('with DiscardChangesGuard', () => {
  it('keeps the input on Keep editing', async () => {
    await openChangedForm();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(' Hello ');
  });

  it('leaves on Discard', async () => {
    await openChangedForm();

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  it('leaves without asking after a save', async () => {
    await openChangedForm();

    await pressButton('Save');

    expect(screen.queryByLabelText('Note')).toBeNull();
  });
});
