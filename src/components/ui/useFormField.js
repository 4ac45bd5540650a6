// Reads one Formik field with stable callbacks, so that a memoised input skips other fields' edits.
import { getIn, useFormikContext } from 'formik';
import { useCallback } from 'react';

export const useFormField = name => {
  const { values, errors, touched, submitCount, setFieldValue, setFieldTouched } =
    useFormikContext();
  const isErrorShown = submitCount > 0 || getIn(touched, name);
  return {
    value: getIn(values, name),
    error: isErrorShown ? getIn(errors, name) : undefined,
    setValue: useCallback(value => setFieldValue(name, value), [name, setFieldValue]),
    markTouched: useCallback(() => setFieldTouched(name, true, false), [name, setFieldTouched]),
  };
};
