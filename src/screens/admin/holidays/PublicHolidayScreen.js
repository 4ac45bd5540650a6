// Adds, edits or removes one public holiday, after showing the requests that it recounts.
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecountSheet } from '../../../components/allowance/RecountSheet';
import { SaveFooter } from '../../../components/allowance/SaveFooter';
import { displayErrorToast, FormDateField } from '../../../components/common';
import {
  AppButton,
  displayToast,
  FormRowInput,
  ListSection,
  PageLayout,
  PageScrollView,
} from '../../../components/ui';
import { useForm } from '../../../hooks/useForm';
import { useDeletePublicHoliday, useSavePublicHoliday } from '../../../hooks/useHolidayCalendars';
import { publicHolidaySchema } from '../../../rules/allowanceForms';

export const PublicHolidayScreen = ({ navigation, route }) => {
  const { t } = useTranslation('allowances', { keyPrefix: 'holiday' });
  const { calendarId, holiday, initialDate } = route.params;
  const saving = useSavePublicHoliday(!holiday);
  const removal = useDeletePublicHoliday();
  const [isRemoving, setIsRemoving] = useState(false);

  const showCalendar = (message, date) => {
    displayToast(message);
    navigation.popTo('HolidayCalendar', { id: calendarId, year: Number(date.slice(0, 4)) });
  };

  const form = useForm({
    initialValues: { name: holiday?.name ?? '', date: holiday?.date ?? '' },
    schema: publicHolidaySchema,
    onSubmit: async values => {
      if (await saving.run({ calendarId, id: holiday?.id, ...values })) {
        showCalendar(t('saved'), values.date);
      }
    },
  });

  const removeHoliday = async () => {
    setIsRemoving(true);
    try {
      if (await removal.run({ id: holiday.id })) {
        showCalendar(t('removed'), holiday.date);
      }
    } catch (error) {
      displayErrorToast(error);
    }
    setIsRemoving(false);
  };

  return (
    <FormikProvider value={form}>
      <PageLayout title={t(holiday ? 'edit' : 'new')} leading="close" scroll={false}>
        <PageScrollView>
          <ListSection footnote={t('hint')}>
            <FormRowInput name="name" label={t('name')} placeholder={t('namePlaceholder')} />
            <FormDateField name="date" label={t('date')} initialDate={initialDate} />
          </ListSection>
          {holiday && (
            <AppButton
              variant="dangerOutline"
              label={t('remove')}
              loading={isRemoving}
              onPress={removeHoliday}
            />
          )}
        </PageScrollView>
        <SaveFooter isGuarded={!isRemoving} />
        <RecountSheet recount={saving.preview} {...saving.sheetProps} />
        <RecountSheet
          recount={removal.preview}
          isDestructive
          title={t('removeTitle', { name: holiday?.name })}
          confirmLabel={t('removeConfirm')}
          {...removal.sheetProps}
        />
      </PageLayout>
    </FormikProvider>
  );
};
