// The inputs bound to Formik by `name`. A keystroke re-renders only the input that received it.
import { memo } from 'react';

import { BoxedInput } from './BoxedInput';
import { CheckboxRow } from './CheckboxRow';
import { PasswordInput } from './PasswordInput';
import { RadioRows } from './RadioRows';
import { RowInput } from './RowInput';
import { SwitchRow } from './SwitchRow';
import { useFormField } from './useFormField';

const bindTextInput = Input => {
  const MemoizedInput = memo(Input);
  const FormInput = ({ name, ...inputProps }) => {
    const { value, error, setValue, markTouched } = useFormField(name);
    return (
      <MemoizedInput
        value={value}
        error={error}
        onChangeText={setValue}
        onBlur={markTouched}
        {...inputProps}
      />
    );
  };
  return FormInput;
};

const bindChoiceInput = Input => {
  const MemoizedInput = memo(Input);
  const FormInput = ({ name, ...inputProps }) => {
    const { value, error, setValue } = useFormField(name);
    return <MemoizedInput value={value} error={error} onChange={setValue} {...inputProps} />;
  };
  return FormInput;
};

export const FormTextInput = bindTextInput(BoxedInput);
export const FormPasswordInput = bindTextInput(PasswordInput);
export const FormRowInput = bindTextInput(RowInput);
export const FormSwitchRow = bindChoiceInput(SwitchRow);
export const FormCheckboxRow = bindChoiceInput(CheckboxRow);
export const FormRadioRows = bindChoiceInput(RadioRows);
