// The footer buttons that resolve an item's problem.
import { useTranslation } from 'react-i18next';

import {
  confirmPayslipFile,
  resolvePayslipDuplicate,
  skipPayslipEmployee,
} from '../../services/payslip.service';
import { PROBLEMS } from './problems';

/** Returns AppButton props, the main one first. `applyChange` takes a call of `useBatchChange`. */
export const useItemRemedies = ({ item, revision, applyChange, onOpenPdf, onEditFigures }) => {
  const { t } = useTranslation('payslipBatch');
  const { problem, employee, file, row } = item;
  const { isConfirmable, needsFigures } = PROBLEMS[problem] ?? {};
  const createButton = (name, send) => ({
    label: t(`remedies.${name}`),
    onPress: () => applyChange(send),
  });

  if (isConfirmable) {
    return file.isOpened
      ? [createButton('confirm', api => confirmPayslipFile(api, file.id, revision))]
      : [{ label: t('pdf:open'), icon: 'file-document-outline', onPress: onOpenPdf }];
  }
  if (problem === 'already_published') {
    return ['replace', 'keep'].map(action =>
      createButton(action, api => resolvePayslipDuplicate(api, row.id, action)),
    );
  }
  if (problem === 'invalid_row' || problem === 'sum_mismatch') {
    return [{ label: t('remedies.correct'), onPress: onEditFigures }];
  }
  return [
    needsFigures && { label: t('remedies.enter'), onPress: onEditFigures },
    problem === 'missing_person' &&
      createButton('skip', api => skipPayslipEmployee(api, employee.id)),
  ].filter(Boolean);
};
