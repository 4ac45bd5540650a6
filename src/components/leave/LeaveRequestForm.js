// The New request form: calendar, dates, note, colleagues away, and the live preview.
import { FormikProvider } from 'formik';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHome } from '../../hooks/useHome';
import { useLeaveRequestForm } from '../../hooks/useLeaveRequestForm';
import { getMonth } from '../../rules/dates';
import { selectDate } from '../../rules/leaveForm';
import { getInitialDate } from '../../rules/leavePreview';
import { DiscardChangesGuard } from '../common';
import {
  AppButton,
  FormRowInput,
  InlineMessage,
  ListSection,
  PageFooter,
  PageScrollView,
} from '../ui';
import { AlsoAwayCard } from './AlsoAwayCard';
import { LeavePeriodRows } from './LeavePeriodRows';
import { LeavePreviewLine } from './LeavePreviewLine';
import { RangeCalendar } from './RangeCalendar';

export const LeaveRequestForm = ({ planner, onSent }) => {
  const { t } = useTranslation('leave');
  const { hasApprover } = useHome().data.employee;
  const { form, preview, updatePeriod, sentRequest } = useLeaveRequestForm(planner);
  const [month, setMonth] = useState(getMonth(getInitialDate(planner)));
  const { period } = form.values;

  const handleSelectDate = useCallback(
    date => updatePeriod(current => selectDate(current, date)),
    [updatePeriod],
  );
  const showMonthOf = useCallback(date => setMonth(getMonth(date)), []);

  // An effect, so that the discard guard is off before `onSent` leaves the screen.
  const reportSent = useEffectEvent(onSent);
  useEffect(() => {
    if (sentRequest) {
      reportSent(sentRequest);
    }
  }, [sentRequest]);

  return (
    <FormikProvider value={form}>
      <PageScrollView isDense>
        {!hasApprover && <InlineMessage tone="warning" message={t('form.noApprover')} />}
        <RangeCalendar
          planner={planner}
          period={period}
          month={month}
          onMonthChange={setMonth}
          onSelectDate={handleSelectDate}
        />
        <ListSection>
          <LeavePeriodRows
            planner={planner}
            period={period}
            onChange={updatePeriod}
            onDatePicked={showMonthOf}
          />
          <FormRowInput
            name="note"
            label={t('form.note')}
            placeholder={t('form.notePlaceholder')}
            multiline
          />
        </ListSection>
        <AlsoAwayCard colleaguesAway={planner.colleaguesAway} period={period} />
      </PageScrollView>
      <PageFooter>
        <LeavePreviewLine preview={preview} submitError={form.submitError} today={planner.today} />
        <AppButton
          label={t('form.send')}
          disabled={!preview || Boolean(preview.errorCode)}
          loading={form.isSubmitting || Boolean(sentRequest)}
          onPress={form.submitForm}
        />
      </PageFooter>
      <DiscardChangesGuard isDirty={form.dirty && !sentRequest} />
    </FormikProvider>
  );
};
