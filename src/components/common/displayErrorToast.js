// Reports a failed action that has no form or sheet to show its error in.
import { translateError } from '../../i18n';
import { displayToast } from '../ui';

export const displayErrorToast = error => displayToast(translateError(error), { tone: 'danger' });
