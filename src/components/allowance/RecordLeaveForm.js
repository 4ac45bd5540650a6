// Records approved leave for another employee, on their own calendar and balance.
import { FormikProvider } from 'formik';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordLeave } from '../../hooks/useAllowances';
import { useForm } from '../../hooks/useForm';
import { recordedLeaveSchema } from '../../rules/allowanceForms';
import { EMPTY_PERIOD } from '../../rules/leaveForm';
import { previewLeaveRequest } from '../../rules/leavePreview';
import { DiscardChangesGuard } from '../common';
import { LeavePeriodFields } from '../leave/LeavePeriodFields';
import { LeavePreviewLine } from '../leave/LeavePreviewLine';
import { AppButton, displayToast, Footnote, FormRowInput, PageFooter, PageScrollView } from '../ui';

export const RecordLeaveForm = ({ employeeId, name, currentPlanner, onRecorded }) => {
  const { t } = useTranslation('allowances', { keyPrefix: 'record' });
  const recordLeave = useRecordLeave();
  const [submittedPlanner, setSubmittedPlanner] = useState(null);
  const form = useForm({
    initialValues: { period: EMPTY_PERIOD, reason: '' },
    schema: recordedLeaveSchema,
    onSubmit: async ({ period, reason }) => {
      setSubmittedPlanner(currentPlanner);
      await recordLeave.mutateAsync({ id: employeeId, ...period, reason });
      displayToast(t('done', { name }));
      onRecorded();
    },
  });
  const { period } = form.values;
  const { setValues } = form;
  const updatePeriod = useCallback(
    update => setValues(current => ({ ...current, period: update(current.period) })),
    [setValues],
  );

  // Once stored, the leave is part of the refetched planner and would overlap itself.
  const planner =
    recordLeave.isPending || recordLeave.isSuccess ? submittedPlanner : currentPlanner;
  const preview = period.startDate ? previewLeaveRequest(period, planner) : null;

  return (
    <FormikProvider value={form}>
      <PageScrollView isDense>
        <LeavePeriodFields planner={planner} period={period} onChange={updatePeriod}>
          <FormRowInput
            name="reason"
            label={t('reason')}
            placeholder={t('reasonPlaceholder')}
            multiline
          />
        </LeavePeriodFields>
        <Footnote text={t('hint', { name })} />
      </PageScrollView>
      {/* On a small phone the reason and its error are below the fold. */}
      <PageFooter hint={form.submitCount > 0 && form.errors.reason && t('reasonHint')}>
        <LeavePreviewLine
          preview={preview}
          submitError={form.submitError}
          today={planner.today}
          ownerName={name}
        />
        <AppButton
          label={t('action')}
          disabled={!preview || Boolean(preview.errorCode)}
          loading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </PageFooter>
      <DiscardChangesGuard isDirty={form.dirty && !form.isSubmitting} />
    </FormikProvider>
  );
};
