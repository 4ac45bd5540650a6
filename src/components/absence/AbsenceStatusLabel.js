// The status of an absence as a dot and a word.
import { useTranslation } from 'react-i18next';

import { getAbsenceStatus } from '../../rules/absence';
import { LeaveStatusLabel } from '../leave/LeaveStatusLabel';
import { StatusLabel } from '../ui';

const SICKNESS_TONES = { sick: 'info', ended: 'neutral' };

export const AbsenceStatusLabel = ({ absence, today }) => {
  const { t } = useTranslation('absence');
  const status = getAbsenceStatus(absence, today);
  return SICKNESS_TONES[status] ? (
    <StatusLabel tone={SICKNESS_TONES[status]} label={t(`status.${status}`)} />
  ) : (
    <LeaveStatusLabel status={status} />
  );
};
