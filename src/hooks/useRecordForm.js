// `useForm` for a stored record. It opens on cached data, so it follows newer data until it is edited.
import { useEffect } from 'react';

import { useForm } from './useForm';

export const useRecordForm = options => {
  const form = useForm(options);
  const { dirty, resetForm } = form;
  const latestValues = options.initialValues;
  const isOutdated = JSON.stringify(latestValues) !== JSON.stringify(form.initialValues);

  useEffect(() => {
    if (isOutdated && !dirty) {
      resetForm({ values: latestValues });
    }
  }, [isOutdated, dirty, latestValues, resetForm]);

  return form;
};
