// The New request form: calendar, dates, note, suggestions, colleagues away, and the live preview.
import { FormikProvider } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHome } from '../../hooks/useHome';
import { useLeaveRequestForm } from '../../hooks/useLeaveRequestForm';
import { DiscardChangesGuard } from '../common';
import { EditedItemNotice } from '../outbox/EditedItemNotice';
import { AppButton, FormRowInput, InlineMessage, PageFooter, PageScrollView } from '../ui';
import { AlsoAwayCard } from './AlsoAwayCard';
import { LeavePeriodFields } from './LeavePeriodFields';
import { LeavePreviewLine } from './LeavePreviewLine';

/** `onDone` receives the outbox's outcome, or null if `editedItem` was discarded. */
export const LeaveRequestForm = ({ serverPlanner, editedItem, onDone }) => {
  const { t } = useTranslation('leave');
  const { hasApprover } = useHome().data.employee;
  const { form, planner, preview, updatePeriod, outcome, deleteDraft } = useLeaveRequestForm(
    serverPlanner,
    editedItem,
  );
  const [isDiscarded, setIsDiscarded] = useState(false);
  const { period } = form.values;

  // An effect, so that the discard guard is off before `onDone` leaves the screen.
  const reportDone = useEffectEvent(onDone);
  const isDone = Boolean(outcome) || isDiscarded;
  useEffect(() => {
    if (isDone) {
      reportDone(outcome);
    }
  }, [isDone, outcome]);

  return (
    <FormikProvider value={form}>
      <PageScrollView isDense>
        {editedItem && (
          <EditedItemNotice
            item={editedItem}
            onDiscarded={() => {
              deleteDraft();
              setIsDiscarded(true);
            }}
          />
        )}
        {!hasApprover && <InlineMessage tone="warning" message={t('form.noApprover')} />}
        <LeavePeriodFields
          planner={planner}
          period={period}
          onChange={updatePeriod}
          hasSuggestions={!editedItem}
        >
          <FormRowInput
            name="note"
            label={t('form.note')}
            placeholder={t('form.notePlaceholder')}
            multiline
          />
        </LeavePeriodFields>
        <AlsoAwayCard colleaguesAway={planner.colleaguesAway} period={period} />
      </PageScrollView>
      <PageFooter>
        <LeavePreviewLine preview={preview} submitError={form.submitError} today={planner.today} />
        <AppButton
          label={t('form.send')}
          disabled={!preview || Boolean(preview.errorCode)}
          loading={form.isSubmitting || isDone}
          onPress={form.submitForm}
        />
      </PageFooter>
      <DiscardChangesGuard isDirty={form.dirty && !isDone} onDiscard={deleteDraft} />
    </FormikProvider>
  );
};
