// Shared components that need a context or the platform.
export { ConnectionBanner } from './ConnectionBanner';
export { DateField, FormDateField } from './DateField';
export { DiscardChangesGuard, DiscardChangesSheet } from './DiscardChangesGuard';
export { NotFoundState } from './NotFoundState';
export { QueryContent } from './QueryContent';
export { FormSelectField, SelectField } from './SelectField';
export { SubmitError } from './SubmitError';
