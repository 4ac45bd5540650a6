// Shared components that need a context or the platform.
export { AppCrashBoundary } from './AppCrashBoundary';
export { ChooseFiles } from './ChooseFiles';
export { ConnectionBanner } from './ConnectionBanner';
export { CrashBoundary } from './CrashBoundary';
export { FormDateField } from './DateField';
export { DeleteButton } from './DeleteButton';
export { DiscardChangesGuard, DiscardChangesSheet } from './DiscardChangesGuard';
export { displayErrorToast } from './displayErrorToast';
export { InAppBrowser, WebPageSkeleton } from './InAppBrowser';
export { NotFoundState } from './NotFoundState';
export { FormPickerField, PickerField } from './PickerField';
export { PrivateScreen, useIsAppActive, useSecureWindow } from './PrivateScreen';
export { QueryContent } from './QueryContent';
export { ReorderableList } from './ReorderableList';
export { SubmitButton } from './SubmitButton';
export { SubmitError } from './SubmitError';
