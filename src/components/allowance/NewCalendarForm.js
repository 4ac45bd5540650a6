// Adds a public holiday calendar from a country and region, or an empty one.
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { useForm } from '../../hooks/useForm';
import { useCreateCalendar } from '../../hooks/useHolidayCalendars';
import { newCalendarSchema, NO_COUNTRY } from '../../rules/allowanceForms';
import { FormPickerField } from '../common';
import { toRegionOption } from '../company/toRegionOption';
import { FormRowInput, ListSection, PageScrollView } from '../ui';
import { SaveFooter } from './SaveFooter';

const findByCode = (entries, code) => entries.find(entry => entry.code === code);

export const NewCalendarForm = ({ countries, onCreated }) => {
  const { t } = useTranslation('allowances', { keyPrefix: 'calendars' });
  const createCalendar = useCreateCalendar();
  const form = useForm({
    initialValues: { countryCode: '', regionCode: '', name: '' },
    schema: newCalendarSchema,
    onSubmit: async ({ name, regionCode }) => {
      const detail = await createCalendar.mutateAsync({
        name,
        regionCode: regionCode || undefined,
      });
      onCreated(detail.calendar.id);
    },
  });
  const { countryCode, regionCode, name } = form.values;
  const regions = findByCode(countries, countryCode)?.regions ?? [];

  // The name follows the region until HR types one of their own.
  const selectRegion = (nextCountryCode, region) => {
    const hasOwnName = name !== '' && name !== findByCode(regions, regionCode)?.name;
    form.setValues({
      countryCode: nextCountryCode,
      regionCode: region?.code ?? '',
      name: hasOwnName ? name : (region?.name ?? ''),
    });
  };

  const selectCountry = code => {
    const countryRegions = findByCode(countries, code)?.regions;
    selectRegion(code, countryRegions?.length === 1 ? countryRegions[0] : undefined);
  };

  return (
    <FormikProvider value={form}>
      <PageScrollView>
        <ListSection footnote={t(countryCode === NO_COUNTRY ? 'ownHint' : 'importHint')}>
          <FormPickerField
            name="countryCode"
            label={t('country')}
            options={[
              ...countries.map(toRegionOption),
              { value: NO_COUNTRY, label: t('noCountry') },
            ]}
            onChange={selectCountry}
          />
          {regions.length > 1 && (
            <FormPickerField
              name="regionCode"
              label={t('region')}
              options={regions.map(toRegionOption)}
              onChange={code => selectRegion(countryCode, findByCode(regions, code))}
            />
          )}
          <FormRowInput name="name" label={t('name')} placeholder={t('namePlaceholder')} />
        </ListSection>
      </PageScrollView>
      <SaveFooter label={t('add')} />
    </FormikProvider>
  );
};
