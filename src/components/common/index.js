// Shared components that need a context or the platform.
export { ConnectionBanner } from './ConnectionBanner';
export { DateField, FormDateField } from './DateField';
export { DiscardChangesGuard, DiscardChangesSheet } from './DiscardChangesGuard';
export { NotFoundState } from './NotFoundState';
export { FormPickerField, PickerField } from './PickerField';
export { PrivateScreen, useIsAppActive } from './PrivateScreen';
export { QueryContent } from './QueryContent';
export { SubmitButton } from './SubmitButton';
export { SubmitError } from './SubmitError';
