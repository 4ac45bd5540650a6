// Formik with a zod schema, and with server refusals shown beside their fields.
import { getIn, setIn, useFormik } from 'formik';
import { useRef } from 'react';

import { translateError } from '../i18n';
import { getSchemaErrors, getServerErrors } from '../rules/formErrors';

const toFormikErrors = entries =>
  entries.reduce((errors, [name, error]) => setIn(errors, name, translateError(error)), {});

/**
 * Returns the Formik bag for `<FormikProvider>`. `onSubmit` receives the parsed values. If it
 * throws, the values stay, and the error appears beside its fields or else as `submitError`.
 * `fieldsByCode` assigns server error codes to fields.
 */
export const useForm = ({ schema, onSubmit, fieldsByCode, ...options }) => {
  // A ref, because two taps can arrive before `isSubmitting` has rendered.
  const isSendingRef = useRef(false);

  const formik = useFormik({
    ...options,
    validate: values => toFormikErrors(Object.entries(getSchemaErrors(schema, values))),
    // Validating on blur would erase a server's field error before the value has changed.
    validateOnBlur: false,
    onSubmit: async (values, helpers) => {
      helpers.setStatus(undefined);
      try {
        await onSubmit(schema.parse(values), helpers);
      } catch (error) {
        const fieldErrors = Object.entries(getServerErrors(error, fieldsByCode)).filter(
          ([name]) => getIn(values, name) !== undefined,
        );
        helpers.setErrors(toFormikErrors(fieldErrors));
        helpers.setStatus(fieldErrors.length === 0 ? { error, values } : undefined);
      }
    },
  });

  const submitForm = async () => {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    await formik.submitForm().finally(() => {
      isSendingRef.current = false;
    });
  };

  // A failure describes the values that were sent, so an edit dismisses it.
  const submitError = formik.status?.values === formik.values ? formik.status.error : undefined;
  return { ...formik, submitForm, handleSubmit: submitForm, submitError };
};
