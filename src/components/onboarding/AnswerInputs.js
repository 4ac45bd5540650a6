// The inputs of a form task, bound to `answers` by index.
import { useTranslation } from 'react-i18next';

import { FormDateField } from '../common';
import { FormRadioRows, FormTextInput, ListSection, TextLink, useFormField } from '../ui';

const DateInput = ({ name, label, isRequired }) => {
  const { t } = useTranslation('onboarding');
  const { value, setValue } = useFormField(name);
  const clearLink = !isRequired && value !== '' && (
    <TextLink label={t('task.clear')} onPress={() => setValue('')} />
  );
  return (
    <ListSection title={label} trailing={clearLink}>
      <FormDateField name={name} label={t('fieldTypes.date')} formatName="dayMonthYear" />
    </ListSection>
  );
};

const AnswerInput = ({ name, field }) => {
  const { t } = useTranslation('onboarding');
  const label = field.isRequired ? field.label : t('task.optional', { label: field.label });

  if (field.type === 'text') {
    return <FormTextInput name={name} label={label} />;
  }
  if (field.type === 'date') {
    return <DateInput name={name} label={label} isRequired={field.isRequired} />;
  }
  const options =
    field.type === 'choice'
      ? field.options.map(option => ({ value: option, label: option }))
      : ['yes', 'no'].map(value => ({ value, label: t(`task.${value}`) }));
  const blankOptions = field.isRequired ? [] : [{ value: '', label: t('task.noAnswer') }];
  return <FormRadioRows name={name} label={label} options={[...options, ...blankOptions]} />;
};

export const AnswerInputs = ({ fields }) =>
  fields.map((field, index) => <AnswerInput key={index} name={`answers.${index}`} field={field} />);
