// A form field for whole or half days, which allowanceDaysSchema parses.
import { FormTextInput } from '../ui';

export const DaysInput = inputProps => (
  <FormTextInput inputMode="decimal" maxLength={6} selectTextOnFocus {...inputProps} />
);
