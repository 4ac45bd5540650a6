// Renames a public holiday calendar.
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { SaveFooter } from '../../../components/allowance/SaveFooter';
import { FormTextInput, PageLayout, PageScrollView } from '../../../components/ui';
import { useForm } from '../../../hooks/useForm';
import { useRenameCalendar } from '../../../hooks/useHolidayCalendars';
import { calendarNameSchema } from '../../../rules/allowanceForms';

export const RenameHolidayCalendarScreen = ({ navigation, route }) => {
  const { t } = useTranslation('allowances', { keyPrefix: 'calendars' });
  const renameCalendar = useRenameCalendar();
  const form = useForm({
    initialValues: { name: route.params.name },
    schema: calendarNameSchema,
    onSubmit: async ({ name }) => {
      await renameCalendar.mutateAsync({ id: route.params.id, name });
      navigation.goBack();
    },
  });

  return (
    <FormikProvider value={form}>
      <PageLayout title={t('rename')} leading="close" scroll={false}>
        <PageScrollView>
          <FormTextInput
            name="name"
            label={t('name')}
            autoFocus
            returnKeyType="done"
            onSubmitEditing={form.submitForm}
          />
        </PageScrollView>
        <SaveFooter />
      </PageLayout>
    </FormikProvider>
  );
};
