// Converts between YYYY-MM-DD strings and the local-time Date objects of the system pickers.
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const parsePickerDate = isoDate => (isoDate ? parseISO(isoDate) : undefined);

export const formatPickerDate = date => lightFormat(date, 'yyyy-MM-dd');
