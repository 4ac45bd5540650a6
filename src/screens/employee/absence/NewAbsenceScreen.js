// Requests unpaid or parental leave.
import { useTranslation } from 'react-i18next';

import { AbsenceAudience } from '../../../components/absence/AbsenceAudience';
import { AbsenceFormLayout } from '../../../components/absence/AbsenceFormLayout';
import { FormDateField } from '../../../components/common';
import {
  FormRadioRows,
  FormRowInput,
  InlineMessage,
  ListSection,
  displayToast,
} from '../../../components/ui';
import { useCreateAbsence } from '../../../hooks/useAbsences';
import { useForm } from '../../../hooks/useForm';
import { useHome } from '../../../hooks/useHome';
import { REQUESTED_TYPES, absenceRequestSchema } from '../../../rules/absence';

export const NewAbsenceScreen = ({ navigation }) => {
  const { t } = useTranslation('absence');
  const { today, employee } = useHome().data;
  const creation = useCreateAbsence();
  const form = useForm({
    initialValues: { type: REQUESTED_TYPES[0], startDate: '', endDate: '', note: '' },
    schema: absenceRequestSchema,
    onSubmit: async request => {
      await creation.mutateAsync(request);
      displayToast(t('leave:form.sent'));
      navigation.goBack();
    },
  });
  const { startDate } = form.values;

  return (
    <AbsenceFormLayout form={form} title={t('request.title')} submitLabel={t('leave:form.send')}>
      {!employee.hasApprover && (
        <InlineMessage tone="warning" message={t('leave:form.noApprover')} />
      )}
      <FormRadioRows
        name="type"
        label={t('request.type')}
        options={REQUESTED_TYPES.map(value => ({ value, label: t(`types.${value}`) }))}
      />
      <ListSection>
        <FormDateField name="startDate" label={t('leave:form.firstDay')} initialDate={today} />
        <FormDateField
          name="endDate"
          label={t('leave:form.lastDay')}
          initialDate={startDate || today}
          minimumDate={startDate || undefined}
        />
        <FormRowInput
          name="note"
          label={t('leave:form.note')}
          placeholder={t('leave:form.notePlaceholder')}
          multiline
        />
      </ListSection>
      <AbsenceAudience />
    </AbsenceFormLayout>
  );
};
