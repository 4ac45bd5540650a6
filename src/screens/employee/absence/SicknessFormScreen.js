// Reports sickness, marks the return or corrects the dates: `mode` is report, return or edit.
import { useTranslation } from 'react-i18next';

import { AbsenceAudience } from '../../../components/absence/AbsenceAudience';
import { AbsenceFormLayout } from '../../../components/absence/AbsenceFormLayout';
import { FormDateField } from '../../../components/common';
import { AppIconButton, ListSection, displayToast } from '../../../components/ui';
import { useCreateAbsence, useUpdateSickness } from '../../../hooks/useAbsences';
import { useForm } from '../../../hooks/useForm';
import { useHome } from '../../../hooks/useHome';
import { sicknessSchema, suggestLastSickDate } from '../../../rules/absence';
import { addDays } from '../../../rules/dates';

export const SicknessFormScreen = ({ navigation, route }) => {
  const { t } = useTranslation('absence');
  const { today } = useHome().data;
  const { mode = 'report', sickness } = route.params ?? {};
  const { id, startDate = today, endDate = '' } = sickness ?? {};
  const creation = useCreateAbsence();
  const update = useUpdateSickness(id);
  const isReturn = mode === 'return';

  const form = useForm({
    initialValues: {
      startDate,
      endDate: isReturn ? suggestLastSickDate(startDate, today) : endDate,
    },
    schema: sicknessSchema,
    onSubmit: async dates => {
      await (id ? update.mutateAsync(dates) : creation.mutateAsync({ type: 'sickness', ...dates }));
      displayToast(t(`sickness.${mode}.done`));
      navigation.goBack();
    },
  });

  const clearButton = !isReturn && Boolean(form.values.endDate) && (
    <AppIconButton
      icon="close"
      label={t('sickness.clearLastDay')}
      onPress={() => form.setFieldValue('endDate', '')}
    />
  );

  return (
    <AbsenceFormLayout
      form={form}
      title={t(`sickness.${mode}.title`)}
      submitLabel={t(`sickness.${mode}.submit`)}
    >
      <ListSection footnote={t(`sickness.${mode}.hint`)}>
        <FormDateField
          name="startDate"
          label={t('sickness.firstDay')}
          maximumDate={addDays(today, 1)}
        />
        <FormDateField
          name="endDate"
          label={t('sickness.lastDay')}
          placeholder={t('sickness.unknown')}
          initialDate={form.values.startDate}
          minimumDate={form.values.startDate}
          trailing={clearButton}
        />
      </ListSection>
      {mode === 'report' && <AbsenceAudience />}
    </AbsenceFormLayout>
  );
};
